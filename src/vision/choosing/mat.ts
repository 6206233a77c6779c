import type { Placement } from '../crop';
import type { Reading } from '../inference';
import { lagged } from '../numbers';
import type { Moment } from '../state';
import { prominenceOf } from './prominence';

const LEARNING_MS = 3000;
/** In picture widths from where the user practises. */
const REACH = 0.15;
/** Enough to keep an off-centre user, and too little to keep a television that matches. */
const ADVANTAGE = 0.8;

/** What steady holds have taught about the user. Each number starts at 0. */
export interface Mat {
  /** Rises to 1. The other two are multiplied by it. */
  sureness: number;
  across: number;
  prominence: number;
}

export function learnMat(
  { tracker, pixels, elapsedMs }: Moment,
  { landmarks }: Reading,
): Mat {
  'worklet';
  const { sureness, across, prominence } = tracker.mat;
  const towards = (from: number, to: number) => lagged(from, to, elapsedMs / LEARNING_MS);
  return {
    sureness: towards(sureness, 1),
    across: towards(across, landmarks.hips.x / pixels.width),
    prominence: towards(prominence, prominenceOf(landmarks, pixels)),
  };
}

/** What a body's prominence is multiplied by for being where the user practises. */
export function matAdvantage({ tracker, pixels }: Moment, { hips }: Placement): number {
  'worklet';
  const { sureness, across } = tracker.mat;
  if (sureness === 0) {
    return 1;
  }
  const away = (hips.x / pixels.width - across / sureness) / REACH;
  return 1 + ADVANTAGE * sureness * Math.exp(-(away ** 2));
}

/** The strength of a body's claim to be the user. */
export function claimOf(moment: Moment, { landmarks }: Reading): number {
  'worklet';
  return prominenceOf(landmarks, moment.pixels) * matAdvantage(moment, landmarks);
}

/** The claim that whoever was last followed has had of late. */
export function usersClaim(moment: Moment): number {
  'worklet';
  const { user } = moment.tracker;
  return user ? user.prominence * matAdvantage(moment, user.landmarks) : 0;
}
