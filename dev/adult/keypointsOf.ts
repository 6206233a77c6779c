import type { Side } from '../../src/poses/definition';
import { KEYPOINT_NAMES, type Point } from '../../src/vision/poseFrame';
import type { Adult, Half } from './adultIn';

/** The 17 points in centimetres. On a pose's right side, each half plays the other's part. */
export function keypointsOf({ nose, left, right }: Adult, side: Side | null): Point[] {
  const halves = side === 'right' ? { left: right, right: left } : { left, right };
  return KEYPOINT_NAMES.map((name) => {
    const [half, part] = name.split('_') as [Side, keyof Half];
    return name === 'nose' ? nose : halves[half][part];
  });
}
