import { behind, shin, thigh, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { kneeOverAnkle } from './shared/lunge';

export const lowLunge = defineOneSidedPose((lead, other) => ({
  id: 'low-lunge',
  name: 'Low Lunge',
  sanskritName: 'Anjaneyasana',
  view: 'side',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  halves: 'either',
  stance: onAllFours,
  wayIn: [
    `Step your ${lead} foot between your hands`,
    'With your back knee down, lift your chest and arms',
  ],
  otherSide: `Now step your ${lead} foot forward`,
  caution: cautions.padKnee,
  rules: {
    frontKnee: kneeOverAnkle(lead, 'front'),
    backKnee: shape(behind(shin(other)), 86, 16, {
      under: legs.restBackFoot(other),
      over: legs.lowerBackKnee(other),
    }),
    lunge: shape(thigh(lead), 78, 30, {
      under: spine.hipsHigher,
      over: legs.stepForward(lead),
    }),
    trunk: depth(behind(trunk), 7, 27, { under: spine.comeUpright, over: spine.upright }),
  },
  outWhen: [legs.stepForward(lead)],
  figure: {
    trunk: -4,
    bend: -36,
    head: -34,
    leftArm: [14, 2],
    rightArm: [25, 14],
    leftLeg: [80, 180],
    rightLeg: [-146, -90],
  },
  gentle: {
    line: 'Keep your hands down, on blocks or on your knee',
    rules: {
      trunk: depth(trunk, 46, 30, {
        under: spine.comeUpright,
        over: spine.comeUpALittle,
      }),
    },
    figure: { trunk: 44, bend: -10, head: 40, leftArm: [176, 176], rightArm: [168, 168] },
  },
}));
