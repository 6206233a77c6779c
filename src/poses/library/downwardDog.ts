import {
  behind,
  elbow,
  forearm,
  knee,
  kneesApart,
  leg,
  shoulder,
  trunk,
} from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, depth, safety, shape, whenSeen } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { arms } from '../cues/arms';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const downwardDog = definePose({
  id: 'downward-dog',
  name: 'Downward Dog',
  sanskritName: 'Adho Mukha Svanasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  stance: onAllFours,
  wayIn: ['Tuck your toes, and lift your hips up and back'],
  rules: {
    hips: shape(trunk, 137, 28, {
      under: spine.hipsUpAndBack,
      over: arms.walkHandsForward,
    }),
    legs: shape(behind(leg('both')), 147, 24, {
      under: spine.hipsUpAndBack,
      over: legs.walkFeetBack,
    }),
    feet: whenSeen(safety(kneesApart, 0, 30, legs.feetDown)),
    elbows: shape(elbow('both'), 168, 30, arms.straighten),
    forearms: anyOf(
      shape(forearm('both'), 128, 18, {
        under: arms.pressUp,
        over: spine.hipsUpAndBack,
      }),
      // Tight shoulders stand the arms more steeply.
      shape(forearm('both'), 148, 20, spine.hipsUpAndBack),
    ),
    knees: depth(knee('both'), 170, 28, legs.lengthen),
    shoulders: depth(shoulder('both'), 172, 28, spine.pressChestBack),
  },
  outWhen: [legs.kneesOffMat, [spine.hipsUpAndBack, arms.straighten]],
  figure: {
    trunk: 133,
    bend: -6,
    head: 168,
    leftArm: [125, 125],
    rightArm: [125, 125],
    leftLeg: [-140, -140],
    rightLeg: [-140, -140],
  },
  gentle: {
    line: 'Bend your knees, and keep your hips high',
    rules: {
      knees: depth(knee('both'), 132, 26, legs.kneesOffMat),
      shoulders: depth(shoulder('both'), 145, 20, spine.pressChestBack),
    },
    figure: {
      trunk: 124,
      head: 150,
      leftArm: [128, 128],
      rightArm: [128, 128],
      leftLeg: [-168, -116],
      rightLeg: [-168, -116],
    },
  },
});
