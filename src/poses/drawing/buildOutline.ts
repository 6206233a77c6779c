import type { Point } from '../../vision/poseFrame';
import type { PoseDefinition } from '../definition';
import type { Limb } from './figure';
import { boundsOf, RADIANS_PER_DEGREE } from '../body/geometry';

/** As shares of the outline's square, which a body at full stretch just fits. */
const BONE = {
  trunk: 0.26,
  neck: 0.115,
  face: 0.04,
  upperArm: 0.15,
  forearm: 0.14,
  thigh: 0.225,
  shin: 0.225,
};

/** From the midline to each of a pair. Side-on, one hides the other. */
const HALF_WIDTH = {
  front: { shoulders: 0.07, hips: 0.038, ears: 0.035 },
  side: { shoulders: 0, hips: 0, ears: 0 },
};

const PAIRED_PARTS = [
  'eye',
  'ear',
  'shoulder',
  'elbow',
  'wrist',
  'hip',
  'knee',
  'ankle',
] as const;

const step = (from: Point, directionDeg: number, length: number): Point => ({
  x: from.x + Math.sin(directionDeg * RADIANS_PER_DEGREE) * length,
  y: from.y - Math.cos(directionDeg * RADIANS_PER_DEGREE) * length,
});

/** The figure's 17 keypoints as a camera sees them, centred and resting on y = 1. */
export function buildOutline({
  figure,
  view,
  side,
}: Pick<PoseDefinition, 'figure' | 'view' | 'side'>): Point[] {
  const width = HALF_WIDTH[view];
  const halfBend = (figure.bend ?? 0) / 2;
  const pelvis = { x: 0, y: 0 };
  const chest = step(pelvis, figure.trunk, BONE.trunk);
  const head = step(chest, figure.head, BONE.neck);
  const nose = step(head, figure.head + 90, view === 'side' ? BONE.face : 0);
  const brow = step(nose, figure.head, BONE.face / 3);

  const half = (outwardDeg: number, arm: Limb, leg: Limb) => {
    const shoulder = step(chest, figure.trunk + halfBend + outwardDeg, width.shoulders);
    const elbow = step(shoulder, arm[0], BONE.upperArm);
    const hip = step(pelvis, figure.trunk - halfBend + outwardDeg, width.hips);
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
  const halves = side === 'right' ? [right, left] : [left, right];
  const points = [
    nose,
    ...PAIRED_PARTS.flatMap((part) => halves.map((each) => each[part])),
  ];

  const bounds = boundsOf(points);
  const middle = (bounds.left + bounds.right) / 2;
  // A camera sees the mirror image of the figure, and the right side mirrors it back.
  const flip = side === 'right' ? 1 : -1;
  return points.map(({ x, y }) => ({
    x: 0.5 + flip * (x - middle),
    y: 1 - (bounds.bottom - y),
  }));
}
