import type { Crop } from '../crop';
import type { Pixels } from '../pixels';
import { PATCH_PIXELS } from './samplerTensors';

/** The part of a picture under a crop, inside a black border one pixel wide. */
export interface Patch {
  bytes: Uint8Array;
  /** Where it starts in the unmirrored picture. */
  left: number;
  top: number;
  columns: number;
  rows: number;
  /** How many of the picture's rows each of its own stands for. */
  rowStep: number;
  /** Counting the border, pixel (x, y) is number `corner + x * strideX + y * strideY`. */
  corner: number;
  strideX: number;
  strideY: number;
}

function span(middle: number, reach: number, size: number) {
  'worklet';
  const from = Math.max(Math.floor(middle - reach), 0);
  const to = Math.min(Math.ceil(middle + reach), size);
  return to > from ? { from, length: to - from } : { from: 0, length: 0 };
}

/** Copies whole rows, which is native work. Of too many, it takes an even spread. */
export function cutPatch(pixels: Pixels, crop: Crop, bytes: Uint8Array): Patch {
  'worklet';
  const { data, width, height, bytesPerRow, mirrored } = pixels;
  const reach =
    (crop.side / 2) * (Math.abs(Math.cos(crop.turn)) + Math.abs(Math.sin(crop.turn)));
  const { from: left, length: columns } = span(crop.x, reach, width);
  const { from: top, length: allRows } = span(crop.y, reach, height);
  const strideY = columns + 2;
  const rows = Math.min(allRows, Math.floor(PATCH_PIXELS / strideY) - 2);
  const rowStep = allRows / rows || 1;

  bytes.fill(0, 0, (rows + 2) * strideY * 4);
  const firstByte = top * bytesPerRow + (mirrored ? width - left - columns : left) * 4;
  for (let row = 0; row < rows; row++) {
    const from = firstByte + Math.floor((row + 0.5) * rowStep) * bytesPerRow;
    bytes.set(data.subarray(from, from + columns * 4), ((row + 1) * strideY + 1) * 4);
  }
  const [corner, strideX] = mirrored ? [columns + 1, -1] : [0, 1];
  return { bytes, left, top, columns, rows, rowStep, corner, strideX, strideY };
}
