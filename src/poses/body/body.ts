import type { Keypoint, KeypointName } from '../../vision/poseFrame';
import type { PoseView } from '../definition';

/** A joint that isn't seen is either hidden within the picture, or outside it. */
export type JointSight = 'seen' | 'hidden' | 'outside';

/** In pixels, so that angles are true whatever the frame's shape. */
export interface BodyPoint extends Keypoint {
  sight: JointSight;
}

/** Virtual points half way between the ears, the shoulders and the hips. */
export type Midline = Record<'head' | 'chest' | 'pelvis', BodyPoint>;

export type PointName = KeypointName | keyof Midline;

/**
 * The way across the picture that the chest would point if the body were turned upright:
 * 1 is right and -1 is left. On the floor, it tells face up from face down.
 */
export type Facing = 1 | -1;

export type Attitude = 'standing' | 'sitting' | 'faceUp' | 'faceDown';

/** All that the rules need to know of one frame. What isn't clear is null. */
export interface Body {
  points: BodyPoint[];
  midline: Midline;
  facing: Facing | null;
  /** How the person is turned to the phone. */
  view: PoseView | null;
  attitude: Attitude | null;
}
