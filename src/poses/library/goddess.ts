import { kneeToHip, shinToFloor, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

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
    rule(kneeToHip('left'), 71, 29, {
      under: 'Bend both knees more',
      over: 'Lift your hips a little',
    }),
    rule(kneeToHip('right'), 71, 29, {
      under: 'Bend both knees more',
      over: 'Lift your hips a little',
    }),
    rule(shinToFloor('left'), 92, 25, {
      under: 'Press your left knee out',
      over: 'Step your feet wider',
    }),
    rule(shinToFloor('right'), 92, 25, {
      under: 'Press your right knee out',
      over: 'Step your feet wider',
    }),
    rule(trunk('left'), 7, 15, { over: 'Bring your chest upright' }),
    rule(trunk('right'), 7, 15, { over: 'Bring your chest upright' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-96, -2],
    rightArm: [96, 2],
    leftLeg: [-110, 180],
    rightLeg: [110, 180],
  },
});
