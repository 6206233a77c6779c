import { behind, forearm, hipHeight, upperArm } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { arms } from '../cues/arms';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { hipsInLine, kneesDown, kneesUpWhenLow } from './shared/planks';

export const forearmPlank = definePose({
  id: 'forearm-plank',
  name: 'Forearm Plank',
  sanskritName: 'Makara Adho Mukha Svanasana',
  view: 'side',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 30,
  stance: onAllFours,
  wayIn: ['Come down onto your forearms', 'Step your feet back into one long line'],
  rules: {
    hips: hipsInLine,
    forearms: shape(forearm('both'), 91, 24, arms.forearmsDown),
    elbows: shape(behind(upperArm('both')), 168, 30, arms.elbowsUnderShoulders),
    // So near the floor, the hips can rest on it and still be almost in line.
    legs: [
      kneesUpWhenLow,
      depth(hipHeight('ankle', 'elbow'), 17, 11, {
        under: spine.liftHips,
        over: spine.hipsLower,
      }),
    ],
  },
  outWhen: [[spine.hipsOffMat, arms.elbowsUnderShoulders], legs.stepBackIntoLine],
  figure: {
    trunk: 84,
    head: 72,
    leftArm: [180, 90],
    rightArm: [177, 90],
    leftLeg: [-106, -106],
    rightLeg: [-106, -106],
  },
  gentle: {
    line: 'Rest your knees down, and keep your hips in line',
    rules: {
      legs: kneesDown(
        118,
        depth(hipHeight('knee', 'elbow'), 25, 13, {
          under: spine.hipsOffMat,
          over: spine.hipsLower,
        }),
      ),
    },
    figure: { trunk: 74, head: 70, leftLeg: [-111, -70], rightLeg: [-111, -70] },
  },
});
