import { handOffTrunk, kneeToAnkle, kneeToHip, stance, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const chair = definePose({
  id: 'chair',
  name: 'Chair',
  sanskritName: 'Utkatasana',
  view: 'side',
  halves: 'nearer',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Bend your knees and sit your hips back. Reach your arms up.',
  rules: {
    kneeToHip: rule(kneeToHip('left'), 57, 30, {
      under: cues.bendKneesAndSitBack('left'),
      over: cues.liftHipsLittle('left'),
    }),
    kneeToAnkle: rule(kneeToAnkle('left'), 158, 26, {
      under: cues.shiftWeightIntoHeels('left'),
    }),
    trunk: rule(trunk('left'), 28, 28, { over: cues.liftChest('left') }),
    // Hands straight ahead or at the heart count too.
    handOffTrunk: rule(handOffTrunk('left'), 15, 30, {
      over: cues.reachArmsHigher('left'),
    }),
  },
  rulesIfSeen: {
    stance: rule(stance('left'), 5, 30, { over: cues.bringFeetSideBySide('left') }),
  },
  figure: {
    trunk: 30,
    bend: -16,
    head: 4,
    leftArm: [50, 44],
    rightArm: [61, 55],
    leftLeg: [118, -154],
    rightLeg: [115, -160],
  },
});
