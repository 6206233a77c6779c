import { ankleToHip, elbow, knee, kneeToHip, trunk, upperArm } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const upwardSalute = definePose({
  id: 'upward-salute',
  name: 'Upward Salute',
  sanskritName: 'Urdhva Hastasana',
  view: 'front',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 20,
  wayIn: 'Stand tall and sweep both arms up beside your ears.',
  rules: {
    trunk: rule(trunk('left'), 6, 18, { over: cues.standTall('left') }),
    knee: rule(knee('left'), 176, 18, { under: cues.straightenLegs('left') }),
    ankleToHip: rule(ankleToHip('left'), 3, 15, { over: cues.bringFeetUnderYou('left') }),
    upperArm: rule(upperArm('left'), 9, 27, { over: cues.reachArmsOverhead('left') }),
  },
  rulesIfSeen: {
    trunkRight: rule(trunk('right'), 6, 18, { over: cues.standTall('right') }),
    kneeRight: rule(knee('right'), 176, 18, { under: cues.straightenLegs('right') }),
    ankleToHipRight: rule(ankleToHip('right'), 3, 15, {
      over: cues.bringFeetUnderYou('right'),
    }),
    kneeToHip: rule(kneeToHip('right'), 3, 18, { over: cues.straightenLegs('right') }),
    upperArmRight: rule(upperArm('right'), 9, 27, {
      over: cues.reachArmsOverhead('right'),
    }),
    // In a small room, raised hands are often above the picture.
    elbow: rule(elbow('left'), 167, 30, { under: cues.straightenArms('left') }),
    elbowRight: rule(elbow('right'), 167, 30, { under: cues.straightenArms('right') }),
  },
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-20, -9],
    rightArm: [20, 9],
    leftLeg: [179, 179],
    rightLeg: [-179, -179],
  },
});
