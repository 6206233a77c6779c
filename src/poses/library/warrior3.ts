import { ankleToHip, forearm, knee, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const warrior3 = defineOneSidedPose((lead, other) => ({
  id: 'warrior-3',
  name: 'Warrior III',
  spokenName: 'Warrior Three',
  sanskritName: 'Virabhadrasana III',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: `Stand on your ${lead} leg and reach forward. Lift your ${other} leg behind you.`,
  rules: {
    knee: rule(knee(lead), 173, 30, { under: cues.lengthenStandingLeg(lead) }),
    ankleToHip: rule(ankleToHip(lead), 4, 18, { over: cues.bringHipsOverFoot(lead) }),
    ankleToHipRight: rule(ankleToHip(other), 93, 25, {
      under: cues.liftBackLegHigher(other),
      over: cues.lowerBackLegLittle(other),
    }),
    kneeRight: rule(knee(other), 173, 26, { under: cues.straightenBackLeg(other) }),
    trunk: rule(trunk(lead), 80, 26, {
      under: cues.tipChestForward(lead),
      over: cues.liftChestLittle(lead),
    }),
    // Hands at the heart or swept back count too.
    forearm: rule(forearm(lead), 86, 30, {
      under: cues.reachArmsForward(lead),
      over: cues.reachArmsForward(lead),
    }),
  },
  rulesIfSeen: {
    forearmRight: rule(forearm(other), 86, 30, {
      under: cues.reachArmsForward(other),
      over: cues.reachArmsForward(other),
    }),
  },
  figure: {
    trunk: 86,
    bend: -8,
    head: 48,
    leftArm: [95, 90],
    rightArm: [104, 99],
    leftLeg: [180, 180],
    rightLeg: [-88, -88],
  },
}));
