import type { PoseView } from '../definition';
import { distance } from '../../vision/geometry';
import { pointOf } from './geometry';
import type { BodyPoint } from './body';

// The widths of the shoulders and the hips together, as a share of the trunk's length.
const SIDE_ON_BELOW = 0.3;
const FACING_ABOVE = 0.7;
/** A trunk tipped further across the picture may be side-on with the chest open. */
const MAX_FACING_LEAN = 0.35;

/** How the person is turned to the phone; null when that isn't clear. */
export function viewOf(points: BodyPoint[]): PoseView | null {
  const left = pointOf(points, 'left_shoulder');
  const right = pointOf(points, 'right_shoulder');
  const leftHip = pointOf(points, 'left_hip');
  const rightHip = pointOf(points, 'right_hip');
  if ([left, right, leftHip, rightHip].some(({ sight }) => sight !== 'seen')) {
    return null;
  }
  const trunkLength = (distance(left, leftHip) + distance(right, rightHip)) / 2;
  const breadth = (distance(left, right) + distance(leftHip, rightHip)) / trunkLength;
  if (breadth < SIDE_ON_BELOW) {
    // Feet wide across the picture are already placed right for a pose that faces it.
    const stride = distance(
      pointOf(points, 'left_ankle'),
      pointOf(points, 'right_ankle'),
    );
    return stride < trunkLength ? 'side' : null;
  }
  const lean = Math.abs(left.x + right.x - leftHip.x - rightHip.x) / 2 / trunkLength;
  return breadth > FACING_ABOVE && lean < MAX_FACING_LEAN ? 'front' : null;
}
