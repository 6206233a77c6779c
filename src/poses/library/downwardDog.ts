import { ankleToHip, elbow, knee, shoulder, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const downwardDog = definePose({
  id: 'downward-dog',
  name: 'Downward Dog',
  sanskritName: 'Adho Mukha Svanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'From hands and knees, tuck your toes. Lift your hips up and back.',
  rules: [
    rule(trunk('left'), 139, 23, {
      under: 'Lift your hips up and back',
      over: 'Walk your hands forward',
    }),
    rule(ankleToHip('left'), 33, 22, {
      under: 'Walk your feet back',
      over: 'Lift your hips up and back',
    }),
    rule(shoulder('left'), 169, 30, { under: 'Press your chest back' }),
    rule(elbow('left'), 170, 28, { under: 'Straighten your arms' }),
    // Soft knees are good form.
    rule(knee('left'), 167, 30, { under: 'Lift your hips and lengthen your legs' }),
  ],
  figure: {
    trunk: 133,
    bend: -6,
    head: 168,
    leftArm: [125, 125],
    rightArm: [125, 125],
    leftLeg: [-140, -140],
    rightLeg: [-140, -140],
  },
});
