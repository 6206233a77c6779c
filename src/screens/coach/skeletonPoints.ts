import type { Practice } from '../../practice/state';
import {
  KEYPOINT_INDEX,
  SEEN_CONFIDENCE,
  type Keypoint,
  type Point,
} from '../../vision/poseFrame';

/** 'fix' is the joint that the cue on screen is about. */
export type Mark = 'face' | 'neutral' | 'good' | 'off' | 'fix';

/** The 17 keypoints in the picture's pixels, with null for any that isn't seen. */
export type SkeletonPoints = ((Point & { mark: Mark }) | null)[];

/** About two thirds of the way is covered in this time, a little under one frame. */
const GLIDE_MS = 50;

function markOf({ name }: Keypoint, { state, sight, caption }: Practice): Mark {
  if (KEYPOINT_INDEX[name] < KEYPOINT_INDEX.left_shoulder) {
    return 'face';
  }
  const judging = state === 'seeking' || state === 'holding';
  const verdict = (judging && sight.judgement?.joints[name]) || 'neutral';
  return verdict === 'off' && caption?.joint === name ? 'fix' : verdict;
}

export function skeletonPoints(
  practice: Practice,
  place: (point: Point) => Point,
): SkeletonPoints {
  const keypoints = (practice.sight.judgement && practice.lastFrame?.keypoints) ?? [];
  return keypoints.map((keypoint) =>
    keypoint.confidence >= SEEN_CONFIDENCE
      ? { ...place(keypoint), mark: markOf(keypoint, practice) }
      : null,
  );
}

/**
 * Moves each point part of the way to its target. Unlike a timed animation restarted at
 * every frame, this can't overshoot or stall, however uneven the frames are.
 */
export function glide(
  shown: SkeletonPoints,
  target: SkeletonPoints,
  elapsedMs: number,
): SkeletonPoints {
  'worklet';
  const behind = Math.exp(-elapsedMs / GLIDE_MS);
  return target.map((to, index) => {
    const from = shown[index];
    return to && from
      ? {
          x: to.x + (from.x - to.x) * behind,
          y: to.y + (from.y - to.y) * behind,
          mark: to.mark,
        }
      : to;
  });
}
