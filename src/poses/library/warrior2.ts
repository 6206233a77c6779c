import { arm, elbow, knee, shinToFloor, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const warrior2 = defineOneSidedPose((lead, other) => ({
  id: 'warrior-2',
  name: 'Warrior II',
  spokenName: 'Warrior Two',
  sanskritName: 'Virabhadrasana II',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: `Step wide and turn your ${lead} foot out. Bend that knee and reach your arms wide.`,
  rules: {
    knee: rule(knee(lead), 114, 30, {
      under: cues.easeKneeBackOverAnkle(lead),
      over: cues.bendKneeMore(lead),
    }),
    shinToFloor: rule(shinToFloor(lead), 84, 23, {
      under: cues.bendKneeMore(lead),
      over: cues.easeKneeBackOverAnkle(lead),
    }),
    kneeRight: rule(knee(other), 175, 18, { under: cues.straightenLeg(other) }),
    // Shoulders are wider than hips, so each flank of an upright trunk leans out a little.
    trunk: rule(trunk(lead), 7, 14, { over: cues.bringChestUpright(lead) }),
    trunkRight: rule(trunk(other), 7, 14, { over: cues.bringChestUpright(other) }),
    arm: rule(arm(lead), 88, 19, {
      under: cues.lowerArmLittle(lead),
      over: cues.liftArmToShoulderHeight(lead),
    }),
    armRight: rule(arm(other), 89, 20, {
      under: cues.lowerArmLittle(other),
      over: cues.liftArmToShoulderHeight(other),
    }),
    elbow: rule(elbow(lead), 174, 30, { under: cues.reachArmOut(lead) }),
    elbowRight: rule(elbow(other), 174, 30, { under: cues.reachArmOut(other) }),
  },
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-90, -89],
    rightArm: [90, 89],
    leftLeg: [-110, 180],
    rightLeg: [132, 132],
  },
}));
