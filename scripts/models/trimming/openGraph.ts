import type { Model } from '../format/tflite';

export const CODE = { conv: 3, depthwiseConv: 4, pad: 34 };

/** Ways to follow a model's graph, and to leave only some places along a tensor's axis. */
export function openGraph({ graphs, buffers, operatorCodes }: Model) {
  const { tensors = [], operators = [] } = graphs![0]!;
  const codeOf = ({ code = 0 }) => operatorCodes![code]!.code;
  const makerOf = (tensor: number) =>
    operators.find(({ outputs }) => outputs!.includes(tensor))!;
  const bufferOf = (tensor: number) => buffers![tensors[tensor]!.buffer!]!;
  const widthOf = (tensor: number) => tensors[tensor]!.shape!.at(-1)!;

  /** Weights are stored in half precision, and reach their convolution by an operator. */
  const storeOf = (weights: number) => makerOf(weights).inputs![0]!;
  const bitsOf = (weights: number) =>
    new Uint16Array(bufferOf(storeOf(weights)).data!.buffer);

  function keepResults(tensor: number, kept: number[]) {
    return (tensors[tensor]!.shape = tensors[tensor]!.shape!.with(-1, kept.length));
  }

  function keepWeights(tensor: number, axis: 0 | -1, kept: number[]) {
    const stored = storeOf(tensor);
    const shape = tensors[stored]!.shape!;
    const weights = bitsOf(tensor);
    const places = shape.at(axis)!;
    const run = axis === 0 ? weights.length / places : 1;
    const fewer = new Uint16Array((weights.length / places) * kept.length).map(
      (_, at) => {
        const place = Math.floor(at / run);
        const outer = Math.floor(place / kept.length);
        return weights[(outer * places + kept[place % kept.length]!) * run + (at % run)]!;
      },
    );
    bufferOf(stored).data = new Uint8Array(fewer.buffer);
    tensors[stored]!.shape = tensors[tensor]!.shape = shape.with(axis, kept.length);
  }

  return { codeOf, makerOf, bufferOf, widthOf, bitsOf, keepResults, keepWeights };
}
