import type { PoseDefinition } from '../../src/poses/definition';
import type { Posture, FrameSize } from './posture';

const FLOOR_SHARE_OF_HEIGHT = 0.9;
const OUTLINE_SHARE_OF_FRAME = 0.8;

/** Stands an outline on the floor of a frame. Every pose comes out at the same scale. */
export function poseBody(
  { outline }: Pick<PoseDefinition, 'outline'>,
  { width, height }: FrameSize,
): Posture {
  const scale = OUTLINE_SHARE_OF_FRAME * Math.min(width, height);
  return outline.map(({ x, y }) => ({
    x: width / 2 + (x - 0.5) * scale,
    y: height * FLOOR_SHARE_OF_HEIGHT + (y - 1) * scale,
  }));
}
