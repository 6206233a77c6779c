import { handOffTrunk, kneeToAnkle, kneeToHip, stance, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const chair = definePose({
  id: 'chair',
  name: 'Chair',
  sanskritName: 'Utkatasana',
  view: 'side',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Bend your knees and sit your hips back. Reach your arms up.',
  rules: [
    rule(kneeToHip('left'), 57, 30, {
      under: 'Bend your knees and sit back',
      over: 'Lift your hips a little',
    }),
    rule(kneeToAnkle('left'), 158, 26, { under: 'Shift your weight into your heels' }),
    rule(trunk('left'), 28, 28, { over: 'Lift your chest' }),
    // Hands straight ahead or at the heart count too.
    rule(handOffTrunk('left'), 15, 30, { over: 'Reach your arms higher' }),
  ],
  rulesIfSeen: [rule(stance('left'), 5, 30, { over: 'Bring your feet side by side' })],
  figure: {
    trunk: 30,
    bend: -16,
    head: 4,
    leftArm: [50, 44],
    rightArm: [61, 55],
    leftLeg: [118, -154],
    rightLeg: [115, -160],
  },
});
