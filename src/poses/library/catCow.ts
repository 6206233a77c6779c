import { arm, behind, shin, thigh, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { shape } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { arms } from '../cues/arms';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const catCow = definePose({
  id: 'cat-cow',
  name: 'Cat and Cow',
  sanskritName: 'Marjaryasana Bitilasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 45,
  kind: 'moving',
  stance: onAllFours,
  wayIn: ['Arch as you breathe in, and round as you breathe out'],
  inBrief: 'Arch, then round your back',
  // The spine and the head are free to move.
  rules: {
    hips: shape(thigh('both'), 180, 30, spine.hipsOverKnees),
    shins: shape(behind(shin('both')), 86, 22, legs.kneesDown),
    hands: shape(arm('both'), 174, 28, arms.shouldersOverHands),
    back: shape(trunk, 78, 26, { under: arms.handsUnderShoulders, over: arms.pressUp }),
  },
  outWhen: [spine.hipsOverKnees, arms.handsUnderShoulders],
  figure: {
    trunk: 76,
    bend: -44,
    head: 44,
    leftArm: [180, 180],
    rightArm: [171, 171],
    leftLeg: [180, -90],
    rightLeg: [172, -90],
  },
});
