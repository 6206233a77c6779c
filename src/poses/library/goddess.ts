import { anyWay, feetApart, knee, shinsToFloor, thigh, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, depth, safety, shape } from '../authoring/rules';
import { standingWide } from '../authoring/stances';
import { cautions } from '../cues/cautions';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const goddess = definePose({
  id: 'goddess',
  name: 'Goddess',
  sanskritName: 'Utkata Konasana',
  view: 'front',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  stance: standingWide,
  wayIn: ['Turn your toes out', 'Bend your knees and sink straight down'],
  caution: cautions.kneesWithToes,
  rules: {
    knees: safety(shinsToFloor, 91, 30, {
      under: legs.pressKneesOut,
      over: legs.feetUnderKnees,
    }),
    trunk: shape(anyWay(trunk), 0, 18, spine.upright),
    seat: depth(anyWay(thigh('both')), 106, 30, {
      under: spine.hipsHigher,
      over: {
        ...legs.bendKnees,
        detour: { angle: feetApart, underDeg: 50, cue: legs.stepWider },
      },
    }),
    feet: depth(feetApart, 84, 30, { under: legs.stepWider, over: legs.stepCloser }),
  },
  outWhen: [legs.bendKneesALittle],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-96, -2],
    rightArm: [96, 2],
    leftLeg: [-110, 180],
    rightLeg: [110, 180],
  },
  gentle: {
    line: 'Bend your knees only a little, and stay tall',
    rules: {
      // The second is for one knee that bends more than the other.
      seat: anyOf(
        depth(knee('both'), 140, 26, {
          under: spine.hipsHigher,
          over: legs.bendKneesALittle,
        }),
        depth(anyWay(thigh('both')), 122, 25, legs.bendKneesALittle),
      ),
      feet: depth(feetApart, 55, 20, { under: legs.stepWider, over: legs.stepCloser }),
    },
    figure: { leftLeg: [-143, 180], rightLeg: [143, 180] },
  },
});
