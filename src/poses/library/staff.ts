import { ankleToHip, knee, trunk, upperArm } from '../angles';
import { definePose, rule } from '../definePose';

export const staff = definePose({
  id: 'staff',
  name: 'Staff',
  sanskritName: 'Dandasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Sit tall with your legs straight out and your hands beside your hips.',
  rules: [
    rule(trunk('left'), 6, 15, { over: 'Sit up tall' }),
    rule(ankleToHip('left'), 87, 17, {
      under: 'Sit with your legs out long',
      over: 'Rest your legs on the floor',
    }),
    rule(knee('left'), 175, 22, { under: 'Straighten your legs' }),
    rule(upperArm('left'), 170, 28, { under: 'Hands beside your hips' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-158, -166],
    rightArm: [-166, -172],
    leftLeg: [91, 90],
    rightLeg: [89, 88],
  },
});
