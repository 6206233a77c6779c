import { ankleToHip, elbowsAhead, knee, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const staff = definePose({
  id: 'staff',
  name: 'Staff',
  sanskritName: 'Dandasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Sit tall with your legs straight out. Rest your hands beside your hips.',
  rules: [
    rule(trunk('left'), 6, 16, { over: 'Sit up tall' }),
    rule(ankleToHip('left'), 86, 18, {
      under: 'Sit with your legs out long',
      over: 'Rest your legs on the floor',
    }),
    rule(knee('left'), 175, 22, { under: 'Straighten your legs' }),
    rule(upperArm('left'), 170, 28, { under: 'Rest your hands beside your hips' }),
    rule(elbowsAhead('left'), 114, 30, {
      under: 'Rest your hands beside your hips',
      over: 'Rest your hands beside your hips',
    }),
  ],
  figure: {
    trunk: 0,
    bend: -8,
    head: 0,
    leftArm: [-157, -152],
    rightArm: [-157, -152],
    leftLeg: [90, 90],
    rightLeg: [90, 90],
  },
});
