import { cropAround, offCentre, type Placement } from '../crop';
import { keepBetter, lookInMirror } from '../following/secondLook';
import { NOSE } from '../geometry';
import { inferBody, type Reading, type Step } from '../inference';
import { ramp } from '../numbers';
import { hasFaceAt } from '../reading/readFinder';
import { CLARITY, isSurelyAPerson, reaches } from '../reading/trust';
import { forgetUser, startTrack, type Moment, type Track } from '../state';
import { claimOf, usersClaim } from './mat';
import { isOnTheWall } from './prominence';
import { passOver, search } from './search';
import { lookoutPlan, searchPlan } from './searchPlan';

/** Anyone could outdo a body of the first prominence, and hardly anyone the second. */
const PROMINENCE = { weak: 0.38, convincing: 0.62 };
const SEARCH_EVERY_MS = {
  unsettled: { weak: 400, convincing: 2500 },
  steadyHold: { weak: 1000, convincing: 10_000 },
};
/** Hips further than this share of the crop from its middle are someone else's. */
const SAME_BODY_REACH = 0.2;
/** A rival's claim must be this many times as strong, so that equals don't take turns. */
const LEAD = 1.15;
/** A rival whose hips move further in this time, in crop sides, is only passing. */
const STAY = { forMs: 400, reach: 0.06 };

function isFollowed({ hips }: Placement, track: Track): boolean {
  'worklet';
  return offCentre(track.crop, hips) < SAME_BODY_REACH;
}

/** A user who is poorly seen for a moment keeps the claim that they had. */
function claimToBeat(moment: Moment, track: Track): number {
  'worklet';
  return LEAD * Math.max(claimOf(moment, track), usersClaim(moment));
}

function outdoes(moment: Moment, rival: Reading, track: Track, clarity: number): boolean {
  'worklet';
  return (
    reaches(rival, clarity) &&
    !isOnTheWall(rival.landmarks, moment.pixels) &&
    claimOf(moment, rival) > claimToBeat(moment, track)
  );
}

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
      }
      if (!tracker.rival && isSurelyAPerson(reading)) {
        passOver(moment, sighting);
      }
      return moment.finish();
    },
    onNobody: () => (misread ? lookInMirror(moment, track) : moment.finish()),
  });
}

/** Once a rival has had time to pass, reads them again. One who has stayed is the user. */
export function settleRival(
  moment: Moment,
  track: Track,
  rival: Reading & { atMs: number },
): Step {
  'worklet';
  const { tracker, nowMs } = moment;
  if (nowMs - rival.atMs < STAY.forMs) {
    return moment.finish();
  }
  return inferBody(moment, cropAround(rival.landmarks, rival.crop), (reading) => {
    if (
      isFollowed(reading.landmarks, track) ||
      !outdoes(moment, reading, track, CLARITY.rival)
    ) {
      tracker.rival = null;
    } else if (offCentre(reading.crop, reading.landmarks.hips) > STAY.reach) {
      tracker.rival = { ...reading, atMs: nowMs };
    } else {
      tracker.track = startTrack(moment, reading);
      tracker.rival = null;
      forgetUser(tracker);
    }
    return moment.finish();
  });
}
