/* eslint-disable no-bitwise -- Hermes interprets, so the hot loop keeps to integers. */
import { pointInPicture, type Crop } from './crop';
import type { Pixels } from './pixels';
import type { ModelInput } from './poseModels';

/** One pixel, in the 16.16 fixed point that positions are stepped in. */
const PIXEL = 1 << 16;

/** Where red, green and blue lie when a pixel is read as one little-endian word. */
const CHANNEL_MASKS = {
  rgba: [0x0000ff, 0x00ff00, 0xff0000],
  bgra: [0xff0000, 0x00ff00, 0x0000ff],
} as const;

/** Out of focus, one row in this many is sampled and the others repeat it. */
const BLUR_ROWS = 3;

/** A model's square RGB input. */
export function createInput(side: number): ModelInput {
  'worklet';
  return new Float32Array(side * side * 3);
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

/** Blacks out the part of a row that is to be sampled, and returns where that starts. */
function clearRow(input: ModelInput, row: number, side: number, focus: number): number {
  'worklet';
  const [start, length] = [row * side * 3, side * 3];
  let inset = 0;
  if (row % BLUR_ROWS > 0) {
    input.copyWithin(start, start - length, start);
    const halfChord = Math.sqrt(Math.max(focus ** 2 - (row / side - 0.5) ** 2, 0));
    inset = Math.max(Math.round((0.5 - halfChord) * side), 0);
  }
  input.fill(0, start + inset * 3, start + length - inset * 3);
  return inset;
}

/**
 * Fills `input` with the crop's nearest pixels, from 0 to 1, and black beyond the picture.
 * `focus` is the radius, as a share of the side, of the circle that needs full detail.
 */
export function sampleCrop(
  pixels: Pixels,
  crop: Crop,
  input: ModelInput,
  focus = 1,
): ModelInput {
  'worklet';
  const { data, mirrored } = pixels;
  const side = Math.sqrt(input.length / 3);
  const words = new Int32Array(data.buffer, data.byteOffset, data.length >> 2);
  const wordsPerRow = pixels.bytesPerRow >> 2;
  // Dividing a masked channel by its mask needs no shift.
  const [red, green, blue] = CHANNEL_MASKS[pixels.order];
  const [greens, blues] = [input.subarray(1), input.subarray(2)];

  const maxX = pixels.width * PIXEL - 1;
  const maxY = pixels.height * PIXEL - 1;
  const stride = ((crop.flipped ? -PIXEL : PIXEL) * crop.side) / side;
  const stepX = (Math.cos(crop.turn) * (mirrored ? -stride : stride)) | 0;
  const stepY = (Math.sin(crop.turn) * stride) | 0;

  for (let row = 0; row < side; row++) {
    const start = pointInPicture(crop, 0.5 / side, (row + 0.5) / side);
    const unmirroredX = Math.floor(start.x * PIXEL);
    const startX = mirrored ? maxX - unmirroredX : unmirroredX;
    const startY = Math.floor(start.y * PIXEL);

    const inset = clearRow(input, row, side, focus);

    // Clipping each row once spares the loop four comparisons a pixel.
    const across = stepsInside(startX, stepX, maxX);
    const down = stepsInside(startY, stepY, maxY);
    const first = Math.max(across.first, down.first, inset);
    const last = Math.min(across.last, down.last, side - 1 - inset);
    if (first <= last) {
      let x = (startX + first * stepX) | 0;
      let y = (startY + first * stepY) | 0;
      const end = ((row * side + last) * 3) | 0;
      for (let at = ((row * side + first) * 3) | 0; at <= end; at += 3) {
        const word = words[wordsPerRow * (y >> 16) + (x >> 16)]!;
        input[at] = (red & word) / red;
        greens[at] = (green & word) / green;
        blues[at] = (blue & word) / blue;
        x += stepX;
        y += stepY;
      }
    }
  }
  return input;
}
