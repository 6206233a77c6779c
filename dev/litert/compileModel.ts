import { loadAndCompile, Tensor } from '@litertjs/core';
import type { ModelInput, ModelOutput } from '../../src/vision/poseModels';

export type RunModelAsync = (inputs: ModelInput[]) => Promise<ModelOutput[]>;

/** Compiles a model, from its bytes or its address. `loadLiteRt` must have finished. */
export async function compileModel(source: Uint8Array | string): Promise<RunModelAsync> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const details = model.getInputDetails();

  return async (inputs) => {
    // Tensors live in WebAssembly memory, which no garbage collector frees.
    const tensors = inputs.map((input, at) => new Tensor(input, details[at]?.shape));
    const outputs = await model
      .run(tensors)
      .finally(() => tensors.forEach((tensor) => tensor.delete()));
    return outputs.map((output) => {
      const values = output.toTypedArray() as ModelOutput;
      output.delete();
      return values;
    });
  };
}
