import { knee, thigh, trunk } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const tree = defineOneSidedPose({
  id: 'tree',
  name: 'Tree',
  sanskritName: 'Vrksasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: 'Stand on your left leg. Rest your right foot on your calf or thigh.',
  rules: [
    rule(trunk('left'), 5, 15, { over: 'Stand tall' }),
    rule(knee('left'), 175, 20, { under: 'Straighten your left leg' }),
    rule(thigh('right'), 128, 28, {
      under: 'Lower your right knee',
      over: 'Open your right knee out',
    }),
    rule(knee('right'), 50, 30, { over: 'Bend your right knee more' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-25, 38],
    rightArm: [25, -38],
    leftLeg: [174, 176],
    rightLeg: [125, -82],
  },
});
