import { keepBetter, lookInMirror } from '../following/secondLook';
import { NOSE } from '../geometry';
import type { Step } from '../inference';
import { ramp } from '../numbers';
import { hasFaceAt } from '../reading/readFinder';
import { CLARITY, isSurelyAPerson } from '../reading/trust';
import type { Moment, Track } from '../state';
import { claimToBeat, isFollowed, outdoes } from './rival';
import { passOver, search } from './search';
import { lookoutPlan, searchPlan } from './searchPlan';

/** Anyone could outdo a body of the first prominence, and hardly anyone the second. */
const PROMINENCE = { weak: 0.38, convincing: 0.62 };
const SEARCH_EVERY_MS = {
  unsettled: { weak: 400, convincing: 2500 },
  steadyHold: { weak: 1000, convincing: 10_000 },
};

export function isTimeToLookAround({ tracker, nowMs, steadyHold }: Moment): boolean {
  'worklet';
  const { weak, convincing } = SEARCH_EVERY_MS[steadyHold ? 'steadyHold' : 'unsettled'];
  const strength = ramp(
    tracker.user?.prominence ?? 0,
    PROMINENCE.weak,
    PROMINENCE.convincing,
  );
  return nowMs - tracker.searchedAtMs >= weak * (convincing / weak) ** strength;
}

/** Searches for a rival and, if it is `misread`, for a fresh start on the track's body. */
export function lookAround(moment: Moment, track: Track, misread: boolean): Step {
  'worklet';
  const toBeat = claimToBeat(moment, track);
  const { tracker, pixels } = moment;
  // If the track has left with a passer-by, this finds a user whose face is hidden.
  tracker.rival =
    tracker.earlier.find(
      (past) =>
        !isFollowed(past.landmarks, track) && outdoes(moment, past, track, CLARITY.rival),
    ) ?? null;
  const plan = misread
    ? searchPlan(tracker.searches++, pixels)
    : lookoutPlan(tracker.lookouts++, pixels);
  return search(moment, plan, {
    isWorthReading: (sighting, hope) =>
      (misread && isFollowed(sighting, track)) ||
      (hope > toBeat && !hasFaceAt(sighting, track.landmarks.joints[NOSE]!)),
    onRead: (reading, sighting) => {
      if (isFollowed(reading.landmarks, track)) {
        keepBetter(moment, track, reading);
      } else if (outdoes(moment, reading, track, CLARITY.perhapsARival)) {
        tracker.rival = { ...reading, atMs: moment.nowMs };
        return moment.finish();
      }
      if (isSurelyAPerson(reading)) {
        passOver(moment, sighting);
      }
      return moment.finish();
    },
    onNobody: () => (misread ? lookInMirror(moment, track) : moment.finish()),
  });
}
