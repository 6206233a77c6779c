import { ankleToHip, arm, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const halfMoon = defineOneSidedPose({
  id: 'half-moon',
  name: 'Half Moon',
  sanskritName: 'Ardha Chandrasana',
  view: 'front',
  halves: 'either',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: 'Stand on your left leg, left hand down. Lift your right leg and right arm.',
  rules: [
    rule(knee('left'), 174, 27, { under: 'Lengthen your standing leg' }),
    rule(ankleToHip('left'), 3, 17, { over: 'Bring your hips over your foot' }),
    rule(ankleToHip('right'), 104, 30, {
      under: 'Lift your back leg higher',
      over: 'Lower your back leg a little',
    }),
    rule(knee('right'), 176, 24, { under: 'Straighten your back leg' }),
    rule(trunk('left'), 109, 30, {
      under: 'Reach your bottom hand to the floor',
      over: 'Lift your chest a little',
    }),
    rule(arm('right'), 5, 25, { over: 'Reach your top arm up' }),
  ],
  figure: {
    trunk: -116,
    bend: -24,
    head: -104,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [180, 180],
    rightLeg: [82, 82],
  },
});
