// The part of TensorFlow Lite's file schema that our models use. Reading a file
// that uses more throws, so nothing can be lost unnoticed.
import { Builder, ByteBuffer } from 'flatbuffers';
import { byte, int, list, numbers, table, text, union, type ValueOf } from './flatFields';

const FILE_IDENTIFIER = 'TFL3';
/** Kernels read weights in place, with vector instructions. */
const WEIGHT_ALIGNMENT_BYTES = 16;

export const INDEX_TYPE = { uint16: 2, uint8: 3 };

const ints = numbers<Int32Array>(Int32Array);
const floats = numbers<Float32Array>(Float32Array);

const indexVector = union<{ values?: Uint8Array | Uint16Array }>({
  [INDEX_TYPE.uint16]: table({ values: numbers(Uint16Array) }),
  [INDEX_TYPE.uint8]: table({ values: numbers(Uint8Array) }),
});

const sparseDimension = table({
  format: byte,
  denseSize: int,
  segmentsType: byte,
  segments: indexVector,
  indicesType: byte,
  indices: indexVector,
});

const tensor = table({
  shape: ints,
  type: byte,
  buffer: int,
  name: text,
  quantization: table({
    min: floats,
    max: floats,
    scale: floats,
    zeroPoint: numbers<BigInt64Array>(BigInt64Array, BigInt64Array.BYTES_PER_ELEMENT),
  }),
  isVariable: byte,
  sparsity: table({
    traversalOrder: ints,
    blockMap: ints,
    dimensions: list(sparseDimension),
  }),
});

const sliding = { padding: byte, strideWidth: int, strideHeight: int };
const conv = table({ ...sliding, activation: byte });
const depthwiseConv = table({ ...sliding, depthMultiplier: int, activation: byte });
const pool = table({ ...sliding, filterWidth: int, filterHeight: int });
const concatenation = table({ axis: int });
const add = table({ activation: byte });
const resizeBilinear = table({
  height: int,
  width: int,
  alignCorners: byte,
  halfPixelCentres: byte,
});
const defaults = table({});
const depthToSpace = table({ blockSize: int });

const operator = table({
  code: int,
  inputs: ints,
  outputs: ints,
  optionsType: byte,
  options: union<object>({
    1: conv,
    2: depthwiseConv,
    5: pool,
    10: concatenation,
    11: add,
    15: resizeBilinear,
    21: defaults,
    22: defaults,
    23: defaults,
    94: depthToSpace,
    101: defaults,
  }),
});

const model = table({
  version: int,
  operatorCodes: list(table({ shortCode: byte, custom: text, version: int, code: int })),
  graphs: list(
    table({
      tensors: list(tensor),
      inputs: ints,
      outputs: ints,
      operators: list(operator),
      name: text,
    }),
  ),
  description: text,
  buffers: list(table({ data: numbers<Uint8Array>(Uint8Array, WEIGHT_ALIGNMENT_BYTES) })),
  metadataBuffers: ints,
  metadata: list(table({ name: text, buffer: int })),
});

export type Model = ValueOf<typeof model>;
export type StoredOperator = ValueOf<typeof operator>;
export type Tensor = ValueOf<typeof tensor>;

export function readModel(bytes: Uint8Array): Model {
  const file = new ByteBuffer(bytes);
  if (!file.__has_identifier(FILE_IDENTIFIER)) {
    throw new Error('This is not a TensorFlow Lite model');
  }
  return model.read(file, 0);
}

export function writeModel(value: Model): Uint8Array {
  const builder = new Builder();
  builder.finish(model.write(builder, value), FILE_IDENTIFIER);
  return builder.asUint8Array();
}
