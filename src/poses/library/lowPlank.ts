import { elbow, forearm, hipHeight, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { hipsInLine, kneesDown, kneesUpWhenLow } from './shared/planks';

export const lowPlank = definePose({
  id: 'low-plank',
  name: 'Low Plank',
  sanskritName: 'Chaturanga Dandasana',
  view: 'side',
  onFloor: true,
  difficulty: 3,
  idealDurationSec: 10,
  stance: onAllFours,
  wayIn: ['From a plank, bend your elbows and lower halfway'],
  caution: cautions.elbowsIn,
  rules: {
    hips: hipsInLine,
    forearms: shape(forearm('both'), 172, 30, arms.elbowsOverWrists),
    slope: shape(trunk, 72, 30, { under: spine.hipsHigher, over: spine.hipsLower }),
    elbows: depth(elbow('both'), 86, 30, {
      under: spine.liftShoulders,
      over: arms.bendElbows,
    }),
    legs: [
      kneesUpWhenLow,
      depth(hipHeight('ankle', 'wrist'), 16, 10, {
        under: spine.hipsOffMat,
        over: spine.hipsLower,
      }),
    ],
  },
  outWhen: [spine.hipsOffMat, legs.stepBackIntoLine],
  figure: {
    trunk: 84,
    head: 80,
    leftArm: [-100, 178],
    rightArm: [-100, 178],
    leftLeg: [-104, -104],
    rightLeg: [-104, -104],
  },
  gentle: {
    line: 'Rest your knees down, and lower only a little',
    rules: {
      elbows: depth(elbow('both'), 126, 24, {
        under: spine.liftShoulders,
        over: arms.bendElbowsALittle,
      }),
      legs: kneesDown(
        118,
        depth(hipHeight('knee', 'wrist'), 27, 15, {
          under: spine.hipsOffMat,
          over: spine.hipsLower,
        }),
      ),
    },
    figure: {
      trunk: 58,
      head: 62,
      leftArm: [-146, 166],
      rightArm: [-146, 166],
      leftLeg: [-124, -90],
      rightLeg: [-124, -90],
    },
  },
});
