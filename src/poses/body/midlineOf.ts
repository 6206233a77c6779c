import type { BodyPoint, Midline } from './body';
import { distance } from '../../vision/geometry';
import { pointOf } from './geometry';

/** One of a pair serves alone if the other isn't seen. */
function between(left: BodyPoint, right: BodyPoint): BodyPoint {
  if (left.sight === 'seen' && right.sight === 'seen') {
    return { ...left, x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
  }
  return right.sight === 'seen' ? right : left;
}

export const midlineOf = (points: BodyPoint[]): Midline => ({
  head: between(pointOf(points, 'left_ear'), pointOf(points, 'right_ear')),
  chest: between(pointOf(points, 'left_shoulder'), pointOf(points, 'right_shoulder')),
  pelvis: between(pointOf(points, 'left_hip'), pointOf(points, 'right_hip')),
});

export const trunkLength = ({ chest, pelvis }: Midline): number =>
  distance(chest, pelvis);
