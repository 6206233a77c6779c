import { KEYPOINT_INDEX, type KeypointName, type Point } from '../../vision/poseFrame';

export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Picks one of a body's 17 points by name. */
export function pointOf<P extends Point>(points: readonly P[], name: KeypointName): P {
  const point = points[KEYPOINT_INDEX[name]];
  if (!point) {
    throw new Error(`A body needs all 17 keypoints, and ${name} is missing`);
  }
  return point;
}

/**
 * The clockwise turn at `joint` from one point to the other, from -180 to 180. Its size
 * is acos(a·b / |a||b|), but it is never NaN for a straight or zero-length limb.
 */
export function turnDeg(from: Point, joint: Point, to: Point): number {
  const ax = from.x - joint.x;
  const ay = from.y - joint.y;
  const bx = to.x - joint.x;
  const by = to.y - joint.y;
  return Math.atan2(ax * by - ay * bx, ax * bx + ay * by) / RADIANS_PER_DEGREE;
}

/** Where a line points: 0 is up the picture, 90 is right and -90 is left. */
export const bearingDeg = (from: Point, to: Point): number =>
  Math.atan2(to.x - from.x, from.y - to.y) / RADIANS_PER_DEGREE;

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
