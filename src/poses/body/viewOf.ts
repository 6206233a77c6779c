import { SEEN_CONFIDENCE, type PoseFrame } from '../../vision/poseFrame';
import type { PoseView } from '../definition';
import { distance, pointOf } from './geometry';
import { readBody } from './readBody';

// The widths of the shoulders and the hips together, as a share of the trunk's length.
const SIDE_ON_BELOW = 0.3;
const FACING_ABOVE = 0.7;
/** A trunk tipped further across the picture may be side-on with the chest open. */
const MAX_FACING_LEAN = 0.35;

/** How the person is turned to the phone; null when that isn't clear. */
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
  const breadth = (distance(left, right) + distance(leftHip, rightHip)) / trunkLength;
  if (breadth < SIDE_ON_BELOW) {
    // Feet wide across the picture are already placed right for a pose that faces it.
    const stride = distance(pointOf(body, 'left_ankle'), pointOf(body, 'right_ankle'));
    return stride < trunkLength ? 'side' : null;
  }
  const lean = Math.abs(left.x + right.x - leftHip.x - rightHip.x) / 2 / trunkLength;
  return breadth > FACING_ABOVE && lean < MAX_FACING_LEAN ? 'front' : null;
}
