import type { TfliteModel } from 'react-native-fast-tflite';
import type { RunModel } from '../../vision/poseModels';

export function toRunModel(model: TfliteModel): RunModel {
  'worklet';
  const length = model.inputs[0]?.shape.reduce((product, side) => product * side);
  return (input) => {
    // fast-tflite would ignore the input and repeat its last answer.
    if (input.buffer.byteLength / input.BYTES_PER_ELEMENT !== length) {
      throw new Error(`The model takes a buffer of exactly ${length} numbers`);
    }
    return model.runSync([input.buffer]).map((output) => new Float32Array(output));
  };
}
