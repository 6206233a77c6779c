import { behind, leg, thigh, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, safety, shape } from '../authoring/rules';
import { seated } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const boat = definePose({
  id: 'boat',
  name: 'Boat',
  sanskritName: 'Navasana',
  view: 'side',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 20,
  stance: seated,
  wayIn: ['Lean back and lift your feet', 'Bent knees are fine'],
  caution: cautions.longBack,
  rules: {
    back: safety(behind(trunk), 34, 27, { under: spine.leanBack, over: spine.liftChest }),
    knees: shape(thigh('both'), 44, 30, {
      under: legs.lowerFeet,
      over: legs.drawKneesIn,
    }),
    feet: depth(leg('both'), 52, 24, { under: legs.lowerFeet, over: legs.liftFeet }),
  },
  outWhen: [legs.floatFeet, [spine.liftChest, legs.lowerFeet]],
  figure: {
    trunk: -38,
    bend: -10,
    head: -22,
    leftArm: [94, 92],
    rightArm: [84, 82],
    leftLeg: [48, 48],
    rightLeg: [40, 40],
  },
  gentle: {
    line: 'Hold your thighs, with your feet just off the floor',
    rules: {
      feet: depth(leg('both'), 76, 10, { under: legs.lowerFeet, over: legs.floatFeet }),
    },
    figure: {
      trunk: -30,
      head: -14,
      leftArm: [130, 98],
      rightArm: [122, 96],
      leftLeg: [38, 122],
      rightLeg: [34, 116],
    },
  },
});
