import { SEEN_CONFIDENCE, type Keypoint, type PoseFrame } from '../../vision/poseFrame';
import { attitudeOf } from './attitudeOf';
import type { Body, JointSight } from './body';
import { facingOf } from './facingOf';
import { pointOf } from './geometry';
import { midlineOf } from './midlineOf';
import { viewOf } from './viewOf';

/** Every test is one that NaN fails. With nobody in view, each keypoint is at 0, 0. */
function sightOf({ x, y, confidence }: Keypoint): JointSight {
  if (x > 0 && x < 1 && y > 0 && y < 1) {
    return confidence >= SEEN_CONFIDENCE && confidence <= 1 ? 'seen' : 'hidden';
  }
  return 'outside';
}

export function measureBody({ keypoints, width, height }: PoseFrame): Body {
  const points = keypoints.map((keypoint) => ({
    name: keypoint.name,
    x: keypoint.x * width,
    y: keypoint.y * height,
    confidence: keypoint.confidence <= 1 ? keypoint.confidence : 0,
    sight: sightOf(keypoint),
  }));
  const midline = midlineOf(points);
  const facing = facingOf(pointOf(points, 'nose'), midline);
  const attitude = attitudeOf(points, midline, facing);
  return { points, midline, facing, view: viewOf(points), attitude };
}
