import type { PoseDefinition } from '../../poses/definition';
import { figurePaths } from './figurePaths';

/** The side of the square that a pose is drawn in. The lengths below share its unit. */
export const CANVAS = 100;
const MARGIN = 6;
const LIMB_WIDTH = 4.6;
const FLOOR_WIDTH = 1.8;
const FAR_OPACITY = 0.4;
const FLOOR_OPACITY = 0.28;

export interface Stroke {
  part: string;
  d: string;
  width: number;
  opacity: number;
  filled: boolean;
}

/** A pose's drawing from back to front, as the user would see themselves in a mirror. */
export function poseStrokes({ outline, view, side }: PoseDefinition): Stroke[] {
  const span = CANVAS - 2 * MARGIN;
  const points = outline.map(({ x, y }) => ({
    x: MARGIN + (1 - x) * span,
    y: MARGIN + y * span,
  }));
  const farSide = side === 'right' ? 'left' : 'right';
  const { near, far, head } = figurePaths(points, view === 'side' ? farSide : null);
  const floor = `M${MARGIN} ${MARGIN + span + (LIMB_WIDTH + FLOOR_WIDTH) / 2}h${span}`;

  return [
    {
      part: 'floor',
      d: floor,
      width: FLOOR_WIDTH,
      opacity: FLOOR_OPACITY,
      filled: false,
    },
    { part: 'far', d: far, width: LIMB_WIDTH, opacity: FAR_OPACITY, filled: false },
    { part: 'near', d: near, width: LIMB_WIDTH, opacity: 1, filled: false },
    { part: 'head', d: head, width: LIMB_WIDTH, opacity: 1, filled: true },
  ].filter(({ d }) => d !== '');
}
