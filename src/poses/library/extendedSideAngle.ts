import { arm, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { anyOf, depth, shape } from '../authoring/rules';
import { standingWide } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { topHandOnHip } from './shared/hands';
import { deepLunge, kneeOverAnkle, shallowLunge } from './shared/lunge';

export const extendedSideAngle = defineOneSidedPose((lead, other) => ({
  id: 'extended-side-angle',
  name: 'Extended Side Angle',
  sanskritName: 'Utthita Parsvakonasana',
  view: 'front',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  halves: 'named',
  stance: standingWide,
  wayIn: [
    `Turn your ${lead} foot out and bend that knee`,
    `Lean over it, with your ${other} arm overhead`,
  ],
  otherSide: `Now bend your ${lead} knee and lean over it`,
  caution: cautions.kneeWithToes,
  wayOut: 'Press into your feet to come up',
  rules: {
    frontKnee: kneeOverAnkle(lead),
    backLeg: shape(knee(other), 176, 24, legs.straightenBack(other)),
    lunge: deepLunge(lead),
    lean: depth(trunk, 60, 26, { under: spine.leanOver(lead), over: spine.liftChest }),
    topArm: anyOf(
      depth(arm(other), 52, 30, arms.reachOverhead(other)),
      depth(arm(other), 5, 26, arms.reachOverhead(other)),
    ),
  },
  outWhen: [spine.leanOver(lead)],
  figure: {
    trunk: -62,
    bend: -20,
    head: -72,
    leftArm: [180, 180],
    rightArm: [-48, -54],
    leftLeg: [-98, 180],
    rightLeg: [135, 135],
  },
  gentle: {
    line: `Forearm on your thigh, ${other} hand on your hip`,
    rules: {
      lunge: shallowLunge(lead),
      lean: depth(trunk, 38, 16, { under: spine.leanOver(lead), over: spine.liftChest }),
      topArm: topHandOnHip(other),
    },
    figure: {
      trunk: -42,
      bend: -10,
      head: -44,
      leftArm: [158, -112],
      rightArm: [98, 178],
      leftLeg: [-128, 180],
      rightLeg: [145, 145],
    },
  },
}));
