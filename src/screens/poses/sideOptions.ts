import type { LibraryEntry, PoseDefinition, Side } from '../../poses/definition';
import { poseTitle } from '../../poses/poseTitle';

export type SideChoice = Side | 'both';

export const SIDE_OPTIONS: { value: SideChoice; label: string }[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'both', label: 'Both' },
];

export const isOneSided = (entry: LibraryEntry): boolean => entry.sides.length > 1;

export const posesFor = (entry: LibraryEntry, choice: SideChoice): PoseDefinition[] =>
  entry.sides.filter((pose) => choice === 'both' || pose.side === choice);

/** 'Mountain', 'Tree, left side' or 'Tree, both sides'. */
export function choiceTitle(entry: LibraryEntry, choice: SideChoice): string {
  const { name } = entry.sides[0];
  if (choice === 'both') {
    return isOneSided(entry) ? `${name}, both sides` : name;
  }
  return poseTitle({ name, side: choice });
}
