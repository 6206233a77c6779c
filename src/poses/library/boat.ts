import { ankleToHip, kneeToHip, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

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
  rules: {
    trunk: rule(trunk('left'), 39, 26, {
      under: cues.leanBackLittle('left'),
      over: cues.liftChest('left'),
    }),
    kneeToHip: rule(kneeToHip('left'), 140, 30, {
      under: cues.liftKneesHigher('left'),
      over: cues.easeKneesAway('left'),
    }),
    ankleToHip: rule(ankleToHip('left'), 126, 28, {
      under: cues.liftFeetHigher('left'),
      over: cues.lowerFeetLittle('left'),
    }),
  },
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
