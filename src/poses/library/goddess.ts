import { knee, shinToFloor, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const goddess = definePose({
  id: 'goddess',
  name: 'Goddess',
  sanskritName: 'Utkata Konasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Step wide and turn your toes out. Bend your knees over your ankles.',
  rules: [
    rule(knee('left'), 112, 30, {
      under: 'Lift your hips a little',
      over: 'Bend your left knee more',
    }),
    rule(knee('right'), 112, 30, {
      under: 'Lift your hips a little',
      over: 'Bend your right knee more',
    }),
    rule(shinToFloor('left'), 89, 22, {
      under: 'Press your left knee out',
      over: 'Step your feet wider',
    }),
    rule(shinToFloor('right'), 89, 22, {
      under: 'Press your right knee out',
      over: 'Step your feet wider',
    }),
    rule(trunk('left'), 7, 14, { over: 'Bring your chest upright' }),
    rule(trunk('right'), 7, 14, { over: 'Bring your chest upright' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-96, -4],
    rightArm: [96, 4],
    leftLeg: [-110, 180],
    rightLeg: [110, 180],
  },
});
