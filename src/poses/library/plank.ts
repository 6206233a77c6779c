import { arm, elbow, hipHeight, knee, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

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
  rules: {
    // Sagging and piking close the hip alike, but tip the trunk opposite ways.
    trunk: rule(trunk('left'), 79, 16, {
      under: cues.liftHipsIntoLine('left'),
      over: cues.lowerHipsIntoLine('left'),
    }),
    hipHeight: rule(hipHeight('left'), 32, 15, {
      under: cues.liftHipsIntoLine('left'),
      over: cues.lowerHipsIntoLine('left'),
    }),
    knee: rule(knee('left'), 175, 20, { under: cues.straightenLegs('left') }),
    arm: rule(arm('left'), 176, 20, { under: cues.bringHandsUnderShoulders('left') }),
    elbow: rule(elbow('left'), 172, 26, { under: cues.straightenArms('left') }),
  },
  rulesIfSeen: {
    upperArm: rule(upperArm('right'), 172, 30, {
      under: cues.bringHandsUnderShoulders('right'),
    }),
  },
  figure: {
    trunk: 72,
    head: 70,
    leftArm: [180, 180],
    rightArm: [170, 170],
    leftLeg: [-118, -118],
    rightLeg: [-118, -118],
  },
});
