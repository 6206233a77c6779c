import { arm, behind, elbow, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { onAllFours } from '../authoring/stances';
import { arms } from '../cues/arms';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';
import { hipsInLine, kneesDown, kneesUp } from './shared/planks';

export const plank = definePose({
  id: 'plank',
  name: 'Plank',
  sanskritName: 'Phalakasana',
  view: 'side',
  onFloor: true,
  difficulty: 2,
  idealDurationSec: 30,
  stance: onAllFours,
  wayIn: ['Step your feet back into one long line'],
  rules: {
    hips: hipsInLine,
    hands: shape(arm('both'), 180, 24, arms.shouldersOverHands),
    elbows: shape(elbow('both'), 171, 30, arms.straighten),
    slope: shape(trunk, 68, 30, { under: spine.hipsHigher, over: spine.hipsLower }),
    legs: [
      kneesUp,
      depth(behind(leg('both')), 116, 22, {
        under: spine.liftHips,
        over: spine.lowerHips,
      }),
    ],
  },
  outWhen: [
    [arms.shouldersOverHands, arms.straighten],
    [arms.shouldersOverHands, spine.hipsOffMat],
    legs.stepBackIntoLine,
  ],
  figure: {
    trunk: 72,
    head: 70,
    leftArm: [180, 180],
    rightArm: [170, 170],
    leftLeg: [-118, -118],
    rightLeg: [-118, -118],
  },
  gentle: {
    line: 'Rest your knees down, and keep your hips in line',
    rules: {
      legs: kneesDown(126),
    },
    figure: { trunk: 55, head: 58, leftLeg: [-129, -90], rightLeg: [-129, -90] },
  },
});
