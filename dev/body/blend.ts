import type { Point } from '../../src/vision/poseFrame';

/** A body some of the way through a movement that starts and ends gently. */
export function blend<P extends Point>(from: Point[], to: P[], timeShare: number): P[] {
  const share = (1 - Math.cos(Math.PI * Math.min(1, Math.max(0, timeShare)))) / 2;
  return to.map((end, index) => {
    const { x, y } = from[index] ?? end;
    return { ...end, x: x + (end.x - x) * share, y: y + (end.y - y) * share };
  });
}
