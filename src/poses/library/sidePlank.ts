import { ankleToHip, arm, knee, stance, trunk, upperArm } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const sidePlank = defineOneSidedPose({
  id: 'side-plank',
  name: 'Side Plank',
  sanskritName: 'Vasisthasana',
  view: 'front',
  halves: 'named',
  onFloor: true,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: 'From plank, roll onto your left hand. Reach your right arm up.',
  rules: [
    rule(trunk('left'), 76, 17, {
      under: 'Lift your hips into line',
      over: 'Lower your hips into line',
    }),
    rule(ankleToHip('right'), 54, 16, {
      under: 'Lower your hips into line',
      over: 'Lift your hips into line',
    }),
    rule(knee('right'), 176, 22, { under: 'Straighten your legs' }),
    rule(stance('left'), 6, 26, { over: 'Bring your feet together' }),
    rule(upperArm('left'), 174, 22, { under: 'Bring your left hand under the shoulder' }),
    rule(arm('right'), 5, 25, { over: 'Reach your right arm up' }),
  ],
  figure: {
    trunk: -66,
    head: -66,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [118, 118],
    rightLeg: [125, 125],
  },
});
