import { feetApart, knee, shin, thigh } from '../../authoring/angles';
import { depth, safety } from '../../authoring/rules';
import { legs, type LegWord } from '../../cues/legs';
import { spine } from '../../cues/spine';
import type { Side } from '../../definition';

/** In a shorter stance, more bend can only carry the knee past the ankle. */
const SHORT_STANCE_DEG = 78;

export const kneeOverAnkle = (side: Side, word: LegWord = side) =>
  safety(shin(side), 178, 26, {
    under: legs.kneeOverAnkle(side, word),
    over: legs.easeKneeBack(side, word),
  });

export const deepLunge = (side: Side, word: LegWord = side, step = legs.stepWider) =>
  depth(thigh(side), 103, 30, {
    under: spine.hipsHigher,
    over: {
      ...legs.bendKnee(side, word),
      detour: { angle: feetApart, underDeg: SHORT_STANCE_DEG, cue: step },
    },
  });

export function shallowLunge(side: Side, word: LegWord = side) {
  const advice = { under: spine.hipsHigher, over: legs.bendKneeALittle(side, word) };
  return [depth(knee(side), 138, 26, advice), depth(thigh(side), 138, 28, advice)];
}
