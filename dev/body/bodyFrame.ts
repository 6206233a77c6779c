import { pointOf } from '../../src/poses/body/geometry';
import { KEYPOINT_NAMES, type PoseFrame } from '../../src/vision/poseFrame';
import type { Posture, FrameSize } from './posture';

/** What the detector would report of a body: no confidence in points beyond the frame. */
export function bodyFrame(
  body: Posture,
  { width, height }: FrameSize,
  timestampMs: number,
  confidence = 0.95,
): PoseFrame {
  const keypoints = KEYPOINT_NAMES.map((name) => {
    const point = pointOf(body, name);
    const x = point.x / width;
    const y = point.y / height;
    const inside = x >= 0 && x <= 1 && y >= 0 && y <= 1;
    return { name, x, y, confidence: inside ? confidence : 0 };
  });
  return { timestampMs, width, height, keypoints };
}
