import { array, mixed, number, object } from 'yup';
import { KEYPOINT_NAMES, type PoseFrame } from '../../src/vision/poseFrame';
import { readJson } from './readJson';

const ROW_LENGTH = 1 + 3 * KEYPOINT_NAMES.length;

const isRow = (row: unknown): row is [timestampMs: number, ...number[]] =>
  Array.isArray(row) && row.length === ROW_LENGTH && row.every(Number.isFinite);

const trace = object({
  width: number().positive().required(),
  height: number().positive().required(),
  frames: array(
    mixed(isRow).required().typeError(`\${path} must be ${ROW_LENGTH} numbers`),
  )
    .min(1)
    .required(),
});

/** A take that is kept as keypoints: each row is a time, then x, y and confidence for each. */
export function readTrace(file: string): PoseFrame[] {
  const { width, height, frames } = readJson(file, trace);
  return frames
    .sort(([a], [b]) => a - b)
    .map(([timestampMs, ...values]) => ({
      timestampMs,
      width,
      height,
      keypoints: KEYPOINT_NAMES.map((name, index) => {
        const [x = 0, y = 0, confidence = 0] = values.slice(3 * index);
        return { name, x, y, confidence };
      }),
    }));
}
