import { kneeToHip, shinToFloor, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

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
  rules: {
    kneeToHip: rule(kneeToHip('left'), 71, 29, {
      under: cues.bendBothKneesMore('left'),
      over: cues.liftHipsLittle('left'),
    }),
    kneeToHipRight: rule(kneeToHip('right'), 71, 29, {
      under: cues.bendBothKneesMore('right'),
      over: cues.liftHipsLittle('right'),
    }),
    shinToFloor: rule(shinToFloor('left'), 92, 25, {
      under: cues.pressKneeOut('left'),
      over: cues.stepFeetWider('left'),
    }),
    shinToFloorRight: rule(shinToFloor('right'), 92, 25, {
      under: cues.pressKneeOut('right'),
      over: cues.stepFeetWider('right'),
    }),
    trunk: rule(trunk('left'), 7, 15, { over: cues.bringChestUpright('left') }),
    trunkRight: rule(trunk('right'), 7, 15, { over: cues.bringChestUpright('right') }),
  },
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-96, -2],
    rightArm: [96, 2],
    leftLeg: [-110, 180],
    rightLeg: [110, 180],
  },
});
