import { elbow, hipHeight, knee, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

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
  rules: {
    // Sagging and piking close the hip alike, but tip the trunk opposite ways.
    trunk: rule(trunk('left'), 89, 13, {
      under: cues.liftHipsIntoLine('left'),
      over: cues.lowerHipsIntoLine('left'),
    }),
    hipHeight: rule(hipHeight('left'), 15, 9, {
      under: cues.liftHipsIntoLine('left'),
      over: cues.lowerHipsIntoLine('left'),
    }),
    knee: rule(knee('left'), 174, 22, { under: cues.straightenLegs('left') }),
    upperArm: rule(upperArm('left'), 171, 30, {
      under: cues.bringElbowsUnderShoulders('left'),
    }),
    elbow: rule(elbow('left'), 91, 30, {
      under: cues.bringElbowsUnderShoulders('left'),
      over: cues.restOnForearms('left'),
    }),
  },
  figure: {
    trunk: 84,
    head: 72,
    leftArm: [180, 90],
    rightArm: [166, 90],
    leftLeg: [-106, -106],
    rightLeg: [-106, -106],
  },
});
