import { ankleToHip, arm, knee, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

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
  rules: [
    rule(trunk('left'), 6, 14, { over: 'Stand tall' }),
    rule(knee('left'), 176, 18, { under: 'Straighten your legs' }),
    rule(ankleToHip('left'), 3, 11, { over: 'Bring your feet under you' }),
    rule(arm('left'), 166, 26, { under: 'Rest your arms by your sides' }),
  ],
  rulesIfSeen: [
    rule(trunk('right'), 6, 14, { over: 'Stand tall' }),
    rule(knee('right'), 176, 18, { under: 'Straighten your legs' }),
    rule(ankleToHip('right'), 3, 11, { over: 'Bring your feet under you' }),
    rule(arm('right'), 166, 26, { under: 'Rest your arms by your sides' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-168, -163],
    rightArm: [168, 163],
    leftLeg: [179, 179],
    rightLeg: [-179, -179],
  },
});
