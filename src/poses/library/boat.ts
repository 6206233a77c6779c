import { ankleToHip, kneeToHip, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const boat = definePose({
  id: 'boat',
  name: 'Boat',
  sanskritName: 'Navasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 20,
  wayIn: 'Sit, lean back and lift your feet. Bent knees are fine.',
  rules: [
    rule(trunk('left'), 39, 26, { under: 'Lean back a little', over: 'Lift your chest' }),
    rule(kneeToHip('left'), 140, 30, {
      under: 'Lift your knees higher',
      over: 'Ease your knees away',
    }),
    rule(ankleToHip('left'), 126, 28, {
      under: 'Lift your feet higher',
      over: 'Lower your feet a little',
    }),
  ],
  figure: {
    trunk: -38,
    bend: -10,
    head: -22,
    leftArm: [94, 92],
    rightArm: [84, 82],
    leftLeg: [48, 48],
    rightLeg: [40, 40],
  },
});
