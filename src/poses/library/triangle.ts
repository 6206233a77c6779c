import { ankleToAnkle, arm, knee, stance, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const triangle = defineOneSidedPose((lead, other) => ({
  id: 'triangle',
  name: 'Triangle',
  sanskritName: 'Utthita Trikonasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: `Step wide, ${lead} foot out, legs straight. ${lead === 'left' ? 'Left' : 'Right'} hand to your shin, ${other} arm up.`,
  rules: {
    knee: rule(knee(lead), 175, 22, { under: cues.straightenLeg(lead) }),
    kneeRight: rule(knee(other), 175, 22, { under: cues.straightenLeg(other) }),
    stance: rule(stance(lead), 80, 30, {
      under: cues.stepFeetWider(lead),
      over: cues.stepFeetInLittle(lead),
    }),
    ankleToAnkle: rule(ankleToAnkle(lead), 90, 25, {
      under: cues.keepBothFeetOnFloor(lead),
      over: cues.keepBothFeetOnFloor(lead),
    }),
    trunk: rule(trunk(lead), 81, 30, {
      under: cues.leanOutOverLeg(lead),
      over: cues.liftChestLittle(lead),
    }),
    arm: rule(arm(other), 5, 25, { over: cues.reachArmUp(other) }),
  },
  figure: {
    trunk: -72,
    bend: -36,
    head: -80,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [-141, -141],
    rightLeg: [156, 156],
  },
}));
