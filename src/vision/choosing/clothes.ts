import { HIP, KNEE, SHOULDER } from '../geometry';
import type { Pixels } from '../pixels';
import type { Point } from '../poseFrame';

/** Lines between joints: a cross on the trunk, then the two thighs. */
const STROKES = [
  [SHOULDER, HIP + 1],
  [SHOULDER + 1, HIP],
  [HIP, KNEE],
  [HIP + 1, KNEE + 1],
] as const;
const STOPS = [0.25, 0.34, 0.45, 0.52, 0.64, 0.75];
/** Added to both levels in a comparison, so that noise in the dark counts for little. */
const BLACK_LEVEL = 60;

/** The mean red, green and blue of the top, and then of the trousers, in either order. */
export type Clothes = number[];

export function clothesOf(joints: Point[], pixels: Pixels): Clothes {
  'worklet';
  const { data, width, height, bytesPerRow, mirrored } = pixels;
  const sums = [0, 0, 0, 0, 0, 0];
  STROKES.forEach((ends, stroke) => {
    const from = joints[ends[0]]!;
    const to = joints[ends[1]]!;
    const garment = stroke < 2 ? 0 : 3;
    STOPS.forEach((along) => {
      const x = Math.min(Math.max(from.x + (to.x - from.x) * along, 0), width - 1);
      const y = Math.min(Math.max(from.y + (to.y - from.y) * along, 0), height - 1);
      const column = mirrored ? width - 1 - Math.floor(x) : Math.floor(x);
      const at = Math.floor(y) * bytesPerRow + column * 4;
      for (let channel = 0; channel < 3; channel++) {
        sums[garment + channel]! += data[at + channel]!;
      }
    });
  });
  return sums.map((sum) => sum / (2 * STOPS.length));
}

/** About 0.05 for the same clothes a moment later, and 0.4 for another outfit. */
export function clothesGap(one: Clothes, other: Clothes): number {
  'worklet';
  const total = one.reduce(
    (sum, level, at) =>
      sum + Math.abs(Math.log((level + BLACK_LEVEL) / (other[at]! + BLACK_LEVEL))),
    0,
  );
  return total / one.length;
}
