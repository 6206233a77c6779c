import { knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { seated } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const seatedForwardFold = definePose({
  id: 'seated-forward-fold',
  name: 'Seated Forward Fold',
  sanskritName: 'Paschimottanasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 45,
  stance: seated,
  wayIn: ['Stretch your legs out in front', 'Sit tall, then fold from your hips'],
  caution: cautions.noPulling,
  wayOut: 'Come up slowly',
  rules: {
    legs: shape(leg('both'), 94, 20, legs.stretchOut),
    fold: depth(trunk, 66, 30, { under: spine.fold, over: spine.comeUpALittle }),
    knees: depth(knee('both'), 172, 26, legs.lengthen),
  },
  outWhen: [spine.handsDownLegs],
  figure: {
    trunk: 56,
    bend: 40,
    head: 86,
    leftArm: [128, 108],
    rightArm: [122, 106],
    leftLeg: [90, 90],
    rightLeg: [90, 90],
  },
  gentle: {
    line: 'Bend your knees, and fold only a little',
    rules: {
      fold: depth(trunk, 25, 16, {
        under: spine.handsDownLegs,
        over: spine.comeUpALittle,
      }),
      knees: depth(knee('both'), 140, 26, legs.lengthen),
    },
    figure: {
      trunk: 24,
      bend: 12,
      head: 36,
      leftArm: [148, 128],
      rightArm: [142, 124],
      leftLeg: [71, 109],
      rightLeg: [71, 109],
    },
  },
});
