import type { KeypointName } from '../../vision/poseFrame';

export interface Correction {
  text: string;
  /** The joint to point at; null for "Switch sides" and for turning to the phone. */
  joint: KeypointName | null;
}

/** Which limbs were judged with left and right exchanged. */
export type Casting = 'asWritten' | 'mirrored' | 'armsMirrored' | 'legsMirrored';

/** What one frame shows of one pose. */
export interface Judgement {
  /** Every rule passes. */
  matched: boolean;
  /** Required keypoints that aren't seen, and that the user should bring into view. */
  unseen: KeypointName[];
  /** The share of rules within half their tolerance, from 0 to 1. */
  precision: number;
  /** Null in a match, and when all that is wrong is something out of view. */
  correction: Correction | null;
  /** Joints that no rule judged in this frame are left out. */
  joints: Partial<Record<KeypointName, 'good' | 'off'>>;
  /** The next frame keeps to this unless another casting is clearly better. */
  casting: Casting;
}
