import { buildOutline } from '../../src/poses/drawing/buildOutline';
import type { PoseDefinition } from '../../src/poses/definition';
import type { Figure } from '../../src/poses/drawing/figure';
import { pointOf } from '../../src/poses/body/geometry';
import type { Posture, FrameSize } from './posture';
import { poseBody } from './poseBody';

/** The pose with some bones pointing elsewhere, and its leading foot where it was. */
export function changedBody(
  pose: PoseDefinition,
  changes: Partial<Figure>,
  frameSize: FrameSize,
): Posture {
  const changed = buildOutline({ ...pose, figure: { ...pose.figure, ...changes } });
  const foot = `${pose.side ?? 'left'}_ankle` as const;
  const shift = pointOf(pose.outline, foot).x - pointOf(changed, foot).x;
  return poseBody(
    { outline: changed.map(({ x, y }) => ({ x: x + shift, y })) },
    frameSize,
  );
}
