import { ankleToHip, arm, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const halfMoon = defineOneSidedPose((lead, other) => ({
  id: 'half-moon',
  name: 'Half Moon',
  sanskritName: 'Ardha Chandrasana',
  view: 'front',
  halves: 'either',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: `Stand on your ${lead} leg, ${lead} hand down. Lift your ${other} leg and ${other} arm.`,
  rules: {
    knee: rule(knee(lead), 174, 27, { under: cues.lengthenStandingLeg(lead) }),
    ankleToHip: rule(ankleToHip(lead), 3, 17, { over: cues.bringHipsOverFoot(lead) }),
    ankleToHipRight: rule(ankleToHip(other), 104, 30, {
      under: cues.liftBackLegHigher(other),
      over: cues.lowerBackLegLittle(other),
    }),
    kneeRight: rule(knee(other), 176, 24, { under: cues.straightenBackLeg(other) }),
    trunk: rule(trunk(lead), 109, 30, {
      under: cues.reachBottomHandToFloor(lead),
      over: cues.liftChestLittle(lead),
    }),
    arm: rule(arm(other), 5, 25, { over: cues.reachTopArmUp(other) }),
  },
  figure: {
    trunk: -116,
    bend: -24,
    head: -104,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [180, 180],
    rightLeg: [82, 82],
  },
}));
