// As someone walks past, the model joins their limbs to the user's trunk. The sign of it
// is that a held pose turns unclear: a user who really moves stays about as clear.
import { gapAt, samePlacePx, SHOULDER } from '../geometry';
import { lagged } from '../numbers';
import { SEEN_CONFIDENCE } from '../poseFrame';
import type { Joint, Landmarks } from '../reading/readLandmarks';
import type { Moment } from '../state';

const CLARITY_LOSS = { atOnce: 0.07, perSec: 0.02 };
const CLARITY_LAG_MS = { rising: 1000, falling: 4000 };
/** A far limb that is less well seen than this wanders even in a still body. */
const PLAINLY_SEEN = 0.8;
/** A limb is often taken a little before the clarity falls, and kept a little after. */
const GRACE_MS = 400;
const LONGEST_MS = 4000;

/** The position of a steady hold, and how clearly it has been read. */
export interface HeldPose {
  landmarks: Landmarks;
  clarity: number;
  heldAtMs: number;
  /** When the view was last unclear, for as long as it counts as obstructed. */
  obstructedAtMs: number | null;
}

export function isObstructed(held: HeldPose | null): boolean {
  'worklet';
  return held !== null && held.obstructedAtMs !== null;
}

function hasMoved({ landmarks }: HeldPose, joints: Joint[], index: number): boolean {
  'worklet';
  return (
    index >= SHOULDER &&
    joints[index]!.confidence >= SEEN_CONFIDENCE &&
    gapAt(index, joints, landmarks.joints) > samePlacePx(landmarks)
  );
}

/** The held pose after this reading, or null once the user has left it. */
export function watchHold(moment: Moment, landmarks: Landmarks): HeldPose | null {
  'worklet';
  const { nowMs, steadyHold } = moment;
  const { held } = moment.tracker;
  const { joints, clarity } = landmarks;
  const afresh = steadyHold
    ? { landmarks, clarity, heldAtMs: nowMs, obstructedAtMs: null }
    : null;
  if (!held || nowMs - held.heldAtMs > LONGEST_MS) {
    return afresh;
  }
  const agoMs = nowMs - held.heldAtMs;
  const heldAtMs = steadyHold ? nowMs : held.heldAtMs;
  const loss = CLARITY_LOSS.atOnce + (CLARITY_LOSS.perSec * agoMs) / 1000;
  if (clarity < held.clarity - loss) {
    return { ...held, heldAtMs, obstructedAtMs: nowMs };
  }
  const hasShifted = held.landmarks.joints.some(
    ({ confidence }, index) =>
      confidence >= PLAINLY_SEEN && hasMoved(held, joints, index),
  );
  if (hasShifted) {
    return nowMs - (held.obstructedAtMs ?? held.heldAtMs) <= GRACE_MS ? held : afresh;
  }
  const lagMs = CLARITY_LAG_MS[clarity > held.clarity ? 'rising' : 'falling'];
  return {
    landmarks: held.landmarks,
    clarity: lagged(held.clarity, clarity, moment.elapsedMs / lagMs),
    heldAtMs,
    obstructedAtMs: null,
  };
}

/** While the view is obstructed, a joint that seems to have moved has no confidence. */
export function hideObstructed(joints: Joint[], held: HeldPose | null): Joint[] {
  'worklet';
  if (!held || !isObstructed(held)) {
    return joints;
  }
  return joints.map((joint, index) =>
    hasMoved(held, joints, index)
      ? { ...held.landmarks.joints[index]!, confidence: 0 }
      : joint,
  );
}
