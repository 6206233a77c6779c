import { narrowSparseIndices } from './narrowSparseIndices';
import type { Model, Tensor } from '../format/tflite';

const lengthOf = ({ shape }: Tensor) => shape!.reduce((product, size) => product * size);

/**
 * Keeps the outputs of the given lengths and whatever feeds them, and leaves out the
 * rest. No operator or weight that stays is changed.
 */
export function trimModel(model: Model, outputLengths: number[]): Model {
  const { tensors = [], inputs = [], outputs = [], operators = [] } = model.graphs![0]!;

  const keptOutputs = outputLengths.map((length) => {
    const output = outputs.find((index) => lengthOf(tensors[index]!) === length);
    if (output === undefined) {
      throw new Error(`The model has no output of ${length} numbers`);
    }
    return output;
  });
  const ends = [...inputs, ...keptOutputs];

  // Operators are stored in running order, so one pass backwards finds all that matter.
  const needed = new Set(ends);
  const keptOperators = [];
  for (const operator of operators.toReversed()) {
    if (operator.outputs!.some((index) => needed.has(index))) {
      operator.inputs!.forEach((index) => needed.add(index));
      keptOperators.unshift(operator);
    }
  }
  const keptTensors = [...needed].sort((a, b) => a - b);
  const renumber = (indices: Iterable<number>) =>
    Int32Array.from(indices, (index) => keptTensors.indexOf(index));

  // Buffer 0 is the empty one, shared by every tensor that holds no weights.
  const buffers: { data?: Uint8Array }[] = [{}];
  const addBuffer = (data?: Uint8Array) => data && buffers.push({ data }) - 1;
  const dataOf = (buffer = 0) => model.buffers![buffer]!.data;

  const trimTensor = (index: number): Tensor => {
    const { shape, type, buffer, name, sparsity } = tensors[index]!;
    const { tensor, weights } = narrowSparseIndices({
      tensor: { shape, type, sparsity, name: ends.includes(index) ? name : undefined },
      weights: dataOf(buffer),
    });
    return { ...tensor, buffer: addBuffer(weights) };
  };

  return {
    version: model.version,
    operatorCodes: model.operatorCodes,
    graphs: [
      {
        tensors: keptTensors.map(trimTensor),
        inputs: renumber(inputs),
        outputs: renumber(keptOutputs),
        operators: keptOperators.map((operator) => ({
          ...operator,
          inputs: renumber(operator.inputs!),
          outputs: renumber(operator.outputs!),
        })),
      },
    ],
    // A few bytes, which tell XNNPACK whether it may compute in half precision.
    metadata: model.metadata?.map(({ name, buffer }) => ({
      name,
      buffer: addBuffer(dataOf(buffer)),
    })),
    buffers,
  };
}
