import { hip, knee, shoulder, shoulderToShoulder, upperArm } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const reverseWarrior = defineOneSidedPose({
  id: 'reverse-warrior',
  name: 'Reverse Warrior',
  sanskritName: 'Viparita Virabhadrasana',
  view: 'front',
  halves: 'either',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 20,
  wayIn: 'Step wide, left foot out, and bend that knee. Sweep your left arm up and over.',
  rules: [
    rule(knee('left'), 116, 30, {
      under: 'Bring your front knee over the ankle',
      over: 'Bend your front knee more',
    }),
    rule(knee('right'), 173, 28, { under: 'Straighten your back leg' }),
    // The side bend lifts the front shoulder, and closes the back hip.
    rule(shoulderToShoulder('left'), 150, 30, { under: 'Lean towards your back leg' }),
    rule(hip('right'), 102, 30, {
      under: 'Ease your chest up a little',
      over: 'Lean towards your back leg',
    }),
    rule(shoulder('left'), 170, 30, { under: 'Reach your front arm overhead' }),
    rule(upperArm('right'), 163, 30, { under: 'Rest your back hand on your leg' }),
  ],
  figure: {
    trunk: 24,
    bend: 48,
    head: 52,
    leftArm: [6, 46],
    rightArm: [158, 154],
    leftLeg: [-108, 180],
    rightLeg: [131, 131],
  },
});
