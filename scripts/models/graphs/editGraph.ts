import { OPERATORS, type Operator } from './operators';
import type { Model, Tensor } from '../format/tflite';

export const TYPE = { float32: 0, int32: 2, uint8: 3 };

type Details = Omit<Tensor, 'shape'>;

/** Adds to a model's graph, ahead of the operators that it has. Tensors go by number. */
export function editGraph({ graphs, buffers, operatorCodes }: Model) {
  const { tensors, operators } = graphs![0]!;
  let added = 0;

  const tensor = (shape: number[], details?: Details) =>
    tensors!.push({ shape: Int32Array.from(shape), ...details }) - 1;

  const constant = (values: Float32Array | Int32Array, shape = [values.length]) =>
    tensor(shape, {
      type: values instanceof Int32Array ? TYPE.int32 : TYPE.float32,
      buffer: buffers!.push({ data: new Uint8Array(values.buffer) }) - 1,
    });

  function codeOf({ code, version }: Operator): number {
    const known = operatorCodes!.findIndex(
      (other) => (other.code ?? 0) === code && other.version === version,
    );
    return known < 0
      ? operatorCodes!.push({ shortCode: code, code, version }) - 1
      : known;
  }

  /** Fills the tensor `output`, or a new one of floats if that is a shape. */
  function apply(
    name: keyof typeof OPERATORS,
    inputs: number[],
    output: number | number[],
  ) {
    const result = Array.isArray(output) ? tensor(output) : output;
    operators!.splice(added++, 0, {
      ...OPERATORS[name],
      code: codeOf(OPERATORS[name]),
      inputs: Int32Array.from(inputs),
      outputs: Int32Array.of(result),
    });
    return result;
  }

  return { tensor, constant, apply };
}

export type GraphEditor = ReturnType<typeof editGraph>;
