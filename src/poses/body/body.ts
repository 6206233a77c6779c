import type { Keypoint } from '../../vision/poseFrame';
import type { PoseView } from '../definition';

/** A joint that isn't seen is either hidden within the picture, or outside it. */
export type JointSight = 'seen' | 'hidden' | 'outside';

/** In pixels, so that angles are true whatever the frame's shape. */
export interface BodyPoint extends Keypoint {
  sight: JointSight;
}

/**
 * The way across the picture that the chest would point if the body were turned upright:
 * 1 is right and -1 is left. On the floor, it tells face up from face down.
 */
export type Facing = 1 | -1;

/** All that the rules need to know of one frame. */
export interface Body {
  points: BodyPoint[];
  /** Null when it isn't clear, as when looking at the phone. */
  facing: Facing | null;
  /** How the person is turned to the phone; null when that isn't clear. */
  view: PoseView | null;
}
