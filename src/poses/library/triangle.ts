import { ankleToAnkle, arm, knee, stance, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const triangle = defineOneSidedPose({
  id: 'triangle',
  name: 'Triangle',
  sanskritName: 'Utthita Trikonasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn: 'Step wide, left foot out, legs straight. Left hand to your shin, right arm up.',
  rules: [
    rule(knee('left'), 175, 22, { under: 'Straighten your left leg' }),
    rule(knee('right'), 175, 22, { under: 'Straighten your right leg' }),
    rule(stance('left'), 80, 30, {
      under: 'Step your feet wider',
      over: 'Step your feet in a little',
    }),
    rule(ankleToAnkle('left'), 90, 25, {
      under: 'Keep both feet on the floor',
      over: 'Keep both feet on the floor',
    }),
    rule(trunk('left'), 81, 30, {
      under: 'Lean out over your left leg',
      over: 'Lift your chest a little',
    }),
    rule(arm('right'), 5, 25, { over: 'Reach your right arm up' }),
  ],
  figure: {
    trunk: -72,
    bend: -36,
    head: -80,
    leftArm: [180, 180],
    rightArm: [0, 0],
    leftLeg: [-141, -141],
    rightLeg: [156, 156],
  },
});
