import { chestTurn, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape, whenSeen } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { balanceOn, nowBalanceOn, legLevel, legLow, standingLeg } from './shared/oneLeg';

export const warrior3 = defineOneSidedPose((lead, other) => ({
  id: 'warrior-3',
  name: 'Warrior III',
  spokenName: 'Warrior Three',
  sanskritName: 'Virabhadrasana III',
  view: 'side',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  kind: 'balance',
  halves: 'either',
  stance: standing,
  wayIn: [balanceOn(lead), `Tip forward and lift your ${other} leg behind you`],
  otherSide: nowBalanceOn(lead),
  caution: cautions.softKnee,
  // The arms are free: ahead, at the heart, on the hips or on blocks.
  rules: {
    standingLeg: standingLeg(lead, 'standing'),
    backKnee: whenSeen(shape(knee(other), 174, 26, legs.straightenBack(other, 'back'))),
    chest: shape(chestTurn, 2, 22, spine.chestDown),
    backLeg: legLevel(other, 'back'),
    trunk: depth(trunk, 84, 26, { under: spine.tipForward, over: spine.liftChest }),
  },
  outWhen: [legs.floatBack(other, 'back')],
  figure: {
    trunk: 86,
    bend: -8,
    head: 48,
    leftArm: [95, 90],
    rightArm: [104, 99],
    leftLeg: [180, 180],
    rightLeg: [-88, -88],
  },
  gentle: {
    line: 'Tip only halfway, or put your hands on blocks',
    rules: {
      backLeg: legLow(other, 'back'),
      trunk: depth(trunk, 50, 22, { under: spine.tipForward, over: spine.liftChest }),
    },
    figure: {
      trunk: 48,
      bend: 0,
      head: 44,
      leftArm: [112, 100],
      rightArm: [122, 110],
      rightLeg: [-132, -132],
    },
  },
}));
