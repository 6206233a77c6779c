import {
  anyWay,
  arm,
  armsWithShoulders,
  chestTurn,
  elbow,
  handToHip,
  knee,
  trunk,
} from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { anyOf, depth, shape } from '../authoring/rules';
import { standingWide } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { deepLunge, kneeOverAnkle, shallowLunge } from './shared/lunge';

export const warrior2 = defineOneSidedPose((lead, other) => ({
  id: 'warrior-2',
  name: 'Warrior II',
  spokenName: 'Warrior Two',
  sanskritName: 'Virabhadrasana II',
  view: 'front',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  halves: 'named',
  stance: standingWide,
  wayIn: [`Turn your ${lead} foot out and bend that knee`, 'Reach your arms wide'],
  otherSide: `Now turn your ${lead} foot out and bend that knee`,
  caution: cautions.kneeWithToes,
  rules: {
    frontKnee: kneeOverAnkle(lead),
    backLeg: shape(knee(other), 176, 22, legs.straightenBack(other)),
    trunk: shape(trunk, 0, 21, spine.upright),
    lunge: deepLunge(lead),
    arms: anyOf(
      [
        depth(anyWay(arm('both')), 91, 28, {
          under: arms.lowerToLevel,
          over: arms.liftToLevel,
        }),
        depth(elbow('both'), 174, 30, arms.reachOut),
      ],
      // Seen from a little to one side, level arms slope, but so do the shoulders.
      [
        depth(armsWithShoulders, 178, 16, arms.reachOut),
        depth(chestTurn, 34, 14, spine.chestOpen),
      ],
    ),
  },
  outWhen: [[legs.bendKneeALittle(lead, lead), arms.levelOrOnHips]],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-90, -89],
    rightArm: [90, 89],
    leftLeg: [-110, 180],
    rightLeg: [132, 132],
  },
  gentle: {
    line: 'Bend only a little, and rest your hands on your hips',
    rules: {
      lunge: shallowLunge(lead),
      // Bent elbows tell resting hands from arms that have sunk.
      arms: [
        depth(handToHip('both'), 8, 26, arms.levelOrOnHips),
        depth(elbow('both'), 105, 30, arms.levelOrOnHips),
      ],
    },
    figure: {
      leftArm: [-146, 134],
      rightArm: [146, -134],
      leftLeg: [-138, 180],
      rightLeg: [151, 151],
    },
  },
}));
