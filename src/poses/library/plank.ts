import { arm, elbow, hipHeight, knee, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const plank = definePose({
  id: 'plank',
  name: 'Plank',
  sanskritName: 'Phalakasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: 'Place your hands under your shoulders. Walk your feet back into one long line.',
  rules: [
    // Sagging and piking close the hip alike, but tip the trunk opposite ways.
    rule(trunk('left'), 79, 16, {
      under: 'Lift your hips into line',
      over: 'Lower your hips into line',
    }),
    rule(hipHeight('left'), 32, 15, {
      under: 'Lift your hips into line',
      over: 'Lower your hips into line',
    }),
    rule(knee('left'), 175, 20, { under: 'Straighten your legs' }),
    rule(arm('left'), 176, 20, { under: 'Bring your hands under your shoulders' }),
    rule(elbow('left'), 172, 26, { under: 'Straighten your arms' }),
  ],
  rulesIfSeen: [
    rule(upperArm('right'), 172, 30, { under: 'Bring your hands under your shoulders' }),
  ],
  figure: {
    trunk: 72,
    head: 70,
    leftArm: [180, 180],
    rightArm: [170, 170],
    leftLeg: [-118, -118],
    rightLeg: [-118, -118],
  },
});
