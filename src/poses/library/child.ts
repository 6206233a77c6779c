import { knee, thigh, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, whenSeen } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { spine } from '../cues/spine';

export const child = definePose({
  id: 'child',
  name: "Child's Pose",
  sanskritName: 'Balasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 45,
  kind: 'resting',
  stance: onAllFours,
  wayIn: ['Sit back on your heels, and rest your forehead down'],
  rules: {
    knees: whenSeen(depth(knee('both'), 28, 30, spine.hipsToHeels)),
    fold: [
      depth(thigh('both'), 118, 28, spine.hipsToHeels),
      depth(trunk, 100, 26, { under: spine.foldOverKnees, over: spine.hipsToHeels }),
    ],
  },
  outWhen: [spine.foldOverKnees],
  figure: {
    trunk: 106,
    bend: 76,
    head: 84,
    leftArm: [114, 90],
    rightArm: [114, 90],
    leftLeg: [126, -90],
    rightLeg: [126, -90],
  },
  gentle: {
    line: 'Let your hips stay high, and rest your head',
    rules: {
      knees: whenSeen(depth(knee('both'), 68, 30, spine.hipsToHeels)),
      fold: [
        depth(thigh('both'), 156, 28, spine.hipsToHeels),
        depth(trunk, 118, 23, { under: spine.foldOverKnees, over: spine.hipsToHeels }),
      ],
    },
    figure: {
      trunk: 122,
      bend: 30,
      head: 100,
      leftArm: [120, 90],
      rightArm: [120, 90],
      leftLeg: [160, -90],
      rightLeg: [160, -90],
    },
  },
});
