import { kneeToAnkle, kneeToHip, trunk } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const lowLunge = defineOneSidedPose({
  id: 'low-lunge',
  name: 'Low Lunge',
  sanskritName: 'Anjaneyasana',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn:
    'Step your left foot forward, lower your back knee and lift your chest and arms.',
  rules: [
    rule(kneeToHip('left'), 100, 28, {
      under: 'Bend your front knee more',
      over: 'Lift your hips a little',
    }),
    rule(kneeToAnkle('left'), 171, 30, { under: 'Front knee over your ankle' }),
    rule(kneeToAnkle('right'), 91, 20, {
      under: 'Rest your back foot down',
      over: 'Lower your back knee',
    }),
    rule(trunk('left'), 12, 25, { over: 'Bring your chest upright' }),
  ],
  figure: {
    trunk: -6,
    head: -22,
    leftArm: [8, -2],
    rightArm: [20, 10],
    leftLeg: [76, 180],
    rightLeg: [-139, -90],
  },
});
