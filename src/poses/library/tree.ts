import { ankleToHip, knee, kneeToHip, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const tree = defineOneSidedPose((lead, other) => ({
  id: 'tree',
  name: 'Tree',
  sanskritName: 'Vrksasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: `Stand on your ${lead} leg. Rest your ${other} foot on your calf or thigh.`,
  rules: {
    knee: rule(knee(lead), 176, 20, { under: cues.straightenLeg(lead) }),
    ankleToHip: rule(ankleToHip(lead), 6, 14, { over: cues.balanceOverFoot(lead) }),
    // Wide enough for a foot at the ankle, on the calf or on the thigh.
    kneeToHip: rule(kneeToHip(other), 54, 30, {
      under: cues.liftFootAndOpenKnee(other),
      over: cues.letKneeDrop(other),
    }),
    trunk: rule(trunk(lead), 8, 14, { over: cues.standTall(lead) }),
    trunkRight: rule(trunk(other), 4, 14, { over: cues.standTall(other) }),
  },
  rulesIfSeen: {
    // The lifted foot is often lost against the standing leg.
    ankleToHipRight: rule(ankleToHip(other), 6, 22, {
      over: cues.restFootOnCalfOrThigh(other),
    }),
  },
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-30, -20],
    rightArm: [30, 20],
    leftLeg: [175, 176],
    rightLeg: [117, -88],
  },
}));
