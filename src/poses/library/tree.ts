import { ankleToHip, knee, kneeToHip, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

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
    rule(knee('left'), 176, 20, { under: 'Straighten your left leg' }),
    rule(ankleToHip('left'), 6, 14, { over: 'Balance over your left foot' }),
    // Wide enough for a foot at the ankle, on the calf or on the thigh.
    rule(kneeToHip('right'), 54, 30, {
      under: 'Lift your right foot and open the knee',
      over: 'Let your right knee drop',
    }),
    rule(trunk('left'), 8, 14, { over: 'Stand tall' }),
    rule(trunk('right'), 4, 14, { over: 'Stand tall' }),
  ],
  rulesIfSeen: [
    // The lifted foot is often lost against the standing leg.
    rule(ankleToHip('right'), 6, 22, { over: 'Rest your foot on your calf or thigh' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-30, -20],
    rightArm: [30, 20],
    leftLeg: [175, 176],
    rightLeg: [117, -88],
  },
});
