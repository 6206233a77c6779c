import { knee, kneeToAnkle, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const bridge = definePose({
  id: 'bridge',
  name: 'Bridge',
  sanskritName: 'Setu Bandha Sarvangasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Lie on your back, knees bent, feet flat. Press down and lift your hips.',
  rules: [
    // A low bridge counts, so only someone lying flat is asked to lift.
    rule(trunk('left'), 124, 23, {
      under: 'Ease your hips off the mat',
      over: 'Lower your hips a little',
    }),
    rule(knee('left'), 78, 30, {
      under: 'Walk your feet out a little',
      over: 'Walk your feet closer in',
    }),
    rule(kneeToAnkle('left'), 174, 26, { under: 'Bring your heels under your knees' }),
  ],
  figure: {
    trunk: -126,
    bend: -30,
    head: -72,
    leftArm: [96, 90],
    rightArm: [96, 90],
    leftLeg: [75, 178],
    rightLeg: [77, 168],
  },
});
