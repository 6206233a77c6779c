import { ankleToHip, arm, knee, trunk } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const halfMoon = defineOneSidedPose({
  id: 'half-moon',
  name: 'Half Moon',
  sanskritName: 'Ardha Chandrasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: 'Stand on your left leg, left hand down. Lift your right leg and right arm.',
  rules: [
    rule(knee('left'), 175, 25, { under: 'Straighten your left leg' }),
    rule(ankleToHip('left'), 3, 17, { over: 'Balance over your left foot' }),
    rule(ankleToHip('right'), 102, 30, {
      under: 'Lift your right leg higher',
      over: 'Lower your right leg a bit',
    }),
    rule(knee('right'), 176, 22, { under: 'Straighten your right leg' }),
    rule(trunk('left'), 107, 28, {
      under: 'Lower your left hand',
      over: 'Lift your chest a little',
    }),
    rule(arm('right'), 5, 25, { over: 'Reach your right arm up' }),
  ],
  figure: {
    trunk: -108,
    head: -98,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [180, 180],
    rightLeg: [84, 84],
  },
});
