import { knee, reach, shinToFloor, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const extendedSideAngle = defineOneSidedPose((lead, other) => ({
  id: 'extended-side-angle',
  name: 'Extended Side Angle',
  sanskritName: 'Utthita Parsvakonasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: `Step wide, ${lead} foot out, and bend that knee. Lean over it, ${other} arm overhead.`,
  rules: {
    knee: rule(knee(lead), 108, 30, {
      under: cues.easeKneeBackOverAnkle(lead),
      over: cues.bendKneeMore(lead),
    }),
    shinToFloor: rule(shinToFloor(lead), 84, 23, {
      under: cues.bendKneeMore(lead),
      over: cues.easeKneeBackOverAnkle(lead),
    }),
    kneeRight: rule(knee(other), 176, 20, { under: cues.straightenLeg(other) }),
    trunk: rule(trunk(lead), 63, 30, {
      under: cues.leanOutOverLeg(lead),
      over: cues.liftChestLittle(lead),
    }),
    // An arm straight up counts too.
    reach: rule(reach(other), 14, 30, { over: cues.reachArmOverhead(other) }),
  },
  figure: {
    trunk: -62,
    bend: -20,
    head: -72,
    leftArm: [180, 180],
    rightArm: [-48, -54],
    leftLeg: [-98, 180],
    rightLeg: [135, 135],
  },
}));
