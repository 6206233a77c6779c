import type { BodyPoint } from './body';
import { pointOf } from './geometry';

/** Virtual points on the body's midline, each half way between a pair of keypoints. */
export const MIDPOINTS = {
  head: ['left_ear', 'right_ear'],
  chest: ['left_shoulder', 'right_shoulder'],
  pelvis: ['left_hip', 'right_hip'],
} as const;

export type Midpoint = keyof typeof MIDPOINTS;

/** It takes the name of the better seen of its pair, which serves alone if need be. */
export function midpointOf(points: BodyPoint[], name: Midpoint): BodyPoint {
  const left = pointOf(points, MIDPOINTS[name][0]);
  const right = pointOf(points, MIDPOINTS[name][1]);
  if (left.sight === 'seen' && right.sight === 'seen') {
    return { ...left, x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
  }
  return right.sight === 'seen' ? right : left;
}
