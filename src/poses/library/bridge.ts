import { behind, knee, leg, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { depth, shape } from '../authoring/rules';
import { onBack } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const bridge = definePose({
  id: 'bridge',
  name: 'Bridge',
  sanskritName: 'Setu Bandha Sarvangasana',
  view: 'side',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  stance: onBack,
  wayIn: ['Bend your knees, with your feet flat', 'Press down and lift your hips'],
  caution: cautions.headStill,
  inBrief: "Breathe, and don't turn your head",
  wayOut: 'Roll down slowly',
  rules: {
    feet: shape(knee('both'), 75, 30, { under: legs.walkFeetOut, over: legs.walkFeetIn }),
    feetDown: shape(leg('both'), 118, 30, {
      under: legs.feetDown,
      over: spine.hipsLower,
    }),
    lift: depth(behind(trunk), 124, 18, {
      under: spine.hipsOffMat,
      over: spine.hipsLower,
    }),
  },
  outWhen: [spine.hipsOffMat],
  figure: {
    trunk: -126,
    bend: -30,
    head: -72,
    leftArm: [96, 90],
    rightArm: [96, 90],
    leftLeg: [75, 178],
    rightLeg: [77, 168],
  },
  gentle: {
    line: 'A very small lift is enough',
    isAlwaysOpen: true,
    rules: {
      lift: depth(behind(trunk), 103, 7, {
        under: spine.hipsOffMat,
        over: spine.hipsLower,
      }),
    },
    figure: {
      trunk: -104,
      bend: -10,
      leftArm: [91, 90],
      rightArm: [91, 90],
      leftLeg: [48, 162],
      rightLeg: [50, 156],
    },
  },
});
