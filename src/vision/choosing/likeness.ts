import { isObstructed } from '../following/obstruction';
import { gapAt, SHOULDER } from '../geometry';
import type { Reading } from '../inference';
import { lagged } from '../numbers';
import type { Moment } from '../state';
import { clothesGap, clothesOf, type Clothes } from './clothes';
import { usersClaim } from './mat';
import { isOnTheWall, prominenceOf } from './prominence';

/** The remembered colours follow a turning body or a changing light with this lag. */
const CLOTHES_LAG_MS = 700;
const EARLIER = { everyMs: 1000, kept: 6, untainted: 3 };
const OTHER_CLOTHES = 0.2;
/** How far the joints may move on average between frames, in crop sides. */
const STRIDE = { atOnce: 0.09, perSec: 0.45 };
/** With less of a leap than this it is the same body, in another light. */
const NO_LEAP = 0.25;
/** A leap says little after a second: the user could have made it by then. */
const MAX_LEAP = 1.4;
/** In an obstructed view a leap says more, and gives away a passer-by in like clothes. */
const OBSTRUCTED_LEAP = 1.5;
/** For each such time that the user is unseen, one more sign of a stranger is forgiven. */
const FORGIVE_MS = 2000;

/** Anyone with a weaker claim, as at the side, was followed only for want of better. */
const WORTH_WAITING_FOR = 0.38;
/** The longest that anyone else is kept waiting. Outside a hold, the user may have left. */
const PATIENCE_MS = { inAHold: 5000, otherwise: 2500 };

export interface Likeness extends Reading {
  clothes: Clothes;
  prominence: number;
  pictureWidth: number;
  atMs: number;
}

export function rememberUser(moment: Moment, { crop, landmarks }: Reading): void {
  'worklet';
  const { tracker, pixels, nowMs } = moment;
  const { user, earlier } = tracker;
  const lags = (nowMs - (user?.atMs ?? nowMs)) / CLOTHES_LAG_MS;
  const blend = (value: number, average = value) => lagged(average, value, lags);
  tracker.user = {
    crop,
    landmarks,
    clothes: clothesOf(landmarks.joints, pixels).map((level, at) =>
      blend(level, user?.clothes[at]),
    ),
    prominence: blend(prominenceOf(landmarks, pixels), user?.prominence),
    pictureWidth: pixels.width,
    atMs: nowMs,
  };
  if (earlier.every(({ atMs }) => nowMs - atMs >= EARLIER.everyMs)) {
    tracker.earlier = [...earlier, tracker.user].slice(-EARLIER.kept);
  }
}

/** The user 2–3 s before they were last seen, as the last look may be part passer-by. */
export function userLately({ tracker }: Moment): Likeness {
  'worklet';
  return tracker.earlier.slice(-EARLIER.untainted)[0]!;
}

/** Over 1 for clothes that aren't the user's. */
export function otherness({ pixels }: Moment, user: Likeness, reading: Reading): number {
  'worklet';
  return (
    clothesGap(user.clothes, clothesOf(reading.landmarks.joints, pixels)) / OTHER_CLOTHES
  );
}

/** Over 1 for a change of place or shape that nobody makes between two frames. */
function leap({ elapsedMs }: Moment, user: Likeness, { landmarks }: Reading): number {
  'worklet';
  const { joints } = landmarks;
  let total = 0;
  for (let index = SHOULDER; index < joints.length; index++) {
    total += gapAt(index, joints, user.landmarks.joints);
  }
  const stride = STRIDE.atOnce + (STRIDE.perSec * elapsedMs) / 1000;
  return total / (joints.length - SHOULDER) / (stride * user.crop.side);
}

/** Whether this is someone other than the user who was seen a moment ago. */
export function isStranger(moment: Moment, reading: Reading): boolean {
  'worklet';
  const { user, held } = moment.tracker;
  if (!user) {
    return false;
  }
  if (isOnTheWall(reading.landmarks, moment.pixels)) {
    return otherness(moment, user, reading) > 1;
  }
  const unseenMs = moment.nowMs - user.atMs;
  const weight = isObstructed(held) ? OBSTRUCTED_LEAP : 1;
  const isUnlike = (likeness: Likeness) => {
    const leapt = Math.min(leap(moment, likeness, reading), MAX_LEAP);
    return (
      leapt > NO_LEAP &&
      leapt * weight + otherness(moment, likeness, reading) > 1 + unseenMs / FORGIVE_MS
    );
  };
  return (
    unseenMs <= PATIENCE_MS[held ? 'inAHold' : 'otherwise'] &&
    isUnlike(user) &&
    isUnlike(userLately(moment)) &&
    usersClaim(moment) >= WORTH_WAITING_FOR
  );
}
