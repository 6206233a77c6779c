import { knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { feetSideBySide } from './shared/bothFeet';

export const halfLift = definePose({
  id: 'half-lift',
  name: 'Half Lift',
  sanskritName: 'Ardha Uttanasana',
  view: 'side',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 15,
  stance: standing,
  wayIn: ['Hands on your shins, lift to a long, flat back'],
  caution: cautions.softKnees,
  rules: {
    back: depth(trunk, 102, 28, { under: spine.fold, over: spine.liftChest }),
    knees: depth(knee('both'), 168, 30, legs.lengthen),
    hips: shape(leg('both'), 174, 24, spine.hipsOverFeet),
    feet: feetSideBySide,
  },
  outWhen: [spine.handsDownLegs],
  figure: {
    trunk: 98,
    bend: -8,
    head: 84,
    leftArm: [-131, -131],
    rightArm: [-135, -135],
    leftLeg: [172, 178],
    rightLeg: [172, 178],
  },
  gentle: {
    line: 'Bend your knees and rest your hands on your thighs',
    rules: {
      back: depth(trunk, 72, 20, { under: spine.handsDownLegs, over: spine.liftChest }),
      knees: depth(knee('both'), 138, 30, legs.lengthen),
    },
    figure: {
      trunk: 68,
      head: 66,
      leftArm: [-142, -142],
      rightArm: [-142, -142],
      leftLeg: [155, -168],
      rightLeg: [155, -168],
    },
  },
});
