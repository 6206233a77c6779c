import type { BodyPoint, Facing } from './body';
import { midpointOf } from './midpoints';
import { pointOf } from './geometry';

/** How far the nose must lie to one side of the ears, as a share of the trunk's length. */
const CLEAR_OFFSET = 0.08;

/** Goes by which side of the trunk's line the nose lies on, from the ears. */
export function facingOf(points: BodyPoint[]): Facing | null {
  const nose = pointOf(points, 'nose');
  const head = midpointOf(points, 'head');
  const chest = midpointOf(points, 'chest');
  const pelvis = midpointOf(points, 'pelvis');
  if ([nose, head, chest, pelvis].some(({ sight }) => sight !== 'seen')) {
    return null;
  }
  const trunkX = chest.x - pelvis.x;
  const trunkY = chest.y - pelvis.y;
  const offset =
    (trunkX * (nose.y - head.y) - trunkY * (nose.x - head.x)) /
    (trunkX ** 2 + trunkY ** 2);
  if (Math.abs(offset) >= CLEAR_OFFSET) {
    return offset > 0 ? 1 : -1;
  }
  return null;
}
