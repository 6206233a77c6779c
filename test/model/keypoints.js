import { KEYPOINT_INDEX, SEEN_CONFIDENCE } from '../../src/vision/poseFrame';

export const seenNames = ({ keypoints }) =>
  keypoints
    .filter(({ confidence }) => confidence >= SEEN_CONFIDENCE)
    .map(({ name }) => name);

export const isEmpty = ({ keypoints }) =>
  keypoints.every(({ confidence }) => confidence === 0);

/** How many pixels the worst keypoint of a frame is from where it should be. */
export const worstError = ({ keypoints, width, height }, points) =>
  Math.max(
    ...keypoints.map(({ x, y }, index) =>
      Math.hypot(x * width - points[index].x, y * height - points[index].y),
    ),
  );

export const worstLimbError = (frame, points) =>
  worstError({ ...frame, keypoints: frame.keypoints.slice(-12) }, points.slice(-12));

export function middleOf(points, joint) {
  const left = points[KEYPOINT_INDEX[`left_${joint}`]];
  const right = points[KEYPOINT_INDEX[`right_${joint}`]];
  return { x: (left.x + right.x) / 2, y: (left.y + right.y) / 2 };
}

export const shifted = (points, dx, dy) =>
  points.map(({ x, y }) => ({ x: x + dx, y: y + dy }));

/** The body turned and scaled about its hips. */
export function turned(points, radians, scale = 1) {
  const hips = middleOf(points, 'hip');
  const [cos, sin] = [Math.cos(radians) * scale, Math.sin(radians) * scale];
  return shifted(points, -hips.x, -hips.y).map(({ x, y }) => ({
    x: hips.x + x * cos - y * sin,
    y: hips.y + x * sin + y * cos,
  }));
}
