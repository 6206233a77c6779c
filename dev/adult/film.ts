import { distance } from '../../src/vision/geometry';
import { boundsOf } from '../../src/poses/body/geometry';
import type { Side } from '../../src/poses/definition';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { bodyFrame } from '../body/bodyFrame';
import type { Adult, Half } from './adultIn';
import { keypointsOf } from './keypointsOf';

export interface Shot {
  /** The side that a one-sided pose is done on. */
  side: Side | null;
  /** The edge of the picture that a side-on body faces when it stands up. */
  facing: Side;
  /** The edge of the picture that the outermost joint is just beyond. */
  cutOffAt?: 'top' | 'back';
}

const SIZE = { width: 640, height: 480 };
const PIXELS_PER_CM = 1.9;
const FLOOR_PX = 450;
const CUT_OFF_CM = 8;
/** A far limb that is never further than this from the near one is hidden by it. */
const LIMB_WIDTH_CM = 12;
const HIDDEN_CONFIDENCE = 0.25;
const LIMBS: (keyof Half)[][] = [
  ['elbow', 'wrist'],
  ['knee', 'ankle'],
];

/** What the detector would report of an adult, from a level phone in landscape. */
export function film(adult: Adult, { side, facing, cutOffAt }: Shot): PoseFrame {
  const { left, right, view, form } = adult;
  const points = keypointsOf(adult, side);
  const bounds = boundsOf(points);
  const middleCm =
    cutOffAt === 'back'
      ? bounds.left + CUT_OFF_CM + SIZE.width / 2 / PIXELS_PER_CM
      : (bounds.left + bounds.right) / 2;
  const floorPx =
    cutOffAt === 'top' ? (bounds.bottom - CUT_OFF_CM) * PIXELS_PER_CM : FLOOR_PX;
  const isFlipped =
    view === 'front' ? side === 'right' : (facing === 'left') !== form.faceUp;
  const posture = points.map(({ x, y }) => ({
    x: SIZE.width / 2 + (isFlipped ? -1 : 1) * (x - middleCm) * PIXELS_PER_CM,
    y: floorPx - y * PIXELS_PER_CM,
  }));

  // Someone who faces the left of the picture shows it their left side.
  const far = facing === 'left' ? 'right' : 'left';
  const hidden = LIMBS.filter(
    (limb) =>
      view === 'side' &&
      limb.every((part) => distance(left[part], right[part]) < LIMB_WIDTH_CM),
  ).flatMap((limb) => limb.map((part) => `${far}_${part}`));

  const frame = bodyFrame(posture, SIZE, 0);
  const keypoints = frame.keypoints.map((point) =>
    hidden.includes(point.name) ? { ...point, confidence: HIDDEN_CONFIDENCE } : point,
  );
  return { ...frame, keypoints };
}
