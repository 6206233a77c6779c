import { circle, figurePaths } from '../../components/figure/figurePaths';
import type { Mark, SkeletonPoints } from './skeletonPoints';

const RADIUS = { neutral: 4, good: 7, off: 11, fix: 24 };

export function skeletonPaths(points: SkeletonPoints) {
  'worklet';
  const circles = (mark: Mark, radius: number) =>
    points.map((point) => (point?.mark === mark ? circle(point, radius) : '')).join('');
  const { near, head } = figurePaths(points);
  return {
    body: near + head + circles('neutral', RADIUS.neutral),
    good: circles('good', RADIUS.good),
    off: circles('off', RADIUS.off) + circles('fix', RADIUS.off),
    ring: circles('fix', RADIUS.fix),
  };
}
