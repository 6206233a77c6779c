import type { KeypointName, Point } from '../vision/poseFrame';

export type Side = 'left' | 'right';

/** How to stand to the phone: facing it, or side-on. */
export type PoseView = 'front' | 'side';

/**
 * How the rules' left and right apply to the body in view.
 * - named: to the person's own left and right.
 * - nearer: the halves are alike, so the rules name the left and the better-seen is judged.
 * - either: side-on the model confuses left and right, so any limb may play either part.
 */
export type Halves = 'named' | 'nearer' | 'either';

export interface Cue {
  id: string;
  text: string;
}

export interface Angle {
  joint: KeypointName;
  /** 'plumb' is a virtual point straight above the joint. */
  from: KeypointName | 'plumb';
  to: KeypointName;
}

export interface AngleRule extends Angle {
  targetDeg: number;
  toleranceDeg: number;
  cueId: string;
  /** Said instead of `cueId` when the angle is over the target. */
  overCueId?: string;
}

export interface PoseDefinition {
  /** 'mountain', or 'tree-left' for one side of a one-sided pose. */
  id: string;
  /** Without the side: 'Tree'. */
  name: string;
  /** For a speech engine, which may spell out a numeral: 'Warrior Two'. */
  spokenName: string;
  sanskritName: string;
  side: Side | null;
  view: PoseView;
  halves: Halves;
  /** Longer than it is tall, so best seen with the phone in landscape. */
  onFloor: boolean;
  /** One or two short spoken sentences on how to get into the pose. */
  wayIn: string;
  difficulty: 1 | 2 | 3;
  idealDurationSec: number;
  requiredKeypoints: KeypointName[];
  rules: AngleRule[];
  /** For a limb that good form can hide. Each joins `rules` while its keypoints are seen. */
  rulesIfSeen: AngleRule[];
  cues: Cue[];
  /** The 17 keypoints as a camera sees them, unmirrored, within a unit square. */
  outline: Point[];
}

/** A pose as the library lists it: one definition, or a left and a right. */
export interface LibraryEntry {
  id: string;
  variants: [PoseDefinition] | [left: PoseDefinition, right: PoseDefinition];
}
