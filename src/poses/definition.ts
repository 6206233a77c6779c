import type { KeypointName, Point } from '../vision/poseFrame';
import type { Attitude } from './body/body';
import type { Caution } from './cues/cautions';
import type { PoseCue } from './cues/cue';
import type { Figure } from './drawing/figure';
import type { AngleRule, Part } from './rule';

export type Side = 'left' | 'right';

/** How to stand to the phone: facing it, or side-on. */
export type PoseView = 'front' | 'side';

/**
 * How the rules' left and right apply to the body in view.
 * - alike: the pose is the same on both halves.
 * - named: the model's left and right are taken as they come.
 * - pictured: the model confuses them, but the way the pose points in the picture tells.
 * - either: nothing tells them apart, so either limb may play each part.
 */
export type Halves = 'alike' | 'named' | 'pictured' | 'either';

export type FormName = 'full' | 'gentle';

export interface PoseForm {
  /** Where a rule is for both halves, either will do, and the left is listed. */
  requiredKeypoints: KeypointName[];
  /** What is asked for. The pose's `parts` also hold what else is accepted. */
  rules: AngleRule[];
  /** The 17 keypoints as a camera sees them, unmirrored, within a unit square. */
  outline: Point[];
  /** What the outline is built from. Both sides of a pose hold the left side's. */
  figure: Figure;
}

export interface GentleForm extends PoseForm {
  /** How to get there. */
  line: string;
  /** It counts from the start, since nobody is asked for a deeper backbend. */
  isAlwaysOpen: boolean;
}

/** Where a pose is entered from. */
export interface Stance {
  id: string;
  line: string;
  /** Someone in one of these has plainly not taken it. */
  ruledOutBy: Attitude[];
}

export interface PoseDefinition extends PoseForm {
  /** 'mountain', or 'tree-left' for one side of a one-sided pose. */
  id: string;
  /** Without the side: 'Tree'. */
  name: string;
  /** For a speech engine, which may spell out a numeral: 'Warrior Two'. */
  spokenName: string;
  sanskritName: string;
  kind: 'active' | 'balance' | 'moving' | 'resting';
  side: Side | null;
  /** False where either side counts. */
  sideIsChecked: boolean;
  view: PoseView;
  halves: Halves;
  /** Low on the mat, and mostly best seen with the phone in landscape. */
  onFloor: boolean;
  difficulty: 1 | 2 | 3;
  idealDurationSec: number;

  stance: Stance;
  /** One or two sentences that lead from the stance into the pose. */
  wayIn: string[];
  /** The whole way in, straight after the pose's other side. */
  otherSide: string | null;
  caution: Caution | null;
  /** The caution, or how to move, for someone whose hold begins before they have heard it. */
  inBrief?: string;
  wayOut: string | null;

  parts: Part[];
  cues: PoseCue[];
  /** Someone who needs every cue of one such set, even in the gentle form, has come out. */
  outWhen: string[][];
  gentle: GentleForm | null;
}

/** A pose as the library lists it: one definition, or a left and a right. */
export interface LibraryEntry {
  id: string;
  sides: [PoseDefinition] | [left: PoseDefinition, right: PoseDefinition];
}
