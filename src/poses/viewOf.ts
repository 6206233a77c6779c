import { SEEN_CONFIDENCE, type PoseFrame } from '../vision/poseFrame';
import type { PoseView } from './definition';
import { distance, pointOf } from './geometry';
import { readBody } from './readBody';

/** The shoulders' width in the picture, as a share of the trunk's length. */
const SIDE_ON_BELOW = 0.3;
const FACING_ABOVE = 0.5;

/** How the person is turned to the phone; null when in between, or not seen. */
export function viewOf(frame: PoseFrame): PoseView | null {
  const body = readBody(frame, 'asWritten');
  const left = pointOf(body, 'left_shoulder');
  const right = pointOf(body, 'right_shoulder');
  const leftHip = pointOf(body, 'left_hip');
  const rightHip = pointOf(body, 'right_hip');
  if (
    [left, right, leftHip, rightHip].some((point) => point.confidence < SEEN_CONFIDENCE)
  ) {
    return null;
  }
  const trunkLength = (distance(left, leftHip) + distance(right, rightHip)) / 2;
  const breadth = distance(left, right) / trunkLength;
  if (breadth < SIDE_ON_BELOW) {
    return 'side';
  }
  return breadth > FACING_ABOVE ? 'front' : null;
}
