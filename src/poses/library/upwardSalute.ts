import { ankleToHip, elbow, knee, kneeToHip, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const upwardSalute = definePose({
  id: 'upward-salute',
  name: 'Upward Salute',
  sanskritName: 'Urdhva Hastasana',
  view: 'front',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 20,
  wayIn: 'Stand tall and sweep both arms up beside your ears.',
  rules: [
    rule(trunk('left'), 6, 18, { over: 'Stand tall' }),
    rule(knee('left'), 176, 18, { under: 'Straighten your legs' }),
    rule(ankleToHip('left'), 3, 15, { over: 'Bring your feet under you' }),
    rule(upperArm('left'), 9, 27, { over: 'Reach your arms overhead' }),
  ],
  rulesIfSeen: [
    rule(trunk('right'), 6, 18, { over: 'Stand tall' }),
    rule(knee('right'), 176, 18, { under: 'Straighten your legs' }),
    rule(ankleToHip('right'), 3, 15, { over: 'Bring your feet under you' }),
    rule(kneeToHip('right'), 3, 18, { over: 'Straighten your legs' }),
    rule(upperArm('right'), 9, 27, { over: 'Reach your arms overhead' }),
    // In a small room, raised hands are often above the picture.
    rule(elbow('left'), 167, 30, { under: 'Straighten your arms' }),
    rule(elbow('right'), 167, 30, { under: 'Straighten your arms' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-20, -9],
    rightArm: [20, 9],
    leftLeg: [179, 179],
    rightLeg: [-179, -179],
  },
});
