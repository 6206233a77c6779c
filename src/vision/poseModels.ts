export type ModelOutput = Float32Array<ArrayBuffer>;

/** Covers the whole of its buffer. */
export type ModelInput = ModelOutput | Uint8Array<ArrayBuffer>;

/** Runs a model. The outputs come in any order, and the next run may overwrite them. */
export type RunModel = (inputs: ModelInput[]) => ModelOutput[];

/**
 * BlazePose is two models: one finds a person, the other places their joints. Either
 * sampler cuts their input from the camera's picture, and the soft one quietens grain.
 */
export type ModelName = 'sampler' | 'softSampler' | 'finder' | 'landmarks';

export type PoseModels = Record<ModelName, RunModel>;

export interface ModelRun {
  model: ModelName;
  inputs: ModelInput[];
}

export async function loadEachModel<Source, Loaded>(
  sources: Record<ModelName, Source>,
  load: (source: Source) => Promise<Loaded>,
): Promise<Record<ModelName, Loaded>> {
  const loads = Object.entries(sources).map(async ([name, source]) => [
    name,
    await load(source),
  ]);
  return Object.fromEntries(await Promise.all(loads));
}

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
