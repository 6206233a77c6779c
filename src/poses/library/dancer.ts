import {
  ankleToHip,
  handToFoot,
  knee,
  kneeToAnkle,
  reach,
  trunk,
} from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const dancer = defineOneSidedPose((lead, other) => ({
  id: 'dancer',
  name: 'Dancer',
  sanskritName: 'Natarajasana',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: `Stand on your ${lead} leg. Hold your ${other} foot behind you and reach forward.`,
  rules: {
    knee: rule(knee(lead), 173, 25, { under: cues.lengthenStandingLeg(lead) }),
    ankleToHip: rule(ankleToHip(lead), 3, 17, { over: cues.bringHipsOverFoot(lead) }),
    // How high the leg goes is left free: asking for more would deepen the backbend.
    kneeToAnkle: rule(kneeToAnkle(other), 21, 30, { over: cues.bendBackKnee(other) }),
    handToFoot: rule(handToFoot(other), 7, 28, { over: cues.holdBackFoot(other) }),
    trunk: rule(trunk(lead), 48, 30, {
      under: cues.tipChestForward(lead),
      over: cues.comeUpLittle(lead),
    }),
    reach: rule(reach(lead), 17, 30, { over: cues.liftFrontArm(lead) }),
  },
  figure: {
    trunk: 46,
    bend: -50,
    head: 12,
    leftArm: [76, 68],
    rightArm: [-71, -71],
    leftLeg: [180, 180],
    rightLeg: [-70, 28],
  },
}));
