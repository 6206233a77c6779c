import { arm, behind, shin, thigh, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, depth, safety } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { arms } from '../cues/arms';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { feetSideBySide } from './shared/bothFeet';
import { handsAtHeart } from './shared/hands';

export const chair = definePose({
  id: 'chair',
  name: 'Chair',
  sanskritName: 'Utkatasana',
  view: 'side',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  stance: standing,
  wayIn: ['Bend your knees and sit your hips back', 'Reach your arms up'],
  rules: {
    knees: safety(behind(shin('both')), 157, 28, {
      under: legs.weightIntoHeels,
      over: legs.sitLower,
    }),
    chest: safety(trunk, 26, 28, { under: spine.tipForward, over: spine.liftChest }),
    feet: feetSideBySide,
    seat: depth(thigh('both'), 120, 26, { under: spine.hipsHigher, over: legs.sitLower }),
    arms: anyOf(
      depth(arm('both'), 26, 30, { under: arms.besideEars, over: arms.liftWithChest }),
      // Open shoulders take the arms behind the ears.
      depth(behind(arm('both')), 5, 20, arms.besideEars),
    ),
  },
  outWhen: [legs.bendKneesALittle],
  figure: {
    trunk: 30,
    bend: -16,
    head: -8,
    leftArm: [34, 28],
    rightArm: [43, 37],
    leftLeg: [118, -154],
    rightLeg: [115, -160],
  },
  gentle: {
    line: 'Sit only a little way, hands on your thighs',
    rules: {
      seat: depth(thigh('both'), 148, 19, {
        under: spine.hipsHigher,
        over: legs.bendKneesALittle,
      }),
      arms: anyOf(
        depth(arm('both'), 175, 30, arms.upOrOnThighs),
        depth(arm('both'), 86, 30, arms.upOrOnThighs),
        handsAtHeart,
      ),
    },
    figure: {
      trunk: 32,
      bend: -8,
      head: 10,
      leftArm: [-170, -172],
      rightArm: [-176, -178],
      leftLeg: [146, -162],
      rightLeg: [143, -166],
    },
  },
});
