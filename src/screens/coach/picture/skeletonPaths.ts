import { circle, figurePaths } from '../../../components/figure/figurePaths';
import type { SkeletonPoints } from './skeletonPoints';

const RADIUS = { neutral: 4, good: 7, off: 11 };
const RING_RADIUS = 24;

export function skeletonPaths(points: SkeletonPoints) {
  'worklet';
  const dots = (mark: keyof typeof RADIUS) =>
    points
      .map((point) => (point?.mark === mark ? circle(point, RADIUS[mark]) : ''))
      .join('');
  const ringed = points.find((point) => point?.isRinged);
  const { near, head } = figurePaths(points);
  return {
    body: near + head + dots('neutral'),
    good: dots('good'),
    off: dots('off'),
    ring: ringed ? circle(ringed, RING_RADIUS) : '',
  };
}
