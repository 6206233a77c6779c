import type { TfliteModel } from 'react-native-fast-tflite';
import type { RunModel } from '../../vision/poseModels';

export function toRunModel(model: TfliteModel): RunModel {
  'worklet';
  const lengths = model.inputs.map(({ shape }) =>
    shape.reduce((product, side) => product * side),
  );
  return (inputs) => {
    const buffers = inputs.map(({ buffer, BYTES_PER_ELEMENT }, at) => {
      // fast-tflite would ignore the input and repeat its last answer.
      if (buffer.byteLength / BYTES_PER_ELEMENT !== lengths[at]) {
        throw new Error(`The model takes a buffer of exactly ${lengths[at]} numbers`);
      }
      return buffer;
    });
    return model.runSync(buffers).map((output) => new Float32Array(output));
  };
}
