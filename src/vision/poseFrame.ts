/** The 17 COCO keypoints, in the order of `PoseFrame.keypoints`. */
export const KEYPOINT_NAMES = [
  'nose',
  'left_eye',
  'right_eye',
  'left_ear',
  'right_ear',
  'left_shoulder',
  'right_shoulder',
  'left_elbow',
  'right_elbow',
  'left_wrist',
  'right_wrist',
  'left_hip',
  'right_hip',
  'left_knee',
  'right_knee',
  'left_ankle',
  'right_ankle',
] as const;

export type KeypointName = (typeof KEYPOINT_NAMES)[number];

export const KEYPOINT_INDEX = Object.fromEntries(
  KEYPOINT_NAMES.map((name, index) => [name, index]),
) as Record<KeypointName, number>;

/** A keypoint counts as seen from this confidence up. */
export const SEEN_CONFIDENCE = 0.5;

export interface Point {
  x: number;
  y: number;
}

/** x and y run from 0 to 1 across the frame. Left and right are the person's own. */
export interface Keypoint extends Point {
  name: KeypointName;
  confidence: number;
}

/**
 * One upright, unmirrored look at the room. It always has all 17 keypoints: with nobody
 * in view, each has no confidence. It lives in memory only.
 */
export interface PoseFrame {
  timestampMs: number;
  width: number;
  height: number;
  keypoints: Keypoint[];
}
