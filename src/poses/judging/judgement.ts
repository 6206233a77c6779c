import type { KeypointName } from '../../vision/poseFrame';
import type { Cue } from '../cues/cue';
import type { FormName } from '../definition';
import type { Casting } from './casting';

/** Its joint is the person's own, whichever part that played in the rules. */
export interface Correction extends Cue {
  /** 'safety' covers shape too. 'placing' is the stance, the side or the way to turn. */
  kind: 'safety' | 'depth' | 'placing';
}

/** What one frame shows of one pose. */
export interface Judgement {
  /** Every rule passes, bar those that only give tips. */
  matched: boolean;
  /** 'gentle' when that form is open and some part is nearer to it. */
  form: FormName;
  /** The gentle form fits and the full one doesn't, whether or not it is open. */
  isInGentleForm: boolean;
  /** In view and plainly out of the pose, as against in it with a fault. */
  hasLeftPose: boolean;
  /** Required keypoints that aren't seen, and that the user should bring into view. */
  unseen: KeypointName[];
  /** The share of rules within half their tolerance, from 0 to 1. */
  precision: number;
  /** Null in a match, and when what is wrong is that something is out of view. */
  correction: Correction | null;
  /** In a match: what could be better, with what matters most first. */
  tips: Cue[];
  /** Joints that no rule judged in this frame are left out. */
  joints: Partial<Record<KeypointName, 'good' | 'off'>>;
  /** The next frame keeps to this unless another is clearly better. */
  casting: Casting;
}
