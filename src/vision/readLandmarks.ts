import { cropAroundBody, pointInPicture, type Crop } from './crop';
import type { Point } from './poseFrame';
import { pickOutput, sigmoid } from './poseModels';

export const LANDMARKS_SIDE = 256;

const LANDMARK_COUNT = 39;
/** x, y, z, visibility, presence. */
const VALUES_PER_LANDMARK = 5;
/** BlazePose's numbers for the 17 keypoints, in their order. */
const KEYPOINT_LANDMARKS = [
  0, 2, 5, 7, 8, 11, 12, 13, 14, 15, 16, 23, 24, 25, 26, 27, 28,
];
const HIPS_LANDMARK = 33;
const CROWN_LANDMARK = 34;

const HEATMAP_SIDE = 64;
const HEAT_REACH_CELLS = 3;
const MIN_PEAK_HEAT = 0.5;

/** The outputs that we read, by their lengths. */
export const LANDMARKS_OUTPUTS = {
  values: LANDMARK_COUNT * VALUES_PER_LANDMARK,
  presence: 1,
  heatmap: HEATMAP_SIDE * HEATMAP_SIDE * LANDMARK_COUNT,
};

/** A keypoint in pixels of the unmirrored picture. */
export interface Joint extends Point {
  confidence: number;
}

export interface Body {
  /** The chance that the crop holds a person at all. */
  presence: number;
  joints: Joint[];
  /** Where to look for this body in the next picture. */
  crop: Crop;
}

/** Moves a point of the crop to the centre of the heat round it, if there is a clear peak. */
function refine(heatmap: Float32Array, landmark: number, point: Point): Point {
  'worklet';
  const column = Math.floor(point.x * HEATMAP_SIDE);
  const row = Math.floor(point.y * HEATMAP_SIDE);
  const right = Math.min(column + HEAT_REACH_CELLS, HEATMAP_SIDE - 1);
  const bottom = Math.min(row + HEAT_REACH_CELLS, HEATMAP_SIDE - 1);
  let peak = 0;
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  for (let y = Math.max(row - HEAT_REACH_CELLS, 0); y <= bottom; y++) {
    for (let x = Math.max(column - HEAT_REACH_CELLS, 0); x <= right; x++) {
      const heat = sigmoid(heatmap[(y * HEATMAP_SIDE + x) * LANDMARK_COUNT + landmark]!);
      peak = Math.max(peak, heat);
      total += heat;
      sumX += heat * x;
      sumY += heat * y;
    }
  }
  return peak < MIN_PEAK_HEAT
    ? point
    : { x: sumX / total / HEATMAP_SIDE, y: sumY / total / HEATMAP_SIDE };
}

/** The body that the landmark model saw in `crop`. It keeps nothing of `outputs`. */
export function readLandmarks(outputs: Float32Array[], crop: Crop): Body {
  'worklet';
  const values = pickOutput(outputs, LANDMARKS_OUTPUTS.values);
  const heatmap = pickOutput(outputs, LANDMARKS_OUTPUTS.heatmap);
  const value = (landmark: number, at: number) =>
    values[landmark * VALUES_PER_LANDMARK + at]!;
  const inCrop = (landmark: number) => ({
    x: value(landmark, 0) / LANDMARKS_SIDE,
    y: value(landmark, 1) / LANDMARKS_SIDE,
  });
  const inPicture = ({ x, y }: Point) => pointInPicture(crop, x, y);

  return {
    presence: pickOutput(outputs, LANDMARKS_OUTPUTS.presence)[0]!,
    joints: KEYPOINT_LANDMARKS.map((landmark) => {
      const { x, y } = inPicture(refine(heatmap, landmark, inCrop(landmark)));
      const confidence = sigmoid(Math.min(value(landmark, 3), value(landmark, 4)));
      return { x, y, confidence };
    }),
    crop: cropAroundBody(
      inPicture(inCrop(HIPS_LANDMARK)),
      inPicture(inCrop(CROWN_LANDMARK)),
    ),
  };
}
