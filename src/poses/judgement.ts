import type { KeypointName } from '../vision/poseFrame';

export interface Correction {
  text: string;
  /** The joint to point at; null for "Switch sides" and for turning to the phone. */
  joint: KeypointName | null;
}

/** What one frame shows of one pose. */
export interface Judgement {
  /** Every rule passes. */
  matched: boolean;
  /** Required keypoints that aren't seen. */
  unseen: KeypointName[];
  /** The share of rules within half their tolerance, from 0 to 1. */
  precision: number;
  /** Null when no rule with seen keypoints fails. */
  correction: Correction | null;
  /** Joints that no rule judged in this frame are left out. */
  joints: Partial<Record<KeypointName, 'good' | 'off'>>;
}
