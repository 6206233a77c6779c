import { anyWay, arm, feetApart, neck, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, shape, tip } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { onBothFeet } from './shared/bothFeet';
import { handsAtHeart } from './shared/hands';

export const mountain = definePose({
  id: 'mountain',
  name: 'Mountain',
  sanskritName: 'Tadasana',
  view: 'front',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  stance: standing,
  wayIn: ['Grow tall, with your arms by your sides'],
  caution: cautions.softKnees,
  rules: {
    trunk: shape(anyWay(trunk), 0, 15, spine.standTall),
    legs: onBothFeet,
    arms: anyOf(shape(anyWay(arm('both')), 170, 28, arms.bySides), handsAtHeart),
    feet: tip(feetApart, 11, 28, legs.feetUnderHips),
    head: tip(anyWay(neck), 180, 15, spine.headLevel),
  },
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-168, -163],
    rightArm: [168, 163],
    leftLeg: [179, 179],
    rightLeg: [-179, -179],
  },
});
