import type { PoseDefinition } from './definition';

/** 'Tree, left side' or 'Mountain'. */
export const poseTitle = ({
  name,
  side,
}: Pick<PoseDefinition, 'name' | 'side'>): string =>
  side ? `${name}, ${side} side` : name;
