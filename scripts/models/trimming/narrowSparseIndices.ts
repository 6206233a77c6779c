import { INDEX_TYPE, type Tensor } from '../format/tflite';

interface StoredTensor {
  tensor: Tensor;
  weights?: Uint8Array;
}

const FLOAT16 = 1;
const BYTE_VALUES = 256;
const BY_ROW = Int32Array.of(0, 1, 2, 3);
const BY_COLUMN = Int32Array.of(3, 1, 2, 0);

/**
 * The finder stores its pruned 1×1 filters row by row, with a column number for each
 * weight. In a wide filter that number takes two bytes, where a row number would take
 * one, so those are stored column by column. The runtime unpacks both to the same filter.
 */
export function narrowSparseIndices(stored: StoredTensor): StoredTensor {
  const { shape = [], type, sparsity } = stored.tensor;
  const [rows = 0, height, width, columns = 0] = shape;
  const isWide =
    height === 1 && width === 1 && rows <= BYTE_VALUES && columns > BYTE_VALUES;
  if (!isWide || type !== FLOAT16 || sparsity?.traversalOrder?.join() !== BY_ROW.join()) {
    return stored;
  }

  const packed = sparsity.dimensions![3]!;
  const rowStarts = packed.segments!.values!;
  const weights = new Uint16Array(stored.weights!.buffer);
  const byColumn = Array.from(
    { length: columns },
    (): { row: number; weight: number }[] => [],
  );
  for (let row = 0; row < rows; row++) {
    for (let at = rowStarts[row]!; at < rowStarts[row + 1]!; at++) {
      byColumn[packed.indices!.values![at]!]!.push({ row, weight: weights[at]! });
    }
  }
  const columnStarts = [0];
  byColumn.forEach(({ length }) => columnStarts.push(columnStarts.at(-1)! + length));
  const cells = byColumn.flat();

  const dimensions = [
    ...[columns, 1, 1].map((denseSize) => ({ denseSize })),
    {
      format: packed.format,
      segmentsType: INDEX_TYPE.uint16,
      segments: { values: Uint16Array.from(columnStarts) },
      indicesType: INDEX_TYPE.uint8,
      indices: { values: Uint8Array.from(cells, ({ row }) => row) },
    },
  ];
  return {
    tensor: { ...stored.tensor, sparsity: { traversalOrder: BY_COLUMN, dimensions } },
    weights: new Uint8Array(Uint16Array.from(cells, ({ weight }) => weight).buffer),
  };
}
