import type { PoseDefinition } from '../../src/poses/definition';

/** The id that one of a pose's cues has on the pose's left side. */
export const onLeftSide = (cueId: string, { side }: PoseDefinition): string =>
  side === 'right'
    ? cueId.replace(/\b(left|right)$/, (limb) => (limb === 'left' ? 'right' : 'left'))
    : cueId;
