import { loadAndCompile, Tensor } from '@litertjs/core';
import type { ModelInput } from '../../src/vision/poseModels';

export type RunModelAsync = (input: ModelInput) => Promise<Float32Array[]>;

/** Compiles a model, from its bytes or its address. `loadLiteRt` must have finished. */
export async function compileModel(source: Uint8Array | string): Promise<RunModelAsync> {
  const model = await loadAndCompile(source, { accelerator: 'wasm' });
  const shape = model.getInputDetails()[0]?.shape;

  return async (input) => {
    // Tensors live in WebAssembly memory, which no garbage collector frees.
    const tensor = new Tensor(input, shape);
    const outputs = await model.run(tensor).finally(() => tensor.delete());
    return outputs.map((output) => {
      const values = output.toTypedArray() as Float32Array;
      output.delete();
      return values;
    });
  };
}
