import { isStranger, userLately } from '../choosing/likeness';
import { cropAround, MARGIN } from '../crop';
import { inferBody, type Reading, type Step } from '../inference';
import { isSurelyAPerson, isWellRead } from '../reading/trust';
import type { Moment, Track } from '../state';
import { crossCheck, hasDoubts, meritOf } from './doubt';
import { isObstructed } from './obstruction';

/** Each costs a model run or two, so after a burst they are rationed. */
export const SECOND_LOOKS = { burst: 5, thenEveryMs: 2000, inAHoldEveryMs: 6000 };
/** A smaller gain isn't worth a jump in the skeleton. */
const MIN_GAIN = 0.02;

/** Whether the track needs a second look and may have one, which is then spent. */
export function takeSecondLook(
  { tracker, elapsedMs, steadyHold }: Moment,
  track: Track,
): boolean {
  'worklet';
  const { burst, thenEveryMs, inAHoldEveryMs } = SECOND_LOOKS;
  const earned = elapsedMs / (steadyHold ? inAHoldEveryMs : thenEveryMs);
  const inHand = Math.min(tracker.secondLooks + earned, burst);
  const isTaken =
    inHand >= 1 &&
    tracker.framesLost === 0 &&
    !isObstructed(tracker.held) &&
    (hasDoubts(track, 'unchecked') ||
      (!steadyHold && (!isWellRead(track) || hasDoubts(track, 'disputed'))));
  tracker.secondLooks = isTaken ? inHand - 1 : inHand;
  return isTaken;
}

/** Goes on with the better of two readings of one body, checked against the worse. */
export function keepBetter(moment: Moment, track: Track, other: Reading): void {
  'worklet';
  const isBetter = isSurelyAPerson(other) && meritOf(other) >= meritOf(track) + MIN_GAIN;
  // A reading that mends a long misreading looks strange too.
  const wasKnown = moment.tracker.earlier.length > 1 && isWellRead(userLately(moment));
  moment.tracker.track =
    isBetter && !(wasKnown && isStranger(moment, other))
      ? crossCheck({ ...track, ...other }, track)
      : crossCheck(track, other);
}

/** The model seldom makes the same mistake about a body and about its mirror image. */
export function lookInMirror(moment: Moment, track: Track): Step {
  'worklet';
  const framing = {
    flipped: !track.crop.flipped,
    margin: hasDoubts(track, 'disputed') ? MARGIN.wide : MARGIN.usual,
  };
  return inferBody(moment, cropAround(track.landmarks, framing), (other) => {
    keepBetter(moment, track, other);
    return moment.finish();
  });
}
