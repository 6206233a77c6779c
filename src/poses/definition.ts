import type { KeypointName, Point } from '../vision/poseFrame';

export type Side = 'left' | 'right';

/** How to stand to the phone: facing it, or side-on. */
export type PoseView = 'front' | 'side';

export interface Cue {
  id: string;
  text: string;
}

export interface AngleRule {
  joint: KeypointName;
  /** 'plumb' is a virtual point straight above the joint. */
  from: KeypointName | 'plumb';
  to: KeypointName;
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
  sanskritName: string;
  side: Side | null;
  view: PoseView;
  /** Longer than it is tall, so best seen with the phone in landscape. */
  onFloor: boolean;
  /** One or two short spoken sentences on how to get into the pose. */
  wayIn: string;
  difficulty: 1 | 2 | 3;
  idealDurationSec: number;
  requiredKeypoints: KeypointName[];
  rules: AngleRule[];
  cues: Cue[];
  /** The 17 keypoints as a camera sees them, unmirrored, within a unit square. */
  outline: Point[];
}

/** A pose as the library lists it: one definition, or a left and a right. */
export interface LibraryEntry {
  id: string;
  variants: [PoseDefinition] | [left: PoseDefinition, right: PoseDefinition];
}
