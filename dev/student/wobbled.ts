import type { PoseFrame } from '../../src/vision/poseFrame';

const QUICKEST_MS = 1900;
/** Each coordinate is this much slower than the last, so that no two keep in step. */
const SLOWER_MS = 83;

/** Someone at the very edge of a rule then drifts in and out of it, as real people do. */
export function wobbled(frame: PoseFrame, px: number): PoseFrame {
  const drift = (coordinate: number) =>
    px *
    Math.sin((2 * Math.PI * frame.timestampMs) / (QUICKEST_MS + coordinate * SLOWER_MS));
  const keypoints = frame.keypoints.map((point, index) => ({
    ...point,
    x: point.x + drift(2 * index) / frame.width,
    y: point.y + drift(2 * index + 1) / frame.height,
  }));
  return { ...frame, keypoints };
}
