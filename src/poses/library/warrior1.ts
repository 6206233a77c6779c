import {
  knee,
  kneeToAnkle,
  kneeToHip,
  shinToFloor,
  trunk,
  upperArm,
} from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const warrior1 = defineOneSidedPose((lead, other) => ({
  id: 'warrior-1',
  name: 'Warrior I',
  spokenName: 'Warrior One',
  sanskritName: 'Virabhadrasana I',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: `Step your ${lead} foot forward and bend that knee. Reach both arms up.`,
  rules: {
    kneeToHip: rule(kneeToHip(lead), 71, 30, {
      under: cues.bendFrontKneeMore(lead),
      over: cues.liftHipsLittle(lead),
    }),
    shinToFloor: rule(shinToFloor(lead), 86, 29, {
      under: cues.bendFrontKneeMore(lead),
      over: cues.bringFrontKneeOverAnkle(lead),
    }),
    knee: rule(knee(other), 171, 28, { under: cues.straightenBackLeg(other) }),
    kneeToAnkle: rule(kneeToAnkle(other), 126, 27, {
      under: cues.liftBackKnee(other),
      over: cues.takeLongerStep(other),
    }),
    trunk: rule(trunk(lead), 7, 20, { over: cues.bringChestUpright(lead) }),
    upperArm: rule(upperArm(lead), 15, 30, { over: cues.reachArmsOverhead(lead) }),
  },
  rulesIfSeen: {
    upperArmRight: rule(upperArm(other), 15, 30, { over: cues.reachArmsOverhead(other) }),
  },
  figure: {
    trunk: 0,
    bend: -22,
    head: -28,
    leftArm: [18, 9],
    rightArm: [28, 20],
    leftLeg: [110, 180],
    rightLeg: [-133, -131],
  },
}));
