import type { BodyCrop, Crop } from './crop';
import type { Pixels } from './pixels';
import type { PoseFrame } from './poseFrame';
import type { ModelName, ModelOutput, ModelRun } from './poseModels';
import { readFinder, type Sighting } from './reading/readFinder';
import { readLandmarks, type Landmarks } from './reading/readLandmarks';
import { planSample, type Sampling } from './sampling/planSample';

/**
 * A model run that a frame is waiting for, and how the frame goes on after it. The caller
 * runs the model, so the same logic serves a synchronous runtime and an asynchronous one.
 */
interface Inference extends ModelRun {
  resume: (outputs: ModelOutput[]) => Step;
}

export type Step = Inference | PoseFrame;

/** One picture, and what sampling keeps from one to the next. */
export interface Scene {
  pixels: Pixels;
  sampling: Sampling;
}

export interface Reading {
  crop: BodyCrop;
  landmarks: Landmarks;
}

function showCrop(
  { pixels, sampling }: Scene,
  crop: Crop,
  model: ModelName,
  resume: Inference['resume'],
): Step {
  'worklet';
  return {
    ...planSample(sampling, pixels, crop),
    resume: (inputs) => ({ model, inputs, resume }),
  };
}

export function inferSightings(
  scene: Scene,
  view: Crop,
  then: (sightings: Sighting[]) => Step,
): Step {
  'worklet';
  return showCrop(scene, view, 'finder', (outputs) => then(readFinder(outputs, view)));
}

export function inferBody(
  scene: Scene,
  crop: BodyCrop,
  then: (reading: Reading) => Step,
): Step {
  'worklet';
  return showCrop(scene, crop, 'landmarks', (outputs) =>
    then({ crop, landmarks: readLandmarks(outputs, crop, scene.pixels) }),
  );
}
