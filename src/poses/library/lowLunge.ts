import { kneeToAnkle, kneeToHip, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const lowLunge = defineOneSidedPose((lead, other) => ({
  id: 'low-lunge',
  name: 'Low Lunge',
  sanskritName: 'Anjaneyasana',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: `Step your ${lead} foot forward. Lower your back knee and lift your arms.`,
  rules: {
    kneeToHip: rule(kneeToHip(lead), 102, 30, {
      under: cues.bendFrontKneeMore(lead),
      over: cues.liftHipsLittle(lead),
    }),
    kneeToAnkle: rule(kneeToAnkle(lead), 171, 30, {
      under: cues.bringFrontKneeOverAnkle(lead),
    }),
    kneeToAnkleRight: rule(kneeToAnkle(other), 89, 14, {
      under: cues.restBackFootDown(other),
      over: cues.lowerBackKnee(other),
    }),
    trunk: rule(trunk(lead), 12, 25, { over: cues.bringChestUpright(lead) }),
  },
  figure: {
    trunk: -4,
    bend: -36,
    head: -34,
    leftArm: [14, 2],
    rightArm: [25, 14],
    leftLeg: [80, 180],
    rightLeg: [-146, -90],
  },
}));
