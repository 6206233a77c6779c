import { elbow, hip, knee, trunk } from '../angles';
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
    rule(hip('left'), 80, 28, {
      under: 'Walk your feet back',
      over: 'Lift your hips up and back',
    }),
    rule(trunk('left'), 135, 22, {
      under: 'Press your chest back',
      over: 'Walk your hands forward',
    }),
    rule(knee('left'), 172, 30, { under: 'Lengthen your legs' }),
    rule(elbow('left'), 170, 28, { under: 'Straighten your arms' }),
  ],
  figure: {
    trunk: 130,
    head: 150,
    leftArm: [128, 128],
    rightArm: [128, 128],
    leftLeg: [-146, -146],
    rightLeg: [-146, -146],
  },
});
