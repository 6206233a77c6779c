import { ankleToAnkle, feetApart, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { standingWide } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { armStraightUp, topHandOnHip } from './shared/hands';

export const triangle = defineOneSidedPose((lead, other) => ({
  id: 'triangle',
  name: 'Triangle',
  sanskritName: 'Utthita Trikonasana',
  view: 'front',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  halves: 'named',
  stance: standingWide,
  wayIn: [`Turn your ${lead} foot out and reach down that leg`, `Lift your ${other} arm`],
  otherSide: `Now turn your ${lead} foot out and reach down that leg`,
  caution: cautions.softKnees,
  wayOut: 'Press into your feet to come up',
  rules: {
    knees: shape(knee('both'), 174, 26, legs.straighten),
    feetDown: shape(ankleToAnkle, 90, 18, legs.feetDown),
    feet: depth(feetApart, 77, 30, { under: legs.stepWider, over: legs.stepCloser }),
    lean: depth(trunk, 76, 28, { under: spine.leanOver(lead), over: spine.liftChest }),
    topArm: armStraightUp(other),
  },
  outWhen: [spine.leanOver(lead)],
  figure: {
    trunk: -72,
    bend: -36,
    head: -80,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [-141, -141],
    rightLeg: [156, 156],
  },
  gentle: {
    line: `Lean only a little, ${other} hand on your hip`,
    rules: {
      feet: depth(feetApart, 52, 18, { under: legs.stepWider, over: legs.stepCloser }),
      lean: depth(trunk, 42, 20, { under: spine.leanOver(lead), over: spine.liftChest }),
      topArm: topHandOnHip(other),
    },
    figure: {
      trunk: -38,
      bend: -20,
      head: -44,
      leftArm: [170, 170],
      rightArm: [102, -178],
      leftLeg: [-150, -150],
      rightLeg: [157, 157],
    },
  },
}));
