import { NATIVE } from './workletRuntime';

const INPUT_SIDES = { finder: 224, landmarks: 256 };

/** What fast-tflite's native side holds. `infer(name, input)` plays the interpreter. */
export const tflite = {};

export function resetTflite() {
  Object.assign(tflite, { canLoad: true, loads: 0, infer: () => [] });
}

export async function loadTensorflowModel({ testUri }, delegates) {
  if (!tflite.canLoad || delegates.length > 0) {
    throw new Error('Failed to create TFLite interpreter!');
  }
  tflite.loads += 1;
  const [, name] = /(\w+)\.tflite$/.exec(testUri);
  const side = INPUT_SIDES[name];
  const outputs = [];
  return {
    [NATIVE]: true,
    inputs: [{ dataType: 'float32', shape: [1, side, side, 3] }],
    // An input of the wrong size is ignored, and every run fills the same buffers.
    runSync([input]) {
      if (input.byteLength === side * side * 3 * 4) {
        tflite.infer(name, input).forEach((numbers, index) => {
          outputs[index] ??= new Float32Array(numbers.length);
          outputs[index].set(numbers);
        });
      }
      return outputs.map(({ buffer }) => buffer);
    },
  };
}
