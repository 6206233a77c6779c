import { ankleToHip, knee, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const standingForwardFold = definePose({
  id: 'standing-forward-fold',
  name: 'Standing Forward Fold',
  sanskritName: 'Uttanasana',
  view: 'side',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Soften your knees, fold from your hips and let your head hang.',
  rules: [
    rule(trunk('left'), 150, 30, { under: 'Fold forward from your hips' }),
    // Soft knees are good form.
    rule(knee('left'), 163, 30, { under: 'Lengthen your legs a little' }),
    rule(ankleToHip('left'), 4, 14, { over: 'Bring hips over your heels' }),
  ],
  figure: {
    trunk: 138,
    head: 172,
    leftArm: [-172, -128],
    rightArm: [176, -150],
    leftLeg: [176, -176],
    rightLeg: [170, -178],
  },
});
