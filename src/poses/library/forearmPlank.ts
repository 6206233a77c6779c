import { ankleToHip, forearm, knee, trunk, upperArm } from '../angles';
import { definePose, rule } from '../definePose';

export const forearmPlank = definePose({
  id: 'forearm-plank',
  name: 'Forearm Plank',
  sanskritName: 'Makara Adho Mukha Svanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: 'Rest on your forearms and step back into one long line.',
  rules: [
    // Sagging and piking close the hip alike, but tip the trunk opposite ways.
    rule(trunk('left'), 89, 13, {
      under: 'Lift your hips into line',
      over: 'Lower your hips into line',
    }),
    rule(ankleToHip('left'), 78, 12, {
      under: 'Lower your hips into line',
      over: 'Lift your hips into line',
    }),
    rule(knee('left'), 174, 22, { under: 'Straighten your legs' }),
    rule(upperArm('left'), 172, 26, { under: 'Elbows under your shoulders' }),
    rule(forearm('left'), 90, 25, {
      under: 'Rest on your forearms',
      over: 'Rest on your forearms',
    }),
  ],
  figure: {
    trunk: 83,
    head: 76,
    leftArm: [180, 90],
    rightArm: [164, 90],
    leftLeg: [-105, -105],
    rightLeg: [-104, -104],
  },
});
