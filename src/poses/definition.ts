import type { KeypointName, Point } from '../vision/poseFrame';

export type Side = 'left' | 'right';

/** How to stand to the phone: facing it, or side-on. */
export type PoseView = 'front' | 'side';

/**
 * How the rules' left and right apply to the body in view.
 * - named: to the person's own left and right.
 * - nearer: the halves are alike, so the rules name the left and the better-seen is judged.
 * - either: the model confuses left and right here, so either limb may play each part.
 */
export type Halves = 'named' | 'nearer' | 'either';

export interface Cue {
  id: string;
  text: string;
  /** The joint to ring. */
  joint: KeypointName;
  /** Said instead when the other limb has the same fault. */
  both?: Omit<Cue, 'joint'>;
}

export interface Angle {
  joint: KeypointName;
  /** 'plumb' is a virtual point straight above the joint. */
  from: KeypointName | 'plumb';
  to: KeypointName;
}

export interface AngleRule extends Angle {
  name: string;
  targetDeg: number;
  toleranceDeg: number;
  cueId: string;
  /** Said instead of `cueId` when the angle is over the target. */
  overCueId?: string;
}

export type Limb = [upperDeg: number, lowerDeg: number];

/**
 * Where each bone points in the figure that the user sees, as in a mirror: 0 is up, 90 is
 * right, 180 is down and -90 is left. Side-on figures face right when upright.
 */
export interface Figure {
  trunk: number;
  /** How far the spine turns clockwise on its way from the hips to the shoulders. */
  bend?: number;
  head: number;
  leftArm: Limb;
  rightArm: Limb;
  leftLeg: Limb;
  rightLeg: Limb;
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
  /** What the outline is built from. Both sides of a pose hold the left side's. */
  figure: Figure;
}

/** A pose as the library lists it: one definition, or a left and a right. */
export interface LibraryEntry {
  id: string;
  sides: [PoseDefinition] | [left: PoseDefinition, right: PoseDefinition];
}
