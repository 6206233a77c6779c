import { ankleToHip, knee, stance, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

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
  rules: {
    trunk: rule(trunk('left'), 150, 30, { under: cues.foldForwardFromHips('left') }),
    // Soft knees are good form.
    knee: rule(knee('left'), 166, 30, { under: cues.lengthenLegsLittle('left') }),
    ankleToHip: rule(ankleToHip('left'), 4, 14, {
      over: cues.bringHipsOverHeels('left'),
    }),
  },
  rulesIfSeen: {
    stance: rule(stance('left'), 4, 30, { over: cues.bringFeetSideBySide('left') }),
  },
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
