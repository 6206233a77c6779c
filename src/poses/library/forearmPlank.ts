import { elbow, hipHeight, knee, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const forearmPlank = definePose({
  id: 'forearm-plank',
  name: 'Forearm Plank',
  sanskritName: 'Makara Adho Mukha Svanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: 'Come down onto your forearms. Walk your feet back into one long line.',
  rules: [
    // Sagging and piking close the hip alike, but tip the trunk opposite ways.
    rule(trunk('left'), 89, 13, {
      under: 'Lift your hips into line',
      over: 'Lower your hips into line',
    }),
    rule(hipHeight('left'), 15, 9, {
      under: 'Lift your hips into line',
      over: 'Lower your hips into line',
    }),
    rule(knee('left'), 174, 22, { under: 'Straighten your legs' }),
    rule(upperArm('left'), 171, 30, { under: 'Bring your elbows under your shoulders' }),
    rule(elbow('left'), 91, 30, {
      under: 'Bring your elbows under your shoulders',
      over: 'Rest on your forearms',
    }),
  ],
  figure: {
    trunk: 84,
    head: 72,
    leftArm: [180, 90],
    rightArm: [166, 90],
    leftLeg: [-106, -106],
    rightLeg: [-106, -106],
  },
});
