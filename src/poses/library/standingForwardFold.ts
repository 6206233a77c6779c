import { handToFoot, knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { feetSideBySide } from './shared/bothFeet';

export const standingForwardFold = definePose({
  id: 'standing-forward-fold',
  name: 'Standing Forward Fold',
  sanskritName: 'Uttanasana',
  view: 'side',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  stance: standing,
  wayIn: ['Hinge at your hips and fold', 'Let your head hang'],
  caution: cautions.softKnees,
  wayOut: 'Bend your knees and come up slowly',
  rules: {
    fold: depth(trunk, 155, 30, { under: spine.fold, over: spine.comeUpALittle }),
    // Soft knees are good form.
    knees: depth(knee('both'), 166, 30, legs.lengthen),
    hips: shape(leg('both'), 180, 22, spine.hipsOverFeet),
    hands: depth(handToFoot('both'), 14, 30, arms.handsTowardsFeet),
    feet: feetSideBySide,
  },
  outWhen: [spine.handsDownLegs],
  figure: {
    trunk: 146,
    bend: 76,
    head: -158,
    leftArm: [158, -128],
    rightArm: [158, -128],
    leftLeg: [180, 180],
    rightLeg: [180, 180],
  },
  gentle: {
    line: 'Bend your knees and rest your hands on your shins',
    rules: {
      fold: depth(trunk, 118, 28, {
        under: spine.handsDownLegs,
        over: spine.comeUpALittle,
      }),
      hands: depth(handToFoot('both'), 42, 28, arms.handsTowardsFeet),
      knees: depth(knee('both'), 135, 25, legs.lengthen),
    },
    figure: {
      trunk: 112,
      bend: 30,
      head: 135,
      leftArm: [-142, -136],
      rightArm: [-142, -136],
      leftLeg: [156, -166],
      rightLeg: [156, -166],
    },
  },
});
