import { KEYPOINT_INDEX, type Point } from './poseFrame';

export const NOSE = KEYPOINT_INDEX.nose;
/** Where each left joint comes among the keypoints. Its right twin comes next. */
export const SHOULDER = KEYPOINT_INDEX.left_shoulder;
export const HIP = KEYPOINT_INDEX.left_hip;
export const KNEE = KEYPOINT_INDEX.left_knee;
export const ANKLE = KEYPOINT_INDEX.left_ankle;

/** A hand's length, over that from the hips to the crown. */
const HAND_PER_RADIUS = 0.15;

export function distance(one: Point, other: Point): number {
  'worklet';
  return Math.hypot(one.x - other.x, one.y - other.y);
}

/** A bone's length on the side that is less foreshortened. It takes the left joints. */
export function boneLength(joints: Point[], from: number, to: number): number {
  'worklet';
  return Math.max(
    distance(joints[from]!, joints[to]!),
    distance(joints[from + 1]!, joints[to + 1]!),
  );
}

export function twinOf(index: number): number {
  'worklet';
  return index % 2 === 1 ? index + 1 : Math.max(index - 1, 0);
}

/** How far a joint is from the same joint, left or right, of another reading. */
export function gapAt(index: number, joints: Point[], others: Point[]): number {
  'worklet';
  const joint = joints[index]!;
  return Math.min(
    distance(joint, others[index]!),
    distance(joint, others[twinOf(index)]!),
  );
}

/** Two places this close on a body are the same. */
export function samePlacePx({ hips, crown }: { hips: Point; crown: Point }): number {
  'worklet';
  return HAND_PER_RADIUS * distance(hips, crown);
}
