import { cropAround, offCentre, type Placement } from '../crop';
import { distance } from '../geometry';
import { inferBody, type Reading, type Step } from '../inference';
import { CLARITY, reaches } from '../reading/trust';
import { forgetUser, startTrack, type Moment, type Track } from '../state';
import { claimOf, usersClaim } from './mat';
import { isOnTheWall } from './prominence';

/** Hips further apart than this, in radii of the smaller body, are two people's. */
const SAME_BODY_REACH = 0.55;
/** A rival's claim must be this many times as strong, so that equals don't take turns. */
const LEAD = 1.15;
/** A rival whose hips move further in this time, in crop sides, is only passing. */
const STAY = { forMs: 400, reach: 0.06 };

/** Someone who looks more like the user than the track does, unless only passing. */
export interface Rival extends Reading {
  atMs: number;
}

export function isFollowed({ hips, crown }: Placement, { landmarks }: Track): boolean {
  'worklet';
  const radius = Math.min(
    distance(hips, crown),
    distance(landmarks.hips, landmarks.crown),
  );
  return distance(hips, landmarks.hips) < SAME_BODY_REACH * radius;
}

/** A user who is poorly seen for a moment keeps the claim that they had. */
export function claimToBeat(moment: Moment, track: Track): number {
  'worklet';
  return LEAD * Math.max(claimOf(moment, track), usersClaim(moment));
}

export function outdoes(
  moment: Moment,
  rival: Reading,
  track: Track,
  clarity: number,
): boolean {
  'worklet';
  return (
    reaches(rival, clarity) &&
    !isOnTheWall(rival.landmarks, moment.pixels) &&
    claimOf(moment, rival) > claimToBeat(moment, track)
  );
}

/** Once a rival has had time to pass, reads them again. One who has stayed is the user. */
export function settleRival(moment: Moment, track: Track, rival: Rival): Step {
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
