import {
  anyWay,
  arm,
  behind,
  chestTurn,
  handToHip,
  knee,
  shin,
  trunk,
} from '../authoring/angles';
import { defineOneSidedPose } from '../authoring/definePose';
import { anyOf, depth, safety, shape } from '../authoring/rules';
import { standing } from '../authoring/stances';
import { arms } from '../cues/arms';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { handsAtHeart } from './shared/hands';
import { deepLunge, kneeOverAnkle, shallowLunge } from './shared/lunge';

export const warrior1 = defineOneSidedPose((lead, other) => ({
  id: 'warrior-1',
  name: 'Warrior I',
  spokenName: 'Warrior One',
  sanskritName: 'Virabhadrasana I',
  view: 'side',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  halves: 'either',
  stance: standing,
  wayIn: [`Step your ${lead} foot forward and bend that knee`, 'Reach both arms up'],
  otherSide: `Now step your ${lead} foot forward and bend that knee`,
  caution: cautions.kneeWithToes,
  rules: {
    frontKnee: kneeOverAnkle(lead, 'front'),
    trunk: safety(behind(trunk), 2, 24, spine.upright),
    backLeg: [shape(knee(other), 172, 30, legs.straightenBack(other, 'back'))],
    chest: shape(chestTurn, 2, 24, spine.chestForward),
    lunge: deepLunge(lead, 'front', legs.stepLonger),
    stride: depth(behind(shin(other)), 128, 29, {
      under: legs.liftBackKnee(other),
      over: legs.stepLonger,
    }),
    arms: depth(anyWay(arm('both')), 10, 30, arms.overhead),
  },
  outWhen: [legs.bendKneeALittle(lead, 'front')],
  figure: {
    trunk: 0,
    bend: -22,
    head: -28,
    leftArm: [18, 9],
    rightArm: [28, 20],
    leftLeg: [110, 180],
    rightLeg: [-133, -131],
  },
  gentle: {
    line: 'Take a shorter step, with your hands on your hips',
    rules: {
      lunge: shallowLunge(lead, 'front'),
      stride: depth(behind(shin(other)), 152, 15, {
        under: legs.liftBackKnee(other),
        over: legs.stepLonger,
      }),
      arms: anyOf(
        depth(handToHip('both'), 8, 26, arms.handsOnHips),
        depth(anyWay(arm('both')), 40, 22, arms.handsOnHips),
        handsAtHeart,
      ),
    },
    figure: {
      bend: -8,
      head: 0,
      leftArm: [-132, 132],
      rightArm: [-140, 140],
      leftLeg: [140, 180],
      rightLeg: [-152, -152],
    },
  },
}));
