import type { Crop } from './crop';
import type { Pixels } from './pixels';
import { KEYPOINT_NAMES, type PoseFrame } from './poseFrame';
import type { ModelName, PoseModels } from './poseModels';
import { FINDER_SIDE, readFinder } from './readFinder';
import { LANDMARKS_SIDE, readLandmarks, type Joint } from './readLandmarks';
import { createInputTensor, sampleCrop, type InputTensor } from './sampleCrop';

export interface Tracker {
  inputs: Record<ModelName, InputTensor>;
  crop: Crop | null;
}

/** A model run that a frame is waiting for, and how the frame goes on after it. */
export interface Inference {
  model: ModelName;
  input: Float32Array<ArrayBuffer>;
  resume: (outputs: Float32Array[]) => Inference | PoseFrame;
}

export function createTracker(): Tracker {
  'worklet';
  return {
    inputs: {
      finder: createInputTensor(FINDER_SIDE, -1),
      landmarks: createInputTensor(LANDMARKS_SIDE, 0),
    },
    crop: null,
  };
}

function toPoseFrame(joints: Joint[], pixels: Pixels, timestampMs: number): PoseFrame {
  'worklet';
  const { width, height } = pixels;
  const keypoints = KEYPOINT_NAMES.map((name, index) => {
    const joint = joints[index] ?? { x: 0, y: 0, confidence: 0 };
    const x = joint.x / width;
    const y = joint.y / height;
    const inFrame = x >= 0 && x <= 1 && y >= 0 && y <= 1;
    return { name, x, y, confidence: inFrame ? joint.confidence : 0 };
  });
  return { timestampMs, width, height, keypoints };
}

/** Starts on a picture. For runtimes that can't run a model synchronously. */
export function beginFrame(
  tracker: Tracker,
  pixels: Pixels,
  timestampMs: number,
): Inference | PoseFrame {
  'worklet';
  const follow = (crop: Crop): Inference => ({
    model: 'landmarks',
    input: sampleCrop(pixels, crop, tracker.inputs.landmarks),
    resume: (outputs) => {
      const body = readLandmarks(outputs, crop);
      const present = body.presence >= 0.5;
      tracker.crop = present ? body.crop : null;
      return toPoseFrame(present ? body.joints : [], pixels, timestampMs);
    },
  });
  if (tracker.crop) {
    return follow(tracker.crop);
  }
  const { width, height } = pixels;
  const view = { x: width / 2, y: height / 2, side: Math.max(width, height), turn: 0 };
  return {
    model: 'finder',
    input: sampleCrop(pixels, view, tracker.inputs.finder),
    resume: (outputs) => {
      const { score, crop } = readFinder(outputs, view);
      return score >= 0.5 ? follow(crop) : toPoseFrame([], pixels, timestampMs);
    },
  };
}

/** Finds or follows the person in the next picture from one camera. */
export function trackPose(
  tracker: Tracker,
  models: PoseModels,
  pixels: Pixels,
  timestampMs: number,
): PoseFrame {
  'worklet';
  let step = beginFrame(tracker, pixels, timestampMs);
  while ('resume' in step) {
    step = step.resume(models[step.model](step.input));
  }
  return step;
}
