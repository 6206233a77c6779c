import { arm, knee, trunk } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

export const warrior2 = defineOneSidedPose({
  id: 'warrior-2',
  name: 'Warrior II',
  spokenName: 'Warrior Two',
  sanskritName: 'Virabhadrasana II',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Step your feet wide. Bend your left knee and reach your arms out level.',
  rules: [
    rule(arm('left'), 90, 18, {
      under: 'Lower your left arm',
      over: 'Lift your left arm',
    }),
    rule(arm('right'), 90, 18, {
      under: 'Lower your right arm',
      over: 'Lift your right arm',
    }),
    rule(trunk('left'), 5, 15, { over: 'Bring your chest upright' }),
    rule(knee('left'), 115, 30, {
      under: 'Bend your left knee less',
      over: 'Bend your left knee more',
    }),
    rule(knee('right'), 175, 18, { under: 'Straighten your right leg' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-90, -90],
    rightArm: [90, 90],
    leftLeg: [-110, 180],
    rightLeg: [132, 132],
  },
});
