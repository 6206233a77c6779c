import type { LibraryEntry, PoseDefinition, Side } from '../../poses/definition';

export type SideChoice = Side | 'both';

export const SIDE_OPTIONS: { value: SideChoice; label: string }[] = [
  { value: 'left', label: 'Left' },
  { value: 'right', label: 'Right' },
  { value: 'both', label: 'Both' },
];

export const isOneSided = (entry: LibraryEntry): boolean => entry.sides.length > 1;

export const posesFor = (entry: LibraryEntry, choice: SideChoice): PoseDefinition[] =>
  entry.sides.filter((pose) => choice === 'both' || pose.side === choice);
