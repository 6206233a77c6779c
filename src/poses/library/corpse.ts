import { behind, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { shape } from '../authoring/rules';
import { onBack } from '../authoring/stances';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const corpse = definePose({
  id: 'corpse',
  name: 'Corpse',
  spokenName: 'Final rest',
  sanskritName: 'Savasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 120,
  kind: 'resting',
  stance: onBack,
  wayIn: ['Let your arms and legs fall open', 'Close your eyes'],
  wayOut: 'Roll to one side, and sit up slowly',
  // The knees may be bent, or over a bolster.
  rules: {
    back: shape(behind(trunk), 89, 14, spine.lieBack),
    legs: shape(leg('both'), 92, 18, legs.stretchOut),
  },
  outWhen: [spine.lieBack],
  figure: {
    trunk: -88,
    head: -78,
    leftArm: [95, 90],
    rightArm: [95, 90],
    leftLeg: [88, 93],
    rightLeg: [86, 95],
  },
});
