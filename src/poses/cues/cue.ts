import type { KeypointName } from '../../vision/poseFrame';
import type { Side } from '../definition';
import type { Angle } from '../rule';

export interface Cue {
  /** Logs store it, so it never changes. It means the same movement in every pose. */
  id: string;
  text: string;
  /** The joint to ring. A cue for both halves names the left. */
  joint: KeypointName | null;
}

export interface PoseCue extends Cue {
  purpose: 'align' | 'deepen' | 'guide';
  /** Said instead when only one half of the body is off. */
  oneSided?: Record<Side, PoseCue>;
  /** Said instead while some angle is too small for this cue to be followed safely. */
  detour?: { angle: Angle; underDeg: number; cue: PoseCue };
}

const cueTo =
  (purpose: PoseCue['purpose']) =>
  (id: string, text: string, joint: KeypointName): PoseCue => ({
    id,
    text,
    joint,
    purpose,
  });

/** Mends alignment, so it may always be a tip. */
export const align = cueTo('align');
/** Asks for more effort, so it is a tip only until the gentle form opens. */
export const deepen = cueTo('deepen');
/** Leads into the pose. It is never a tip: it asks for a stretch, or for nothing that matters. */
export const guide = cueTo('guide');

/** The cue, and each that may be said in its place. */
export const wordingsOf = (cue: PoseCue): PoseCue[] => [
  cue,
  ...Object.values(cue.oneSided ?? {}),
  ...(cue.detour ? [cue.detour.cue] : []),
];

/** The first cue of each id. */
export const distinct = (cues: PoseCue[]): PoseCue[] =>
  cues.filter((cue, index) => cues.findIndex(({ id }) => id === cue.id) === index);
