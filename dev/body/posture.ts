import type { Point, PoseFrame } from '../../src/vision/poseFrame';

/** The 17 keypoints in a frame's pixels, as a camera sees them. */
export type Posture = Point[];

export type FrameSize = Pick<PoseFrame, 'width' | 'height'>;
