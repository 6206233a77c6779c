import { hip, knee, shoulder, shoulderToShoulder, upperArm } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const reverseWarrior = defineOneSidedPose((lead, other) => ({
  id: 'reverse-warrior',
  name: 'Reverse Warrior',
  sanskritName: 'Viparita Virabhadrasana',
  view: 'front',
  halves: 'either',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 20,
  wayIn: `Step wide, ${lead} foot out, and bend that knee. Sweep your ${lead} arm up and over.`,
  rules: {
    knee: rule(knee(lead), 116, 30, {
      under: cues.bringFrontKneeOverAnkle(lead),
      over: cues.bendFrontKneeMore(lead),
    }),
    kneeRight: rule(knee(other), 173, 28, { under: cues.straightenBackLeg(other) }),
    // The side bend lifts the front shoulder, and closes the back hip.
    shoulderToShoulder: rule(shoulderToShoulder(lead), 150, 30, {
      under: cues.leanTowardsBackLeg(lead),
    }),
    hip: rule(hip(other), 102, 30, {
      under: cues.easeChestUpLittle(other),
      over: cues.leanTowardsBackLeg(other),
    }),
    shoulder: rule(shoulder(lead), 170, 30, { under: cues.reachFrontArmOverhead(lead) }),
    upperArm: rule(upperArm(other), 163, 30, { under: cues.restBackHandOnLeg(other) }),
  },
  figure: {
    trunk: 24,
    bend: 48,
    head: 52,
    leftArm: [6, 46],
    rightArm: [158, 154],
    leftLeg: [-108, 180],
    rightLeg: [131, 131],
  },
}));
