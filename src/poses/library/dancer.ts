import { arm, behind, handToFoot, shin, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { balanceOn, nowBalanceOn, standingLeg } from './shared/oneLeg';

export const dancer = defineOneSidedPose((lead, other) => ({
  id: 'dancer',
  name: 'Dancer',
  sanskritName: 'Natarajasana',
  view: 'side',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  kind: 'balance',
  halves: 'either',
  stance: standing,
  wayIn: [balanceOn(lead), `Hold your ${other} foot behind you and reach forward`],
  otherSide: nowBalanceOn(lead),
  caution: cautions.softKnee,
  wayOut: 'Come upright, then let the foot go',
  // How high the leg goes is left free: asking for more would deepen the backbend.
  rules: {
    standingLeg: standingLeg(lead, 'standing'),
    hand: shape(handToFoot(other), 6, 24, arms.holdFoot(other)),
    foot: depth(shin(other), 20, 30, {
      under: legs.heelUp(other),
      over: legs.lowerBack(other, 'back'),
    }),
    trunk: depth(trunk, 48, 30, { under: spine.tipForward, over: spine.comeUpALittle }),
    frontArm: depth(arm(lead), 70, 30, arms.reachForward(lead)),
  },
  outWhen: [legs.heelUp(other)],
  figure: {
    trunk: 46,
    bend: -50,
    head: 12,
    leftArm: [76, 68],
    rightArm: [-71, -71],
    leftLeg: [180, 180],
    rightLeg: [-70, 28],
  },
  gentle: {
    line: 'Stay upright, and just hold the foot behind you',
    isAlwaysOpen: true,
    rules: {
      foot: depth(behind(shin(other)), 40, 30, {
        under: legs.lowerBack(other, 'back'),
        over: legs.heelUp(other),
      }),
      trunk: depth(trunk, 8, 22, { under: spine.tipForward, over: spine.comeUpALittle }),
      frontArm: [],
    },
    figure: {
      trunk: 6,
      bend: -12,
      head: 0,
      leftArm: [84, 80],
      rightArm: [-146, -146],
      rightLeg: [-170, -27],
    },
  },
}));
