import { ankleToHip, forearm, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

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
  wayIn: 'Stand on your left leg and reach forward. Lift your right leg behind you.',
  rules: [
    rule(knee('left'), 173, 30, { under: 'Lengthen your standing leg' }),
    rule(ankleToHip('left'), 4, 18, { over: 'Bring your hips over your foot' }),
    rule(ankleToHip('right'), 93, 25, {
      under: 'Lift your back leg higher',
      over: 'Lower your back leg a little',
    }),
    rule(knee('right'), 173, 26, { under: 'Straighten your back leg' }),
    rule(trunk('left'), 80, 26, {
      under: 'Tip your chest forward',
      over: 'Lift your chest a little',
    }),
    // Hands at the heart or swept back count too.
    rule(forearm('left'), 86, 30, {
      under: 'Reach your arms forward',
      over: 'Reach your arms forward',
    }),
  ],
  rulesIfSeen: [
    rule(forearm('right'), 86, 30, {
      under: 'Reach your arms forward',
      over: 'Reach your arms forward',
    }),
  ],
  figure: {
    trunk: 86,
    bend: -8,
    head: 48,
    leftArm: [95, 90],
    rightArm: [104, 99],
    leftLeg: [180, 180],
    rightLeg: [-88, -88],
  },
});
