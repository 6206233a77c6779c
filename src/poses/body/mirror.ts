import { KEYPOINT_NAMES, type KeypointName } from '../../vision/poseFrame';

/** The same keypoint on the other half of the body. */
export const TWIN = Object.fromEntries(
  KEYPOINT_NAMES.map((name) => [
    name,
    name.replace(/left|right/, (side) => (side === 'left' ? 'right' : 'left')),
  ]),
) as Record<KeypointName, KeypointName>;
