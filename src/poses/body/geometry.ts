import { KEYPOINT_INDEX, type KeypointName, type Point } from '../../vision/poseFrame';
import type { Angle } from '../definition';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Picks one of a body's 17 points by name. */
export function pointOf<P extends Point>(points: readonly P[], name: KeypointName): P {
  const point = points[KEYPOINT_INDEX[name]];
  if (!point) {
    throw new Error(`A body needs all 17 keypoints, and ${name} is missing`);
  }
  return point;
}

export const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

/** From 0 to 180 degrees. The points' x and y must be in the same unit. */
export function measureAngle(points: readonly Point[], angle: Angle): number {
  const joint = pointOf(points, angle.joint);
  const to = pointOf(points, angle.to);
  const from =
    angle.from === 'plumb' ? { x: joint.x, y: joint.y - 1 } : pointOf(points, angle.from);
  const ax = from.x - joint.x;
  const ay = from.y - joint.y;
  const bx = to.x - joint.x;
  const by = to.y - joint.y;
  // Equal to acos(a·b / |a||b|), but never NaN for a straight or zero-length limb.
  return Math.atan2(Math.abs(ax * by - ay * bx), ax * bx + ay * by) / RADIANS_PER_DEGREE;
}

export function boundsOf(points: readonly Point[]) {
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: Math.min(...xs),
    right: Math.max(...xs),
    top: Math.min(...ys),
    bottom: Math.max(...ys),
  };
}
