import {
  anyWay,
  elbow,
  feetApart,
  forearm,
  hipLine,
  kneesApart,
  trunk,
  upperArm,
} from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { anyOf, depth, safety, shape } from '../authoring/rules';
import { inPlank } from '../authoring/stances';
import { arms } from '../cues/arms';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { armStraightUp, topHandOnHip } from './shared/hands';
import { kneesUp } from './shared/planks';

export const sidePlank = defineOneSidedPose((lead, other) => ({
  id: 'side-plank',
  name: 'Side Plank',
  sanskritName: 'Vasisthasana',
  view: 'front',
  onFloor: true,
  difficulty: 3,
  idealDurationSec: 20,
  halves: 'named',
  stance: inPlank,
  wayIn: [`Roll onto your ${lead} hand, and reach your ${other} arm up`],
  otherSide: `Now roll onto your ${lead} hand`,
  wayOut: 'Lower your hips slowly',
  rules: {
    hips: safety(hipLine(other), 178, 28, {
      under: spine.lowerHips,
      over: spine.liftHips,
    }),
    // On the hand or on the forearm, but not half way.
    elbow: anyOf(
      safety(elbow(lead), 172, 26, arms.straightenOne(lead)),
      safety(anyWay(forearm(lead)), 90, 20, arms.straightenOne(lead)),
    ),
    hand: shape(anyWay(upperArm(lead)), 176, 26, arms.handUnderShoulder(lead)),
    slope: shape(trunk, 70, 26, { under: spine.hipsHigher, over: spine.hipsLower }),
    legs: [kneesUp, depth(feetApart, 3, 26, legs.together)],
    topArm: armStraightUp(other),
  },
  outWhen: [[spine.liftHips, spine.hipsHigher]],
  figure: {
    trunk: -66,
    head: -66,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [118, 118],
    rightLeg: [125, 125],
  },
  gentle: {
    line: `Rest your ${lead} knee down, ${other} hand on your hip`,
    rules: {
      legs: depth(kneesApart, 30, 30, legs.together),
      topArm: topHandOnHip(other),
    },
    figure: {
      trunk: -60,
      head: -60,
      rightArm: [80, 162],
      leftLeg: [148, 90],
      rightLeg: [126, 126],
    },
  },
}));
