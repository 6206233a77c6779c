import { ankleToHip, arm, knee, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const mountain = definePose({
  id: 'mountain',
  name: 'Mountain',
  sanskritName: 'Tadasana',
  view: 'front',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Stand tall, feet under your hips, arms by your sides.',
  rules: {
    trunk: rule(trunk('left'), 6, 14, { over: cues.standTall('left') }),
    knee: rule(knee('left'), 176, 18, { under: cues.straightenLegs('left') }),
    ankleToHip: rule(ankleToHip('left'), 3, 11, { over: cues.bringFeetUnderYou('left') }),
    arm: rule(arm('left'), 166, 26, { under: cues.restArmsBySides('left') }),
  },
  rulesIfSeen: {
    trunkRight: rule(trunk('right'), 6, 14, { over: cues.standTall('right') }),
    kneeRight: rule(knee('right'), 176, 18, { under: cues.straightenLegs('right') }),
    ankleToHipRight: rule(ankleToHip('right'), 3, 11, {
      over: cues.bringFeetUnderYou('right'),
    }),
    armRight: rule(arm('right'), 166, 26, { under: cues.restArmsBySides('right') }),
  },
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-168, -163],
    rightArm: [168, 163],
    leftLeg: [179, 179],
    rightLeg: [-179, -179],
  },
});
