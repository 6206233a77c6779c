import { arm, knee, leg, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const mountain = definePose({
  id: 'mountain',
  name: 'Mountain',
  sanskritName: 'Tadasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Stand tall with your feet under your hips and your arms by your sides.',
  rules: [
    rule(trunk('left'), 5, 12, { over: 'Stand tall' }),
    rule(knee('left'), 175, 15, { under: 'Straighten your left leg' }),
    rule(knee('right'), 175, 15, { under: 'Straighten your right leg' }),
    rule(leg('left'), 178, 10, { under: 'Bring your feet closer' }),
    rule(arm('left'), 170, 25, { under: 'Lower your left arm' }),
    rule(arm('right'), 170, 25, { under: 'Lower your right arm' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-168, -170],
    rightArm: [168, 170],
    leftLeg: [180, 180],
    rightLeg: [180, 180],
  },
});
