import { chestTurn, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape, whenSeen } from '../authoring/rules';
import { standingWide } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { armStraightUp, topHandOnHip } from './shared/hands';
import { legLevel, legLow, standingLeg } from './shared/oneLeg';

export const halfMoon = defineOneSidedPose((lead, other) => ({
  id: 'half-moon',
  name: 'Half Moon',
  sanskritName: 'Ardha Chandrasana',
  view: 'front',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  kind: 'balance',
  halves: 'pictured',
  stance: standingWide,
  wayIn: [
    `Tip onto your ${lead} leg and hand, by a wall if needed`,
    `Lift your ${other} leg and your ${other} arm`,
  ],
  otherSide: `Now tip onto your ${lead} leg and hand`,
  caution: cautions.softKnee,
  wayOut: 'Bend your knee and step down slowly',
  rules: {
    standingLeg: standingLeg(lead),
    liftedKnee: whenSeen(shape(knee(other), 176, 26, legs.straightenBack(other))),
    liftedLeg: legLevel(other),
    lean: depth(trunk, 102, 30, { under: spine.leanOver(lead), over: spine.liftChest }),
    chest: depth(chestTurn, 36, 16, spine.chestOpen),
    topArm: armStraightUp(other),
  },
  outWhen: [legs.floatBack(other, other)],
  figure: {
    trunk: -116,
    bend: -24,
    head: -104,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [180, 180],
    rightLeg: [82, 82],
  },
  gentle: {
    line: `Use a block, with your ${other} hand on your hip`,
    rules: {
      liftedLeg: legLow(other),
      lean: depth(trunk, 62, 30, { under: spine.leanOver(lead), over: spine.liftChest }),
      chest: depth(chestTurn, 24, 9, spine.chestOpen),
      topArm: topHandOnHip(other),
    },
    figure: {
      trunk: -76,
      bend: -10,
      head: -76,
      rightArm: [66, 146],
      rightLeg: [116, 116],
    },
  },
}));
