import { elbow, knee, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const forearmPlank = definePose({
  id: 'forearm-plank',
  name: 'Forearm Plank',
  sanskritName: 'Phalakasana II',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: 'Rest on your forearms, elbows under shoulders. Step back into one long line.',
  rules: [
    rule(trunk('left'), 82, 12, { under: 'Lift your hips', over: 'Lower your hips' }),
    rule(knee('left'), 172, 25, { under: 'Straighten your legs' }),
    rule(elbow('left'), 90, 30, {
      under: 'Shift your shoulders back',
      over: 'Come down to your forearms',
    }),
  ],
  figure: {
    trunk: 77,
    head: 80,
    leftArm: [180, 90],
    rightArm: [180, 90],
    leftLeg: [-103, -103],
    rightLeg: [-103, -103],
  },
});
