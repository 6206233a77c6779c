import {
  PATCH_PIXELS,
  SAMPLE_SIDE,
  TERMS,
} from '../../../src/vision/sampling/samplerTensors';
import { editGraph, TYPE, type GraphEditor } from './editGraph';
import type { Model } from '../format/tflite';

/** Bytes that stand for 0 to 1. */
const LEVELS = {
  type: TYPE.uint8,
  quantization: { scale: Float32Array.of(1 / 255), zeroPoint: BigInt64Array.of(0n) },
};
/** What a 3×3 binomial blur adds to a sample. */
const BLUR_CHANGE = [1, 2, 1, 2, 4 - 16, 2, 1, 2, 1].map((weight) => weight / 16);
const FOUR_CHANNELS = [1, SAMPLE_SIDE, SAMPLE_SIDE, 4];

interface SamplerEditor extends GraphEditor {
  term: (name: (typeof TERMS)[number]) => number;
}

/** The number of the patch's pixel under each cell of a grid over the crop. */
function locatePixels({ tensor, constant, apply, term }: SamplerEditor, side: number) {
  const grid = [1, side, side];
  const row = [side];
  const column = [1, side, 1];
  const centres = Float32Array.from({ length: side }, (_, cell) => (cell + 0.5) / side);
  const rightwards = constant(centres);
  const downwards = apply(
    'reshape',
    [rightwards, constant(Int32Array.from(column))],
    column,
  );

  const steps = (['x', 'y'] as const).map((axis) => {
    const across = apply('multiply', [rightwards, term(`${axis}Across`)], row);
    const down = apply('multiply', [downwards, term(`${axis}Down`)], column);
    const starts = apply('add', [down, term(`${axis}Start`)], column);
    // Whatever lies beyond the patch lands on its black border.
    const place = apply('addNotBelowZero', [starts, across], grid);
    const bounded = apply('minimum', [place, term(`${axis}Limit`)], grid);
    const whole = apply('floor', [bounded], grid);
    return apply('multiply', [whole, term(`${axis}Stride`)], grid);
  });
  const index = apply('add', [apply('add', steps, grid), term('corner')], grid);
  return apply('cast', [index], tensor(grid, { type: TYPE.int32 }));
}

/** Averages four pixels for each sample, and blurs the samples as much as is asked. */
function soften({ tensor, constant, apply, term }: SamplerEditor, bytes: number) {
  const means = apply('halve', [bytes], tensor(FOUR_CHANNELS, LEVELS));
  const levels = apply('dequantize', [means], FOUR_CHANNELS);
  const weights = Float32Array.from(BLUR_CHANGE.flatMap((each) => Array(4).fill(each)));
  const filter = [constant(weights, [1, 3, 3, 4]), constant(new Float32Array(4))];
  const change = apply('filterChannels', [levels, ...filter], FOUR_CHANNELS);
  const wanted = apply('multiply', [change, term('blur')], FOUR_CHANNELS);
  return apply('add', [levels, wanted], FOUR_CHANNELS);
}

/** The graph that turns what `planSample` prepares into a pose model's input. */
export function buildSampler({ isSoft }: { isSoft: boolean }): Model {
  const graph = { tensors: [], operators: [] };
  const model = { version: 3, operatorCodes: [], graphs: [graph], buffers: [{}] };
  const { tensor, constant, apply } = editGraph(model);

  const patch = tensor([PATCH_PIXELS, 4], { name: 'patch', ...LEVELS });
  const terms = tensor([TERMS.length], { name: 'terms' });
  const mix = tensor([4, 3], { name: 'mix' });
  const term: SamplerEditor['term'] = (name) =>
    apply('gather', [terms, constant(Int32Array.of(TERMS.indexOf(name)))], [1]);
  const editor = { tensor, constant, apply, term };

  const side = isSoft ? 2 * SAMPLE_SIDE : SAMPLE_SIDE;
  const indices = locatePixels(editor, side);
  const bytes = apply('gather', [patch, indices], tensor([1, side, side, 4], LEVELS));
  const levels = isSoft
    ? soften(editor, bytes)
    : apply('dequantize', [bytes], FOUR_CHANNELS);
  const rgb = FOUR_CHANNELS.with(-1, 3);
  const colours = apply('multiplyMatrices', [levels, mix], rgb);
  const white = constant(Float32Array.of(1));
  const sample = apply('minimum', [colours, white], tensor(rgb, { name: 'sample' }));

  const ends = {
    inputs: Int32Array.of(patch, terms, mix),
    outputs: Int32Array.of(sample),
  };
  return { ...model, graphs: [{ ...graph, ...ends }] };
}
