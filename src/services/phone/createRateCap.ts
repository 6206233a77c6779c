/** A picture can come one frame of a 30 fps camera, plus jitter, after it is due. */
const LATENESS_MS = 40;

/**
 * Returns a function that says whether to take a picture. Lateness is made up on the next
 * one, or a cap of 15 would take every third frame, but no second ever holds too many.
 */
export function createRateCap(): (nowMs: number, maxPerSec: number) => boolean {
  'worklet';
  let lastSlotMs = -Infinity;
  return (nowMs, maxPerSec) => {
    const slotMs = lastSlotMs + (1000 + LATENESS_MS) / maxPerSec;
    if (maxPerSec <= 0 || nowMs < slotMs) {
      return false;
    }
    lastSlotMs = Math.max(slotMs, nowMs - LATENESS_MS);
    return true;
  };
}
