import {
  knee,
  kneeToAnkle,
  kneeToHip,
  shinToFloor,
  trunk,
  upperArm,
} from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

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
    rule(shinToFloor('left'), 86, 29, {
      under: 'Bend your front knee more',
      over: 'Bring your front knee over the ankle',
    }),
    rule(knee('right'), 171, 28, { under: 'Straighten your back leg' }),
    rule(kneeToAnkle('right'), 126, 27, {
      under: 'Lift your back knee',
      over: 'Take a longer step',
    }),
    rule(trunk('left'), 7, 20, { over: 'Bring your chest upright' }),
    rule(upperArm('left'), 15, 30, { over: 'Reach your arms overhead' }),
  ],
  rulesIfSeen: [rule(upperArm('right'), 15, 30, { over: 'Reach your arms overhead' })],
  figure: {
    trunk: 0,
    bend: -22,
    head: -28,
    leftArm: [18, 9],
    rightArm: [28, 20],
    leftLeg: [110, 180],
    rightLeg: [-133, -131],
  },
});
