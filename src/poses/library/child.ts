import { hip, kneeToHip, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const child = definePose({
  id: 'child',
  name: "Child's Pose",
  sanskritName: 'Balasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 45,
  wayIn: 'Kneel and sit back on your heels. Fold forward and rest your forehead down.',
  rules: {
    kneeToHip: rule(kneeToHip('left'), 59, 30, {
      under: cues.sinkHipsTowardsHeels('left'),
      over: cues.kneelAndSitOnHeels('left'),
    }),
    trunk: rule(trunk('left'), 101, 25, {
      under: cues.foldDownOverKnees('left'),
      over: cues.sinkHipsTowardsHeels('left'),
    }),
    hip: rule(hip('left'), 24, 27, { over: cues.foldDownOverKnees('left') }),
  },
  figure: {
    trunk: 106,
    bend: 76,
    head: 84,
    leftArm: [114, 90],
    rightArm: [114, 90],
    leftLeg: [126, -90],
    rightLeg: [126, -90],
  },
});
