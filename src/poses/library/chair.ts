import { arm, knee, trunk } from '../angles';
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
    rule(knee('left'), 115, 30, {
      under: 'Lift your hips a little',
      over: 'Bend your knees more',
    }),
    rule(trunk('left'), 32, 22, {
      under: 'Lean forward a little',
      over: 'Lift your chest',
    }),
    rule(arm('left'), 35, 30, {
      under: 'Reach forward a little',
      over: 'Reach your arms higher',
    }),
  ],
  figure: {
    trunk: 32,
    head: 25,
    leftArm: [30, 28],
    rightArm: [38, 36],
    leftLeg: [118, -152],
    rightLeg: [116, -154],
  },
});
