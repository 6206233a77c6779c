import { gapAt, SHOULDER } from '../geometry';
import type { Reading } from '../inference';
import type { Turn } from '../state';
import { clothesGap, clothesOf, type Clothes } from './clothes';
import { prominenceOf } from './prominence';

/** The remembered colours follow a turning body or a changing light with this lag. */
const CLOTHES_LAG_MS = 700;
const OTHER_CLOTHES = 0.2;
/** How far the joints may move on average between frames, in crop sides. */
const STRIDE = { atOnce: 0.09, perSec: 0.45 };
/** With less of a leap than this it is the same body, in another light. */
const NO_LEAP = 0.25;
/** A leap says little after a second: the user could have made it by then. */
const MAX_LEAP = 1.4;
/** For each such time that the user is unseen, one more sign of a stranger is forgiven. */
const FORGIVE_MS = 2000;

/** Anyone less prominent, such as a portrait, was followed only for want of better. */
const WORTH_WAITING_FOR = 0.22;

export interface Likeness extends Reading {
  clothes: Clothes;
  prominence: number;
  pictureWidth: number;
  atMs: number;
}

export function rememberUser(turn: Turn, { crop, landmarks }: Reading): Likeness {
  'worklet';
  const { tracker, pixels, nowMs } = turn;
  const { user } = tracker;
  const kept = user ? Math.exp((user.atMs - nowMs) / CLOTHES_LAG_MS) : 0;
  const blend = (now: number, before = now) => now + (before - now) * kept;
  return {
    crop,
    landmarks,
    clothes: clothesOf(landmarks.joints, pixels).map((level, at) =>
      blend(level, user?.clothes[at]),
    ),
    prominence: blend(prominenceOf(landmarks, pixels), user?.prominence),
    pictureWidth: pixels.width,
    atMs: nowMs,
  };
}

/** Over 1 for clothes that aren't the user's. */
export function otherness({ pixels }: Turn, user: Likeness, reading: Reading): number {
  'worklet';
  return (
    clothesGap(user.clothes, clothesOf(reading.landmarks.joints, pixels)) / OTHER_CLOTHES
  );
}

/** Over 1 for a change of place or shape that nobody makes between two frames. */
function leap({ elapsedMs }: Turn, user: Likeness, { landmarks }: Reading): number {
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
export function isStranger(turn: Turn, reading: Reading): boolean {
  'worklet';
  const { user } = turn.tracker;
  if (!user || user.prominence < WORTH_WAITING_FOR) {
    return false;
  }
  const leapt = Math.min(leap(turn, user, reading), MAX_LEAP);
  const forgiven = (turn.nowMs - user.atMs) / FORGIVE_MS;
  return leapt > NO_LEAP && leapt + otherness(turn, user, reading) - forgiven > 1;
}
