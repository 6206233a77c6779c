import { knee, kneeToAnkle, kneeToHip, shinToFloor, trunk, upperArm } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const warrior1 = defineOneSidedPose({
  id: 'warrior-1',
  name: 'Warrior I',
  spokenName: 'Warrior One',
  sanskritName: 'Virabhadrasana I',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Step your left foot forward and bend that knee. Reach both arms up.',
  rules: [
    rule(kneeToHip('left'), 71, 30, {
      under: 'Bend your front knee more',
      over: 'Lift your hips a little',
    }),
    rule(shinToFloor('left'), 87, 27, {
      under: 'Bend your front knee more',
      over: 'Front knee over your ankle',
    }),
    rule(knee('right'), 172, 27, { under: 'Straighten your back leg' }),
    rule(kneeToAnkle('right'), 127, 26, {
      under: 'Lift your back knee',
      over: 'Take a longer step',
    }),
    rule(trunk('left'), 7, 18, { over: 'Bring your chest upright' }),
    rule(upperArm('left'), 12, 30, { over: 'Reach your arms overhead' }),
  ],
  rulesIfSeen: [rule(upperArm('right'), 14, 30, { over: 'Reach your arms overhead' })],
  figure: {
    trunk: 0,
    head: -14,
    leftArm: [16, 10],
    rightArm: [27, 20],
    leftLeg: [110, 180],
    rightLeg: [-132, -132],
  },
});
