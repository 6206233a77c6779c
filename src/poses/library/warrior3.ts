import { ankleToHip, knee, trunk, upperArm } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const warrior3 = defineOneSidedPose({
  id: 'warrior-3',
  name: 'Warrior III',
  spokenName: 'Warrior Three',
  sanskritName: 'Virabhadrasana III',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn:
    'Stand on your left leg. Tip forward, arms ahead, and lift your right leg level.',
  rules: [
    rule(knee('left'), 174, 25, { under: 'Lengthen your standing leg' }),
    rule(ankleToHip('left'), 4, 18, { over: 'Bring hips over your foot' }),
    rule(ankleToHip('right'), 93, 25, {
      under: 'Lift your back leg higher',
      over: 'Lower your back leg a bit',
    }),
    rule(knee('right'), 173, 26, { under: 'Straighten your back leg' }),
    rule(trunk('left'), 81, 25, {
      under: 'Tip your chest forward',
      over: 'Lift your chest a little',
    }),
    rule(upperArm('left'), 94, 30, {
      under: 'Reach your arms forward',
      over: 'Lift your arms in front',
    }),
  ],
  figure: {
    trunk: 86,
    head: 62,
    leftArm: [92, 90],
    rightArm: [102, 100],
    leftLeg: [180, 180],
    rightLeg: [-90, -90],
  },
});
