import { pointInPicture, type Crop } from '../crop';
import type { Pixels } from '../pixels';
import type { ModelRun } from '../poseModels';
import { cutPatch, type Patch } from './cutPatch';
import { measureLight } from './measureLight';
import { PATCH_PIXELS } from './samplerTensors';

/** A well-lit picture reaches this level somewhere. A dimmer one is brought up to it. */
const MIN_HIGHLIGHT = 160;
const MAX_GAIN = 6;
/** From about here, softening helps more than it blurs. The gap stops a flicker. */
const GRAIN = { softenAbove: 2.5, sharpenBelow: 1.6 };
/** In a crop above this share of the picture, a body is too small to bear a full blur. */
const LARGE_CROP = 2 / 3;

export interface Sampling {
  bytes: Uint8Array<ArrayBuffer>;
  isGrainy: boolean;
}

export function createSampling(): Sampling {
  'worklet';
  return { bytes: new Uint8Array(PATCH_PIXELS * 4), isGrainy: false };
}

/** In the order of `TERMS`. */
function listTerms(patch: Patch, crop: Crop, blur: number) {
  'worklet';
  const start = pointInPicture(crop, 0, 0);
  const across = pointInPicture(crop, 1, 0);
  const down = pointInPicture(crop, 0, 1);
  const place = (axis: 'x' | 'y', edge: number, step: number) => [
    (start[axis] - edge) / step + 1,
    (across[axis] - start[axis]) / step,
    (down[axis] - start[axis]) / step,
  ];
  const x = [...place('x', patch.left, 1), patch.columns + 1, patch.strideX];
  const y = [...place('y', patch.top, patch.rowStep), patch.rows + 1, patch.strideY];
  // A NaN would become an index outside the patch, which fails the run.
  return new Float32Array([...x, ...y, patch.corner, blur]).map((term) =>
    Number.isFinite(term) ? term : 0,
  );
}

/** How much of each of a pixel's four bytes goes into red, green and blue. */
function mixColours(order: Pixels['order'], gain: number) {
  'worklet';
  const mix = new Float32Array(4 * 3);
  ['r', 'g', 'b'].forEach((colour, place) => {
    mix[order.indexOf(colour) * 3 + place] = gain;
  });
  return mix;
}

/** The run that gives `crop` as RGB from 0 to 1, and black beyond the picture. */
export function planSample(sampling: Sampling, pixels: Pixels, crop: Crop): ModelRun {
  'worklet';
  const patch = cutPatch(pixels, crop, sampling.bytes);
  const { highlight, grain } = measureLight(patch);
  const gain = Math.min(Math.max(MIN_HIGHLIGHT / highlight, 1), MAX_GAIN);
  sampling.isGrainy =
    grain * gain > (sampling.isGrainy ? GRAIN.sharpenBelow : GRAIN.softenAbove);
  const largeSide = LARGE_CROP * Math.max(pixels.width, pixels.height);
  const blur = Math.min(largeSide / crop.side, 1) ** 2;
  return {
    model: sampling.isGrainy ? 'softSampler' : 'sampler',
    inputs: [
      sampling.bytes,
      listTerms(patch, crop, blur),
      mixColours(pixels.order, gain),
    ],
  };
}
