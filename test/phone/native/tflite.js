import { readFileSync } from 'node:fs';
import { TYPE } from '../../../scripts/models/graphs/editGraph';
import { SHIPPED_MODELS } from '../../../scripts/models/modelFiles';
import { readModel } from '../../../scripts/models/format/tflite';
import { NATIVE } from './workletRuntime';

const inputsByModel = {};

function readInputs(name) {
  const [{ tensors, inputs }] = readModel(readFileSync(SHIPPED_MODELS[name])).graphs;
  return Array.from(inputs, (index) => ({
    shape: [...tensors[index].shape],
    Numbers: tensors[index].type === TYPE.uint8 ? Uint8Array : Float32Array,
  }));
}

/** What fast-tflite's native side holds. `infer(name, inputs)` plays the interpreter. */
export const tflite = {};

export function resetTflite() {
  Object.assign(tflite, { canLoad: true, loads: 0, infer: () => [] });
}

export async function loadTensorflowModel({ testUri }, delegates) {
  if (!(await tflite.canLoad) || delegates.length > 0) {
    throw new Error('Failed to create TFLite interpreter!');
  }
  tflite.loads += 1;
  const [, name] = /(\w+)\.tflite$/.exec(testUri);
  const inputs = (inputsByModel[name] ??= readInputs(name));
  const outputs = [];
  return {
    [NATIVE]: true,
    inputs,
    // An input of the wrong size is ignored, and every run fills the same buffers.
    runSync(buffers) {
      const given = inputs.map(({ Numbers }, at) => new Numbers(buffers[at]));
      const fits = ({ shape }, at) => given[at].length === shape.reduce((a, b) => a * b);
      if (inputs.every(fits)) {
        tflite.infer(name, given).forEach((numbers, index) => {
          outputs[index] ??= new Float32Array(numbers.length);
          outputs[index].set(numbers);
        });
      }
      return outputs.map(({ buffer }) => buffer);
    },
  };
}
