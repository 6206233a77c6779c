import { distance } from './geometry';
import type { Point } from './poseFrame';

/** A square of the unmirrored picture, by its centre and side in pixels. */
export interface Crop extends Point {
  side: number;
  /** Radians clockwise from upright. */
  turn: number;
  /** True when the model is shown this square's mirror image. */
  flipped: boolean;
}

/** Where both models say a body is: inside a circle round the hips, head to `crown`. */
export interface Placement {
  hips: Point;
  crown: Point;
}

/** A way to show a body to the landmark model. */
export interface Framing {
  /** The crop's side over the diameter of the body's circle. */
  margin: number;
  flipped: boolean;
}

export type BodyCrop = Crop & Framing;

export const MARGIN = {
  /** What the landmark model was trained with. */
  usual: 1.25,
  /** A little less exact, but it takes in legs that the model had folded up. */
  wide: 1.55,
};

/** In crop sides from its middle. A model that places a point further off has failed. */
export const FURTHEST_ANSWER = 3;

export const SLACK = { shiftPerSide: 0.04, growth: 0.12, turnRadians: 0.2 };

/** The crop in which the body stands upright, with its hips in the middle. */
export function cropAround({ hips, crown }: Placement, framing: Framing): BodyCrop {
  'worklet';
  const dx = crown.x - hips.x;
  const dy = crown.y - hips.y;
  return {
    x: hips.x,
    y: hips.y,
    side: 2 * Math.hypot(dx, dy) * framing.margin,
    turn: Math.atan2(dx, -dy),
    flipped: framing.flipped,
    margin: framing.margin,
  };
}

/** How far `point` is from the middle of the crop, as a share of its side. */
export function offCentre(crop: Crop, point: Point): number {
  'worklet';
  return distance(crop, point) / crop.side;
}

/** False for a model's answer that is NaN, has no size or lies nowhere near its crop. */
export function isSound({ hips, crown }: Placement, crop: Crop): boolean {
  'worklet';
  return (
    distance(hips, crown) > 1 &&
    offCentre(crop, hips) < FURTHEST_ANSWER &&
    offCentre(crop, crown) < FURTHEST_ANSWER
  );
}

/** Whether the model would do about as well in either crop. */
export function areAlike(one: Crop, other: Crop): boolean {
  'worklet';
  return (
    offCentre(one, other) < SLACK.shiftPerSide &&
    Math.abs(other.side / one.side - 1) < SLACK.growth &&
    Math.cos(other.turn - one.turn) > Math.cos(SLACK.turnRadians)
  );
}

/** Where a point of the crop, from 0 to 1 across and down, lies in the picture. */
export function pointInPicture(crop: Crop, across: number, down: number): Point {
  'worklet';
  const cos = Math.cos(crop.turn) * crop.side;
  const sin = Math.sin(crop.turn) * crop.side;
  const right = crop.flipped ? 0.5 - across : across - 0.5;
  const below = down - 0.5;
  return { x: crop.x + right * cos - below * sin, y: crop.y + right * sin + below * cos };
}
