import type { Point } from './poseFrame';

/** A square of the unmirrored picture, by its centre and side in pixels. */
export interface Crop extends Point {
  side: number;
  /** Radians clockwise from upright. */
  turn: number;
}

/** The margin that the landmark model was trained with. */
const SIDE_PER_BODY_RADIUS = 2.5;

/** The crop that centres the hips and puts `crown`, on the circle round the body, on top. */
export function cropAroundBody(hips: Point, crown: Point): Crop {
  'worklet';
  const dx = crown.x - hips.x;
  const dy = crown.y - hips.y;
  return {
    x: hips.x,
    y: hips.y,
    side: SIDE_PER_BODY_RADIUS * Math.hypot(dx, dy),
    turn: Math.atan2(dx, -dy),
  };
}

/** Where a point of the crop, from 0 to 1 across and down, lies in the picture. */
export function pointInPicture(crop: Crop, across: number, down: number): Point {
  'worklet';
  const cos = Math.cos(crop.turn) * crop.side;
  const sin = Math.sin(crop.turn) * crop.side;
  return {
    x: crop.x + (across - 0.5) * cos - (down - 0.5) * sin,
    y: crop.y + (across - 0.5) * sin + (down - 0.5) * cos,
  };
}
