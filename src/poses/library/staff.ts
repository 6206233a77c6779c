import { ankleToHip, elbowsAhead, knee, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const staff = definePose({
  id: 'staff',
  name: 'Staff',
  sanskritName: 'Dandasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Sit tall with your legs straight out. Rest your hands beside your hips.',
  rules: {
    trunk: rule(trunk('left'), 6, 16, { over: cues.sitUpTall('left') }),
    ankleToHip: rule(ankleToHip('left'), 86, 18, {
      under: cues.sitWithLegsOutLong('left'),
      over: cues.restLegsOnFloor('left'),
    }),
    knee: rule(knee('left'), 175, 22, { under: cues.straightenLegs('left') }),
    upperArm: rule(upperArm('left'), 170, 28, {
      under: cues.restHandsBesideHips('left'),
    }),
    elbowsAhead: rule(elbowsAhead('left'), 114, 30, {
      under: cues.restHandsBesideHips('left'),
      over: cues.restHandsBesideHips('left'),
    }),
  },
  figure: {
    trunk: 0,
    bend: -8,
    head: 0,
    leftArm: [-157, -152],
    rightArm: [-157, -152],
    leftLeg: [90, 90],
    rightLeg: [90, 90],
  },
});
