import type { PoseView, Side } from '../../src/poses/definition';
import type { Point } from '../../src/vision/poseFrame';
import { BONE, HALF_WIDTH, LEG } from './anatomy';
import type { Form } from './form';
import { jointBetween, step } from './plane';

export type Leg = Record<'hip' | 'knee' | 'ankle', Point>;
export type PlacedArm = Record<'elbow' | 'wrist', Point>;

export interface Trunk {
  view: PoseView;
  bearingDeg: number;
  /** Where the top of the spine points. */
  neckDeg: number;
  chest: Point;
  shoulders: Record<Side, Point>;
  hips: Record<Side, Point>;
}

/** What bears a pose's weight. Arms that are left out are free to go where the form says. */
export interface Skeleton {
  trunk: Trunk;
  legs: Record<Side, Leg>;
  arms?: Partial<Record<Side, PlacedArm>>;
}

export type Shape = (form: Form, view: PoseView) => Skeleton;

export const OUTWARD = { left: 1, right: -1 };

export const bothSides = <T>(make: (side: Side) => T): Record<Side, T> => ({
  left: make('left'),
  right: make('right'),
});

/** A curved spine turns the shoulders by `curveDeg` more than the trunk, and the hips by less. */
export function trunkFrom(
  pelvis: Point,
  bearingDeg: number,
  view: PoseView,
  curveDeg = 0,
): Trunk {
  const chest = step(pelvis, bearingDeg, BONE.trunk);
  const neckDeg = bearingDeg + curveDeg;
  const pair = (middle: Point, spineDeg: number, cm: number) =>
    bothSides((side) => step(middle, spineDeg + 90, OUTWARD[side] * cm));
  return {
    view,
    bearingDeg,
    neckDeg,
    chest,
    shoulders: pair(chest, neckDeg, HALF_WIDTH[view].shoulders),
    hips: pair(pelvis, bearingDeg - curveDeg, HALF_WIDTH[view].hips),
  };
}

export const legBetween = (hip: Point, ankle: Point, bulge = 1): Leg => ({
  hip,
  knee: jointBetween(hip, ankle, LEG, bulge),
  ankle,
});

/** The shin lies along the floor behind the knee. */
export const kneelingLeg = (hip: Point, knee: Point): Leg => ({
  hip,
  knee,
  ankle: step(knee, -87, BONE.shin),
});
