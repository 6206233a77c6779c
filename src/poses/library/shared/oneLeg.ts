import { anyWay, behind, knee, leg } from '../../authoring/angles';
import { depth, shape, whenSeen } from '../../authoring/rules';
import { legs, type LegWord } from '../../cues/legs';
import { spine } from '../../cues/spine';
import type { Side } from '../../definition';

export const standingLeg = (side: Side, word: LegWord = side) => [
  // In an upright Dancer, the lifted thigh covers this knee.
  whenSeen(shape(knee(side), 170, 30, legs.lengthenStanding(side, word))),
  shape(anyWay(leg(side)), 176, 20, spine.hipsOverFoot(side)),
];

export const legLevel = (side: Side, word: LegWord = side) =>
  depth(behind(leg(side)), 82, 30, {
    under: legs.lowerBack(side, word),
    over: legs.liftBack(side, word),
  });

export const legLow = (side: Side, word: LegWord = side) =>
  depth(behind(leg(side)), 125, 25, {
    under: legs.lowerBack(side, word),
    over: legs.floatBack(side, word),
  });

export const balanceOn = (side: Side) =>
  `Balance on your ${side} leg, by a wall if needed`;

export const nowBalanceOn = (side: Side) => `Now balance on your ${side} leg`;
