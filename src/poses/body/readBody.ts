import {
  KEYPOINT_NAMES,
  type Keypoint,
  type KeypointName,
  type PoseFrame,
} from '../../vision/poseFrame';
import { pointOf } from './geometry';
import type { Casting } from '../judging/judgement';
import { TWIN } from './mirror';

const exchanging = (parts: RegExp): KeypointName[] =>
  KEYPOINT_NAMES.map((name) => (parts.test(name) ? TWIN[name] : name));

const ORDER: Record<Casting, readonly KeypointName[]> = {
  asWritten: KEYPOINT_NAMES,
  mirrored: exchanging(/left|right/),
  armsMirrored: exchanging(/shoulder|elbow|wrist/),
  legsMirrored: exchanging(/hip|knee|ankle/),
};

/** The keypoints in pixels, each in the place of the part that it plays in the rules. */
export const readBody = (frame: PoseFrame, casting: Casting): Keypoint[] =>
  ORDER[casting].map((name) => {
    const { x, y, confidence } = pointOf(frame.keypoints, name);
    return { name, x: x * frame.width, y: y * frame.height, confidence };
  });
