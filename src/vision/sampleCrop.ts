/* eslint-disable no-bitwise -- Hermes interprets, so the hot loop keeps to integers. */
import { pointInPicture, type Crop } from './crop';
import type { Pixels } from './pixels';

/** A model's square RGB input, reused from frame to frame. */
export interface InputTensor {
  side: number;
  /** The colour level that the model reads as 0. Level 255 is always 1. */
  zeroLevel: number;
  values: Float32Array<ArrayBuffer>;
}

/** One pixel, in the 16.16 fixed point that positions are stepped in. */
const PIXEL = 1 << 16;

export function createInputTensor({
  side,
  zeroLevel,
}: Omit<InputTensor, 'values'>): InputTensor {
  'worklet';
  return { side, zeroLevel, values: new Float32Array(side * side * 3) };
}

/** The first and last n for which `start + n * step` is from 0 to `limit`. */
function stepsInside(start: number, step: number, limit: number) {
  'worklet';
  // The halves keep a step of 0 from dividing 0 by 0.
  const atLowEdge = (-0.5 - start) / step;
  const atHighEdge = (limit + 0.5 - start) / step;
  return {
    first: Math.ceil(Math.min(atLowEdge, atHighEdge)),
    last: Math.floor(Math.max(atLowEdge, atHighEdge)),
  };
}

/** Fills the tensor from the nearest pixels of the crop, and with black beyond the picture. */
export function sampleCrop(pixels: Pixels, crop: Crop, tensor: InputTensor) {
  'worklet';
  const { data, mirrored } = pixels;
  const { side, zeroLevel, values } = tensor;
  // One read gives a whole pixel, with its first byte lowest.
  const words = new Int32Array(data.buffer, data.byteOffset, data.length >> 2);
  const wordsPerRow = pixels.bytesPerRow >> 2;
  const redShift = pixels.order === 'rgba' ? 0 : 16;
  const blueShift = 16 - redShift;
  const scale = 1 / (255 - zeroLevel);

  const maxX = pixels.width * PIXEL - 1;
  const maxY = pixels.height * PIXEL - 1;
  const stride = ((crop.flipped ? -PIXEL : PIXEL) * crop.side) / side;
  const stepX = (Math.cos(crop.turn) * (mirrored ? -stride : stride)) | 0;
  const stepY = (Math.sin(crop.turn) * stride) | 0;

  values.fill(-zeroLevel * scale);
  for (let row = 0; row < side; row++) {
    const start = pointInPicture(crop, 0.5 / side, (row + 0.5) / side);
    const unmirroredX = Math.floor(start.x * PIXEL);
    const startX = mirrored ? maxX - unmirroredX : unmirroredX;
    const startY = Math.floor(start.y * PIXEL);

    // Clipping each row once spares the loop four comparisons a pixel.
    const across = stepsInside(startX, stepX, maxX);
    const down = stepsInside(startY, stepY, maxY);
    const first = Math.max(across.first, down.first, 0);
    const last = Math.min(across.last, down.last, side - 1);
    if (first <= last) {
      let x = (startX + first * stepX) | 0;
      let y = (startY + first * stepY) | 0;
      const end = ((row * side + last) * 3) | 0;
      for (let at = ((row * side + first) * 3) | 0; at <= end; at += 3) {
        const word = words[(y >> 16) * wordsPerRow + (x >> 16)]!;
        values[at] = (((word >> redShift) & 255) - zeroLevel) * scale;
        values[at + 1] = (((word >> 8) & 255) - zeroLevel) * scale;
        values[at + 2] = (((word >> blueShift) & 255) - zeroLevel) * scale;
        x += stepX;
        y += stepY;
      }
    }
  }
  return values;
}
