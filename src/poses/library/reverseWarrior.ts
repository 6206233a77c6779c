import { knee, shinToFloor, shoulder, shoulderToShoulder, upperArm } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const reverseWarrior = defineOneSidedPose({
  id: 'reverse-warrior',
  name: 'Reverse Warrior',
  sanskritName: 'Viparita Virabhadrasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 20,
  wayIn: 'Step wide and bend your left knee. Left arm up, right hand down your leg.',
  rules: [
    rule(knee('left'), 116, 30, {
      under: 'Bend your left knee less',
      over: 'Bend your left knee more',
    }),
    rule(shinToFloor('left'), 84, 23, {
      under: 'Bend your left knee more',
      over: 'Left knee over your ankle',
    }),
    rule(knee('right'), 173, 27, { under: 'Straighten your right leg' }),
    // The side bend lifts the front shoulder over the back one.
    rule(shoulderToShoulder('left'), 150, 30, { under: 'Lean towards your right leg' }),
    rule(shoulder('left'), 170, 30, { under: 'Sweep your left arm up' }),
    rule(upperArm('right'), 163, 30, { under: 'Right hand down to your leg' }),
  ],
  figure: {
    trunk: 34,
    head: 48,
    leftArm: [24, 58],
    rightArm: [160, 152],
    leftLeg: [-110, 180],
    rightLeg: [134, 134],
  },
});
