import { ankleToHip, elbow, knee, shoulder, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const downwardDog = definePose({
  id: 'downward-dog',
  name: 'Downward Dog',
  sanskritName: 'Adho Mukha Svanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'From hands and knees, tuck your toes. Lift your hips up and back.',
  rules: {
    trunk: rule(trunk('left'), 139, 23, {
      under: cues.liftHipsUpAndBack('left'),
      over: cues.walkHandsForward('left'),
    }),
    ankleToHip: rule(ankleToHip('left'), 33, 22, {
      under: cues.walkFeetBack('left'),
      over: cues.liftHipsUpAndBack('left'),
    }),
    shoulder: rule(shoulder('left'), 169, 30, { under: cues.pressChestBack('left') }),
    elbow: rule(elbow('left'), 170, 28, { under: cues.straightenArms('left') }),
    // Soft knees are good form.
    knee: rule(knee('left'), 167, 30, { under: cues.liftHipsAndLengthenLegs('left') }),
  },
  figure: {
    trunk: 133,
    bend: -6,
    head: 168,
    leftArm: [125, 125],
    rightArm: [125, 125],
    leftLeg: [-140, -140],
    rightLeg: [-140, -140],
  },
});
