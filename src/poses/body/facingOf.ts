import type { BodyPoint, Facing, Midline } from './body';
import { distance } from '../../vision/geometry';
import { RADIANS_PER_DEGREE, turnDeg } from './geometry';
import { trunkLength } from './midlineOf';

/** How far the nose must lie to one side, as a share of the trunk's length. */
const CLEAR_OFFSET = 0.05;

/**
 * Goes by which side of the neck's line the nose lies on. The trunk's line would lose a
 * head that is tipped back, as in Cobra.
 */
export function facingOf(nose: BodyPoint, midline: Midline): Facing | null {
  const { head, chest, pelvis } = midline;
  if ([nose, head, chest, pelvis].some(({ sight }) => sight !== 'seen')) {
    return null;
  }
  const offset =
    distance(head, nose) * Math.sin(turnDeg(nose, head, chest) * RADIANS_PER_DEGREE);
  if (Math.abs(offset) < CLEAR_OFFSET * trunkLength(midline)) {
    return null;
  }
  return offset > 0 ? 1 : -1;
}
