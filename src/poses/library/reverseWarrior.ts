import { anyWay, behind, knee, shoulder, trunk, upperArm } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { standingWide } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { deepLunge, kneeOverAnkle, shallowLunge } from './shared/lunge';

export const reverseWarrior = defineOneSidedPose((lead, other) => ({
  id: 'reverse-warrior',
  name: 'Reverse Warrior',
  sanskritName: 'Viparita Virabhadrasana',
  view: 'front',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 20,
  halves: 'pictured',
  stance: standingWide,
  wayIn: [
    `Turn your ${lead} foot out and bend that knee`,
    `Sweep your ${lead} arm up and over`,
  ],
  otherSide: `Now bend your ${lead} knee, and sweep that arm up`,
  caution: cautions.kneeWithToes,
  rules: {
    frontKnee: kneeOverAnkle(lead),
    backLeg: shape(knee(other), 175, 26, legs.straightenBack(other)),
    backArm: shape(anyWay(upperArm(other)), 162, 30, arms.handOnLeg(other)),
    lunge: deepLunge(lead),
    sideBend: depth(behind(trunk), 33, 25, {
      under: spine.leanTowardsBackLeg(other),
      over: spine.liftChest,
    }),
    frontArm: depth(shoulder(lead), 170, 30, arms.reachOverhead(lead)),
  },
  outWhen: [[legs.bendKneeALittle(lead, lead), arms.reachOverhead(lead)]],
  figure: {
    trunk: 24,
    bend: 48,
    head: 52,
    leftArm: [6, 46],
    rightArm: [158, 154],
    leftLeg: [-108, 180],
    rightLeg: [131, 131],
  },
  gentle: {
    line: 'Bend only a little, and reach straight up',
    rules: {
      lunge: shallowLunge(lead),
      sideBend: depth(behind(trunk), 10, 14, {
        under: spine.leanTowardsBackLeg(other),
        over: spine.liftChest,
      }),
      frontArm: depth(anyWay(upperArm(lead)), 20, 30, arms.reachOverhead(lead)),
    },
    figure: {
      trunk: 8,
      bend: 16,
      head: 14,
      leftArm: [-10, 4],
      rightArm: [170, 168],
      leftLeg: [-138, 180],
      rightLeg: [151, 151],
    },
  },
}));
