import { ankleToHip, elbow, knee, shoulder, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const downwardDog = definePose({
  id: 'downward-dog',
  name: 'Downward Dog',
  sanskritName: 'Adho Mukha Svanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'From hands and knees, tuck your toes and lift your hips up and back.',
  rules: [
    rule(trunk('left'), 138, 22, {
      under: 'Hands down, hips up high',
      over: 'Walk your hands forward',
    }),
    rule(ankleToHip('left'), 34, 21, {
      under: 'Walk your feet back',
      over: 'Lift your hips up and back',
    }),
    rule(shoulder('left'), 171, 30, { under: 'Press your chest back' }),
    rule(elbow('left'), 170, 28, { under: 'Straighten your arms' }),
    // Soft knees are good form.
    rule(knee('left'), 167, 30, { under: 'Lengthen your legs' }),
  ],
  figure: {
    trunk: 132,
    head: 160,
    leftArm: [126, 126],
    rightArm: [122, 122],
    leftLeg: [-139, -139],
    rightLeg: [-143, -143],
  },
});
