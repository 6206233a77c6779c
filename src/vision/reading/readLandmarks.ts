import {
  FURTHEST_ANSWER,
  isSound,
  offCentre,
  pointInPicture,
  type Crop,
  type Placement,
} from '../crop';
import type { Size } from '../pixels';
import type { Point } from '../poseFrame';
import { pickOutput, sigmoid } from '../poseModels';
import { SAMPLE_SIDE } from '../sampling/samplerTensors';
import { gradeJoints, type Grade } from './gradeJoints';
import { supportOf } from './supportOf';

/** The 17 keypoints, the hips and the crown: scripts/models cuts BlazePose's others. */
const LANDMARK_COUNT = 19;
/** x, y, z, visibility, presence. */
const VALUES_PER_LANDMARK = 5;
const LANDMARKS = [0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 13, 14, 15, 16];
/** In a flipped crop, the model takes left for right. */
const FLIPPED_LANDMARKS = [0, 2, 1, 4, 3, 6, 5, 8, 7, 10, 9, 12, 11, 14, 13, 16, 15];
const HIPS_LANDMARK = 17;
const CROWN_LANDMARK = 18;

const HEATMAP_SIDE = 64;
const HEAT_REACH_CELLS = 5;
const MIN_PEAK_HEAT = 0.2;
/** Most cells are colder than this, and would weigh next to nothing. */
const COLD_LOGIT = -2.5;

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

export interface Landmarks extends Placement, Grade {
  joints: Joint[];
  support: number[];
  /** The model's own chance that the crop holds a person. Furniture can score 1. */
  presence: number;
}

/** Moves a point, in heatmap cells, to the centre of the heat round it. */
function refine(heatmap: Float32Array, landmark: number, point: Point) {
  'worklet';
  const left = Math.max(Math.round(point.x) - HEAT_REACH_CELLS, 0);
  const top = Math.max(Math.round(point.y) - HEAT_REACH_CELLS, 0);
  const right = Math.min(Math.round(point.x) + HEAT_REACH_CELLS, HEATMAP_SIDE - 1);
  const bottom = Math.min(Math.round(point.y) + HEAT_REACH_CELLS, HEATMAP_SIDE - 1);
  let peak = 0;
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  for (let y = top; y <= bottom; y++) {
    let at = (y * HEATMAP_SIDE + left) * LANDMARK_COUNT + landmark;
    for (let x = left; x <= right; x++, at += LANDMARK_COUNT) {
      if (heatmap[at]! > COLD_LOGIT) {
        const heat = sigmoid(heatmap[at]!);
        // Squared, so that the peak outweighs the faint glow along a limb.
        const weight = heat * heat;
        peak = heat > peak ? heat : peak;
        total += weight;
        sumX += weight * x;
        sumY += weight * y;
      }
    }
  }
  return {
    heat: peak,
    cell: peak < MIN_PEAK_HEAT ? point : { x: sumX / total, y: sumY / total },
  };
}

/** The body that the landmark model saw in `crop`. It keeps nothing of `outputs`. */
export function readLandmarks(
  outputs: Float32Array[],
  crop: Crop,
  picture: Size,
): Landmarks {
  'worklet';
  const values = pickOutput(outputs, LANDMARKS_OUTPUTS.values);
  const heatmap = pickOutput(outputs, LANDMARKS_OUTPUTS.heatmap);
  const value = (landmark: number, at: number) =>
    values[landmark * VALUES_PER_LANDMARK + at]!;
  const cellOf = (landmark: number) => ({
    x: (value(landmark, 0) * HEATMAP_SIDE) / SAMPLE_SIDE,
    y: (value(landmark, 1) * HEATMAP_SIDE) / SAMPLE_SIDE,
  });
  const inPicture = (cell: Point) =>
    pointInPicture(crop, cell.x / HEATMAP_SIDE, cell.y / HEATMAP_SIDE);

  const joints = (crop.flipped ? FLIPPED_LANDMARKS : LANDMARKS).map((landmark) => {
    const { heat, cell } = refine(heatmap, landmark, cellOf(landmark));
    const point = inPicture(cell);
    const visible = value(landmark, 3);
    const present = value(landmark, 4);
    const makesSense =
      Number.isFinite(visible + present) && offCentre(crop, point) < FURTHEST_ANSWER;
    if (!makesSense) {
      return { x: crop.x, y: crop.y, confidence: 0, heat: 0, inView: true };
    }
    const { x, y } = point;
    const confidence = sigmoid(Math.min(visible, present));
    // The model confidently invents limbs beyond the edge of the picture.
    const inView = x >= 0 && x <= picture.width && y >= 0 && y <= picture.height;
    return { x, y, confidence: inView ? confidence : 0, heat, inView };
  });

  const place = {
    hips: inPicture(cellOf(HIPS_LANDMARK)),
    crown: inPicture(cellOf(CROWN_LANDMARK)),
  };
  const presence = pickOutput(outputs, LANDMARKS_OUTPUTS.presence)[0]!;
  return {
    ...place,
    joints,
    support: supportOf(joints),
    presence: presence <= 1 && isSound(place, crop) ? presence : 0,
    ...gradeJoints(joints),
  };
}
