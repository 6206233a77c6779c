import { kneeToAnkle, kneeToHip, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const lowLunge = defineOneSidedPose({
  id: 'low-lunge',
  name: 'Low Lunge',
  sanskritName: 'Anjaneyasana',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Step your left foot forward. Lower your back knee and lift your arms.',
  rules: [
    rule(kneeToHip('left'), 102, 30, {
      under: 'Bend your front knee more',
      over: 'Lift your hips a little',
    }),
    rule(kneeToAnkle('left'), 171, 30, { under: 'Bring your front knee over the ankle' }),
    rule(kneeToAnkle('right'), 89, 14, {
      under: 'Rest your back foot down',
      over: 'Lower your back knee',
    }),
    rule(trunk('left'), 12, 25, { over: 'Bring your chest upright' }),
  ],
  figure: {
    trunk: -4,
    bend: -36,
    head: -34,
    leftArm: [14, 2],
    rightArm: [25, 14],
    leftLeg: [80, 180],
    rightLeg: [-146, -90],
  },
});
