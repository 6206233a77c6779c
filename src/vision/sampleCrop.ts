/* eslint-disable no-bitwise -- fixed-point arithmetic keeps the hot loop in integers */
import { pointInPicture, type Crop } from './crop';
import type { Pixels } from './pixels';

/** A model's square RGB input, reused from frame to frame. */
export interface InputTensor {
  side: number;
  values: Float32Array<ArrayBuffer>;
  /** The value of each of the 256 levels of a colour. */
  levels: Float32Array;
}

export function createInputTensor(side: number, black: number): InputTensor {
  'worklet';
  return {
    side,
    values: new Float32Array(side * side * 3),
    levels: new Float32Array(256).map((_, level) => black + ((1 - black) * level) / 255),
  };
}

export function sampleCrop(pixels: Pixels, crop: Crop, tensor: InputTensor) {
  'worklet';
  const { data, width, height, bytesPerRow, mirrored } = pixels;
  const { side, values, levels } = tensor;
  const red = pixels.order === 'rgba' ? 0 : 2;
  const blue = 2 - red;
  const stepX = ((mirrored ? -1 : 1) * Math.cos(crop.turn) * crop.side) / side;
  const stepY = (Math.sin(crop.turn) * crop.side) / side;
  values.fill(levels[0]!);
  for (let row = 0; row < side; row++) {
    const start = pointInPicture(crop, 0.5 / side, (row + 0.5) / side);
    let x = mirrored ? width - start.x : start.x;
    let y = start.y;
    for (let to = row * side * 3, end = to + side * 3; to < end; to += 3) {
      if (x >= 0 && y >= 0 && x < width && y < height) {
        const from = (y | 0) * bytesPerRow + (x << 2);
        values[to] = levels[data[from + red]!]!;
        values[to + 1] = levels[data[from + 1]!]!;
        values[to + 2] = levels[data[from + blue]!]!;
      }
      x += stepX;
      y += stepY;
    }
  }
  return values;
}
