import { kneeToAnkle, kneeToHip, reach, stance, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const chair = definePose({
  id: 'chair',
  name: 'Chair',
  sanskritName: 'Utkatasana',
  view: 'side',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Bend your knees, sit your hips back and reach your arms up.',
  rules: [
    rule(kneeToHip('left'), 56, 30, {
      under: 'Bend your knees and sit back',
      over: 'Lift your hips a little',
    }),
    rule(kneeToAnkle('left'), 159, 23, { under: 'Shift weight to your heels' }),
    rule(trunk('left'), 30, 26, {
      under: 'Lean forward a little',
      over: 'Lift your chest',
    }),
    // Arms straight ahead count too.
    rule(reach('left'), 20, 30, { over: 'Reach your arms higher' }),
  ],
  rulesIfSeen: [rule(stance('left'), 5, 30, { over: 'Bring your feet side by side' })],
  figure: {
    trunk: 32,
    head: 24,
    leftArm: [44, 40],
    rightArm: [54, 50],
    leftLeg: [118, -152],
    rightLeg: [112, -158],
  },
});
