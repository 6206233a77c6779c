/** Covers the whole of its buffer, and is refilled for every run. */
export type ModelInput = Float32Array<ArrayBuffer>;

/** Runs a model. The outputs come in any order, and the next run may overwrite them. */
export type RunModel = (input: ModelInput) => Float32Array[];

/** BlazePose is two models: one finds a person, the other places their joints. */
export interface PoseModels {
  finder: RunModel;
  landmarks: RunModel;
}

export type ModelName = keyof PoseModels;

export function pickOutput(outputs: Float32Array[], length: number): Float32Array {
  'worklet';
  const output = outputs.find((candidate) => candidate.length === length);
  if (!output) {
    throw new Error(`The pose model gave no output of ${length} numbers`);
  }
  return output;
}

export function sigmoid(logit: number): number {
  'worklet';
  return 1 / (1 + Math.exp(-logit));
}
