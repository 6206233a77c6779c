import { ankleToHip, arm, knee, stance, trunk, upperArm } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const sidePlank = defineOneSidedPose((lead, other) => ({
  id: 'side-plank',
  name: 'Side Plank',
  sanskritName: 'Vasisthasana',
  view: 'front',
  halves: 'named',
  onFloor: true,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: `From plank, roll onto your ${lead} hand. Reach your ${other} arm up.`,
  rules: {
    trunk: rule(trunk(lead), 76, 17, {
      under: cues.liftHipsIntoLine(lead),
      over: cues.lowerHipsIntoLine(lead),
    }),
    ankleToHip: rule(ankleToHip(other), 54, 16, {
      under: cues.lowerHipsIntoLine(other),
      over: cues.liftHipsIntoLine(other),
    }),
    knee: rule(knee(other), 176, 22, { under: cues.straightenLegs(other) }),
    stance: rule(stance(lead), 6, 26, { over: cues.bringFeetTogether(lead) }),
    upperArm: rule(upperArm(lead), 174, 22, { under: cues.bringHandUnderShoulder(lead) }),
    arm: rule(arm(other), 5, 25, { over: cues.reachArmUp(other) }),
  },
  figure: {
    trunk: -66,
    head: -66,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [118, 118],
    rightLeg: [125, 125],
  },
}));
