import {
  ankleToHip,
  handToFoot,
  knee,
  kneeToAnkle,
  reach,
  trunk,
} from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const dancer = defineOneSidedPose({
  id: 'dancer',
  name: 'Dancer',
  sanskritName: 'Natarajasana',
  view: 'side',
  halves: 'either',
  onFloor: false,
  difficulty: 3,
  idealDurationSec: 20,
  wayIn: 'Stand on your left leg. Hold your right foot behind you and reach forward.',
  rules: [
    rule(knee('left'), 173, 25, { under: 'Lengthen your standing leg' }),
    rule(ankleToHip('left'), 3, 17, { over: 'Bring your hips over your foot' }),
    // How high the leg goes is left free: asking for more would deepen the backbend.
    rule(kneeToAnkle('right'), 21, 30, { over: 'Bend your back knee' }),
    rule(handToFoot('right'), 7, 28, { over: 'Hold your back foot' }),
    rule(trunk('left'), 48, 30, {
      under: 'Tip your chest forward',
      over: 'Come up a little',
    }),
    rule(reach('left'), 17, 30, { over: 'Lift your front arm' }),
  ],
  figure: {
    trunk: 46,
    bend: -50,
    head: 12,
    leftArm: [76, 68],
    rightArm: [-71, -71],
    leftLeg: [180, 180],
    rightLeg: [-70, 28],
  },
});
