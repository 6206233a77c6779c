import { cropAround, offCentre, type Placement } from '../crop';
import { keepBetter, lookInMirror } from '../following/secondLook';
import { inferBody, type Reading, type Step } from '../inference';
import { CLARITY, isSurelyAPerson, reaches } from '../reading/trust';
import { startTrack, type Track, type Turn } from '../state';
import { claimOf } from './mat';
import { isOnTheWall, prominenceOf } from './prominence';
import { passOver, search } from './search';

/** Hardly anyone could outdo a body this prominent, so others are seldom looked for. */
const CONVINCING = 0.55;
const SEARCH_EVERY_MS = {
  unsettled: { convincing: 2000, otherwise: 500 },
  steadyHold: { convincing: 8000, otherwise: 2000 },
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

function outdoes(turn: Turn, rival: Reading, track: Track): boolean {
  'worklet';
  return (
    reaches(rival, CLARITY.rival) &&
    !isOnTheWall(rival.landmarks, turn.pixels) &&
    claimOf(turn, rival) > LEAD * claimOf(turn, track)
  );
}

export function isTimeToLookAround(turn: Turn, track: Track): boolean {
  'worklet';
  const waitedMs = turn.nowMs - turn.tracker.searchedAtMs;
  const everyMs = SEARCH_EVERY_MS[turn.steadyHold ? 'steadyHold' : 'unsettled'];
  return (
    waitedMs >= everyMs.convincing ||
    (waitedMs >= everyMs.otherwise &&
      prominenceOf(track.landmarks, turn.pixels) < CONVINCING)
  );
}

/** Searches for a rival and, if it is `misread`, for a fresh start on the track's body. */
export function lookAround(turn: Turn, track: Track, misread: boolean): Step {
  'worklet';
  const toBeat = LEAD * claimOf(turn, track);
  return search(turn, {
    isWorthReading: (sighting, hope) =>
      isFollowed(sighting, track) ? misread : hope > toBeat,
    onRead: (reading, sighting) => {
      if (isFollowed(reading.landmarks, track)) {
        keepBetter(turn, track, reading);
      } else if (outdoes(turn, reading, track)) {
        turn.tracker.rival = { ...reading, atMs: turn.nowMs };
      }
      if (!turn.tracker.rival && isSurelyAPerson(reading)) {
        passOver(turn, sighting);
      }
      return turn.finish();
    },
    onNobody: () => (misread ? lookInMirror(turn, track) : turn.finish()),
  });
}

/** Once a rival has had time to pass, reads them again. One who has stayed is the user. */
export function settleRival(
  turn: Turn,
  track: Track,
  rival: Reading & { atMs: number },
): Step {
  'worklet';
  const { tracker, nowMs } = turn;
  if (nowMs - rival.atMs < STAY.forMs) {
    return turn.finish();
  }
  return inferBody(turn, cropAround(rival.landmarks, rival.crop), (reading) => {
    if (isFollowed(reading.landmarks, track) || !outdoes(turn, reading, track)) {
      tracker.rival = null;
    } else if (offCentre(reading.crop, reading.landmarks.hips) > STAY.reach) {
      tracker.rival = { ...reading, atMs: nowMs };
    } else {
      tracker.track = startTrack(turn, reading);
      tracker.rival = null;
      tracker.user = null;
    }
    return turn.finish();
  });
}
