import { distance } from '../geometry';
import type { Joint } from '../reading/readLandmarks';

/** How long a joint at rest takes to cover 63% of a small change. */
const RESTING_LAG_MS = 300;
/** A change of this share of the body's size halves the lag. The model's noise is less. */
const REAL_MOVE = 0.015;

/**
 * A low-pass filter that opens as a joint moves, like One Euro. It goes by distance
 * rather than by a filtered speed, so it has no memory of a glitch: a joint that leaps
 * away and back is in place again on the first good frame.
 */
export function smoothJoints(
  previous: Joint[],
  measured: Joint[],
  elapsedMs: number,
  bodySize: number,
): Joint[] {
  'worklet';
  return measured.map((joint, index) => {
    const before = previous[index];
    if (!before || before.confidence === 0 || joint.confidence === 0) {
      return joint;
    }
    const move = distance(joint, before) / bodySize / REAL_MOVE;
    const kept = Math.exp((-elapsedMs * (1 + move ** 3)) / RESTING_LAG_MS);
    return {
      x: joint.x + (before.x - joint.x) * kept,
      y: joint.y + (before.y - joint.y) * kept,
      confidence: joint.confidence + (before.confidence - joint.confidence) * kept,
    };
  });
}
