import type { FormName, PoseDefinition } from '../../poses/definition';
import { boundsOf } from '../../poses/body/geometry';
import { figurePaths } from './figurePaths';

/** The side of the square that a pose is drawn in. The lengths below share its unit. */
export const CANVAS = 100;
const SPAN = 88;
const LIMB_WIDTH = 5;
const FLOOR_WIDTH = 1.8;
/** At 0 all poses share one scale, and at 1 each fills the canvas. */
const ZOOM = 0.6;
const FAR_OPACITY = 0.42;
const FLOOR_OPACITY = 0.28;

export interface Stroke {
  part: string;
  d: string;
  width: number;
  opacity: number;
  filled: boolean;
}

/** A pose's drawing from back to front, as the user would see themselves in a mirror. */
export function poseStrokes(pose: PoseDefinition, form: FormName = 'full'): Stroke[] {
  const { view, side } = pose;
  const { outline, figure } = (form === 'gentle' && pose.gentle) || pose;
  const { left, right, top } = boundsOf(outline);
  const height = 1 - top;
  const scale = SPAN * Math.max(right - left, height) ** -ZOOM;
  const floorY = (CANVAS + height * scale) / 2;
  const points = outline.map(({ x, y }) => ({
    x: CANVAS / 2 - (x - 0.5) * scale,
    y: floorY - (1 - y) * scale,
  }));

  const farSide = side === 'right' ? 'left' : 'right';
  const bendDeg = (figure.bend ?? 0) * (side === 'right' ? -1 : 1);
  const paths = figurePaths(points, view === 'side' ? farSide : null, bendDeg);
  const floor = `M${FLOOR_WIDTH} ${floorY + (LIMB_WIDTH + FLOOR_WIDTH) / 2}H${CANVAS - FLOOR_WIDTH}`;
  const line = { width: LIMB_WIDTH, opacity: 1, filled: false };

  return [
    { ...line, part: 'floor', d: floor, width: FLOOR_WIDTH, opacity: FLOOR_OPACITY },
    { ...line, part: 'far', d: paths.far, opacity: FAR_OPACITY },
    { ...line, part: 'near', d: paths.near },
    { ...line, part: 'trunk', d: paths.trunk, filled: true },
    { ...line, part: 'head', d: paths.head, filled: true },
  ].filter(({ d }) => d !== '');
}
