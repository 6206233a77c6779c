import { ankleToHip, knee, stance, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

export const standingForwardFold = definePose({
  id: 'standing-forward-fold',
  name: 'Standing Forward Fold',
  sanskritName: 'Uttanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Soften your knees and fold from your hips. Let your head hang.',
  rules: [
    rule(trunk('left'), 150, 30, { under: 'Fold forward from your hips' }),
    // Soft knees are good form.
    rule(knee('left'), 166, 30, { under: 'Lengthen your legs a little' }),
    rule(ankleToHip('left'), 4, 14, { over: 'Bring your hips over your heels' }),
  ],
  rulesIfSeen: [rule(stance('left'), 4, 30, { over: 'Bring your feet side by side' })],
  figure: {
    trunk: 141,
    bend: 76,
    head: -168,
    leftArm: [144, 155],
    rightArm: [144, 155],
    leftLeg: [180, 180],
    rightLeg: [180, 180],
  },
});
