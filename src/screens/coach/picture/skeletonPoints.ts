import { ringedJoint } from '../../../practice/display';
import type { Practice } from '../../../practice/state';
import {
  KEYPOINT_INDEX,
  SEEN_CONFIDENCE,
  type KeypointName,
  type Point,
} from '../../../vision/poseFrame';

export type Mark = 'face' | 'neutral' | 'good' | 'off';

export interface SkeletonPoint extends Point {
  mark: Mark;
  /** The cue on screen is about this joint. */
  isRinged: boolean;
}

/** The 17 keypoints in the picture's pixels, with null for any that isn't seen. */
export type SkeletonPoints = (SkeletonPoint | null)[];

function markOf(name: KeypointName, { state, sight }: Practice): Mark {
  if (KEYPOINT_INDEX[name] < KEYPOINT_INDEX.left_shoulder) {
    return 'face';
  }
  const judging = state === 'seeking' || state === 'holding';
  return (judging && sight.judgement?.joints[name]) || 'neutral';
}

export function skeletonPoints(
  practice: Practice,
  place: (point: Point) => Point,
): SkeletonPoints {
  const keypoints = (practice.sight.judgement && practice.lastFrame?.keypoints) ?? [];
  const ringed = ringedJoint(practice);
  return keypoints.map((keypoint) =>
    keypoint.confidence >= SEEN_CONFIDENCE
      ? {
          ...place(keypoint),
          mark: markOf(keypoint.name, practice),
          isRinged: keypoint.name === ringed,
        }
      : null,
  );
}
