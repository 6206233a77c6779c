import type { Point } from '../vision/poseFrame';
import type { PoseView } from './definition';
import { boundsOf, RADIANS_PER_DEGREE } from './geometry';

type Limb = [upperDeg: number, lowerDeg: number];

/**
 * Where each bone points in the figure that the user sees, as in a mirror: 0 is up, 90 is
 * right, 180 is down and -90 is left. Side-on figures face right when upright.
 */
export interface Figure {
  trunk: number;
  head: number;
  leftArm: Limb;
  rightArm: Limb;
  leftLeg: Limb;
  rightLeg: Limb;
}

/** As shares of the outline's square, which a body at full stretch just fits. */
const BONE = {
  trunk: 0.26,
  neck: 0.11,
  face: 0.04,
  upperArm: 0.145,
  forearm: 0.135,
  thigh: 0.225,
  shin: 0.225,
};

/** From the midline to each of a pair. Side-on, the far half only just shows. */
const HALF_WIDTH = {
  front: { shoulders: 0.075, hips: 0.045, ears: 0.035 },
  side: { shoulders: 0.008, hips: 0.008, ears: 0 },
};

const step = (from: Point, directionDeg: number, length: number): Point => ({
  x: from.x + Math.sin(directionDeg * RADIANS_PER_DEGREE) * length,
  y: from.y - Math.cos(directionDeg * RADIANS_PER_DEGREE) * length,
});

/** The figure's 17 keypoints as a camera sees them, centred and resting on y = 1. */
export function buildOutline(figure: Figure, view: PoseView): Point[] {
  const width = HALF_WIDTH[view];
  const pelvis = { x: 0, y: 0 };
  const chest = step(pelvis, figure.trunk, BONE.trunk);
  const head = step(chest, figure.head, BONE.neck);
  const nose = step(head, figure.head + 90, view === 'side' ? BONE.face : 0);
  const brow = step(nose, figure.head, BONE.face / 3);

  const half = (outwardDeg: number, arm: Limb, leg: Limb) => {
    const shoulder = step(chest, figure.trunk + outwardDeg, width.shoulders);
    const elbow = step(shoulder, arm[0], BONE.upperArm);
    const hip = step(pelvis, figure.trunk + outwardDeg, width.hips);
    const knee = step(hip, leg[0], BONE.thigh);
    return {
      eye: step(brow, figure.head + outwardDeg, width.ears / 2),
      ear: step(head, figure.head + outwardDeg, width.ears),
      shoulder,
      elbow,
      wrist: step(elbow, arm[1], BONE.forearm),
      hip,
      knee,
      ankle: step(knee, leg[1], BONE.shin),
    };
  };
  const left = half(-90, figure.leftArm, figure.leftLeg);
  const right = half(90, figure.rightArm, figure.rightLeg);
  const pairs = [
    'eye',
    'ear',
    'shoulder',
    'elbow',
    'wrist',
    'hip',
    'knee',
    'ankle',
  ] as const;
  const points = [nose, ...pairs.flatMap((part) => [left[part], right[part]])];

  const bounds = boundsOf(points);
  const middle = (bounds.left + bounds.right) / 2;
  return points.map(({ x, y }) => ({
    x: 0.5 - (x - middle),
    y: 1 - (bounds.bottom - y),
  }));
}
