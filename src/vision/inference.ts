import type { BodyCrop, Crop } from './crop';
import type { Pixels } from './pixels';
import type { PoseFrame } from './poseFrame';
import type { ModelInput, ModelName } from './poseModels';
import { readFinder, type Sighting } from './readFinder';
import { readLandmarks, type Landmarks } from './readLandmarks';
import { sampleCrop } from './sampleCrop';

/**
 * A model run that a frame is waiting for, and how the frame goes on after it. The caller
 * runs the model, so the same logic serves a synchronous runtime and an asynchronous one.
 */
interface Inference {
  model: ModelName;
  input: ModelInput;
  resume: (outputs: Float32Array[]) => Step;
}

export type Step = Inference | PoseFrame;

/** One picture, and the tensors to sample it into. */
export interface Scene {
  pixels: Pixels;
  inputs: Record<ModelName, ModelInput>;
}

export interface Reading {
  crop: BodyCrop;
  landmarks: Landmarks;
}

export function inferSighting(
  { pixels, inputs }: Scene,
  view: Crop,
  then: (sighting: Sighting) => Step,
): Step {
  'worklet';
  const input = sampleCrop(pixels, view, inputs.finder);
  // The finder reads colours from -1 to 1.
  for (let at = input.length - 1; at >= 0; at--) {
    input[at] = 2 * input[at]! - 1;
  }
  return { model: 'finder', input, resume: (outputs) => then(readFinder(outputs, view)) };
}

export function inferBody(
  { pixels, inputs }: Scene,
  crop: BodyCrop,
  then: (reading: Reading) => Step,
): Step {
  'worklet';
  return {
    model: 'landmarks',
    // The margin round the body's circle is half the crop, and only background.
    input: sampleCrop(pixels, crop, inputs.landmarks, 0.5 / crop.margin),
    resume: (outputs) => then({ crop, landmarks: readLandmarks(outputs, crop, pixels) }),
  };
}
