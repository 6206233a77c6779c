import type { Point } from '../../src/vision/poseFrame';
import type { Bones } from './anatomy';

// Points are in centimetres, with y up from the floor. A bearing of 0 is up, 90 is
// forward, 180 is down and -90 is back. For a body facing the phone, forward is its left.

export const sin = (deg: number): number => Math.sin((deg * Math.PI) / 180);
export const cos = (deg: number): number => sin(deg + 90);

export const step = (from: Point, bearingDeg: number, cm: number): Point => ({
  x: from.x + sin(bearingDeg) * cm,
  y: from.y + cos(bearingDeg) * cm,
});

export const bearing = (from: Point, to: Point): number =>
  (Math.atan2(to.x - from.x, to.y - from.y) * 180) / Math.PI;

/** The other side of a right-angled triangle, or 0 when there is no such triangle. */
export const otherSide = (hypotenuse: number, side: number): number =>
  Math.sqrt(Math.max(0, hypotenuse ** 2 - side ** 2));

/** The point at a given height that is `cm` ahead of `from`, or behind it if negative. */
export const atHeight = (from: Point, cm: number, y: number): Point => ({
  x: from.x + Math.sign(cm) * otherSide(cm, from.y - y),
  y,
});

/** From one end of a bent limb to the other. */
export const span = ([upper, lower]: Bones, bendDeg: number): number =>
  Math.sqrt(upper ** 2 + lower ** 2 + 2 * upper * lower * cos(bendDeg));

/**
 * Where two bones meet between their ends. A `bulge` of 1 bends as a knee does and -1 as
 * an elbow does; anything less is a joint that points partly at the camera.
 */
export function jointBetween(
  from: Point,
  to: Point,
  [upper, lower]: Bones,
  bulge = 1,
): Point {
  const apart = Math.min(Math.hypot(to.x - from.x, to.y - from.y), upper + lower);
  const along = (apart ** 2 + upper ** 2 - lower ** 2) / (2 * apart);
  const towards = bearing(from, to);
  return step(step(from, towards, along), towards - 90, bulge * otherSide(upper, along));
}

/** The input, from `low` to `high`, at which a rising function gives `wanted`. */
export function solve(
  rising: (input: number) => number,
  wanted: number,
  low: number,
  high: number,
): number {
  const middle = (low + high) / 2;
  if (high - low < 0.01) {
    return middle;
  }
  return rising(middle) < wanted
    ? solve(rising, wanted, middle, high)
    : solve(rising, wanted, low, middle);
}
