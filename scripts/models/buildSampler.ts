import {
  AXIS_TERMS,
  MAP_LENGTH,
  PATCH_PIXELS,
  SAMPLE_SIDE,
} from '../../src/vision/sampling/samplerTensors';
import { editGraph, TYPE, type GraphEditor } from './editGraph';
import type { Model } from './tflite';

/** Bytes that stand for 0 to 1. */
const LEVELS = {
  type: TYPE.uint8,
  quantization: { scale: Float32Array.of(1 / 255), zeroPoint: BigInt64Array.of(0n) },
};
const BLUR = [1, 2, 1, 2, 4, 2, 1, 2, 1].map((weight) => weight / 16);
const FOUR_CHANNELS = [1, SAMPLE_SIDE, SAMPLE_SIDE, 4];

/** The number of the patch's pixel under each cell of a grid over the crop. */
function locatePixels(
  { tensor, constant, apply }: GraphEditor,
  map: number,
  side: number,
) {
  const grid = [1, side, side];
  const centres = Float32Array.from({ length: side }, (_, cell) => (cell + 0.5) / side);
  const [row, column] = [[side], [1, side, 1]];
  const [rightwards, downwards] = [constant(centres, row), constant(centres, column)];
  const termAt = (at: number) => apply('gather', [map, constant(Int32Array.of(at))], [1]);

  const [x, y] = [0, AXIS_TERMS.length].map((axis) => {
    const term = (name: (typeof AXIS_TERMS)[number]) =>
      termAt(axis + AXIS_TERMS.indexOf(name));
    const across = apply('multiply', [rightwards, term('across')], row);
    const down = apply('multiply', [downwards, term('down')], column);
    const starts = apply('add', [down, term('start')], column);
    // Whatever lies beyond the patch lands on its black border.
    const place = apply('addNotBelowZero', [starts, across], grid);
    const bounded = apply('minimum', [place, term('limit')], grid);
    return apply('multiply', [apply('floor', [bounded], grid), term('stride')], grid);
  });
  const index = apply(
    'add',
    [apply('add', [x!, y!], grid), termAt(MAP_LENGTH - 1)],
    grid,
  );
  return apply('cast', [index], tensor(grid, { type: TYPE.int32 }));
}

/** Averages four pixels for each sample, and blurs the samples a little. */
function soften({ tensor, constant, apply }: GraphEditor, bytes: number) {
  const means = apply('halve', [bytes], tensor(FOUR_CHANNELS, LEVELS));
  const weights = Float32Array.from(BLUR.flatMap((weight) => Array(4).fill(weight)));
  const filter = [constant(weights, [1, 3, 3, 4]), constant(new Float32Array(4))];
  const levels = apply('dequantize', [means], FOUR_CHANNELS);
  return apply('filterChannels', [levels, ...filter], FOUR_CHANNELS);
}

/** The graph that turns what `planSample` prepares into a pose model's input. */
export function buildSampler({ isSoft }: { isSoft: boolean }): Model {
  const graph = { tensors: [], operators: [] };
  const model = { version: 3, operatorCodes: [], graphs: [graph], buffers: [{}] };
  const editor = editGraph(model);
  const { tensor, constant, apply } = editor;

  const patch = tensor([PATCH_PIXELS, 4], { name: 'patch', ...LEVELS });
  const map = tensor([MAP_LENGTH], { name: 'map' });
  const mix = tensor([4, 3], { name: 'mix' });

  const side = isSoft ? 2 * SAMPLE_SIDE : SAMPLE_SIDE;
  const indices = locatePixels(editor, map, side);
  const bytes = apply('gather', [patch, indices], tensor([1, side, side, 4], LEVELS));
  const levels = isSoft
    ? soften(editor, bytes)
    : apply('dequantize', [bytes], FOUR_CHANNELS);
  const rgb = FOUR_CHANNELS.with(-1, 3);
  const colours = apply('multiplyMatrices', [levels, mix], rgb);
  const white = constant(Float32Array.of(1));
  const sample = apply('minimum', [colours, white], tensor(rgb, { name: 'sample' }));

  const ends = { inputs: Int32Array.of(patch, map, mix), outputs: Int32Array.of(sample) };
  return { ...model, graphs: [{ ...graph, ...ends }] };
}
