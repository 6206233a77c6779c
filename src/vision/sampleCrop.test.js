import fc from 'fast-check';
import { rgbaPixels } from '../../dev/litert/rgbaPixels';
import { reformat } from '../../test/model/reformat';
import { pointInPicture } from './crop';
import { createInput, sampleCrop } from './sampleCrop';

const [WIDTH, HEIGHT, SIDE] = [40, 30, 16];

/** Each pixel's red is its x and its green is its y. Blue tells it from black. */
const chart = rgbaPixels({
  data: Uint8Array.from(
    Array.from({ length: WIDTH * HEIGHT }, (_, at) => [
      at % WIDTH,
      Math.floor(at / WIDTH),
      255,
      255,
    ]).flat(),
  ),
  width: WIDTH,
  height: HEIGHT,
});

const crops = fc.record({
  x: fc.integer({ min: -30, max: 70 }),
  y: fc.integer({ min: -30, max: 60 }),
  side: fc.integer({ min: 0, max: 120 }),
  turn: fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12),
  flipped: fc.boolean(),
});

const sample = (pixels, crop) => sampleCrop(pixels, crop, createInput(SIDE));

test('each value comes from the pixel under it, or is black beyond the picture', () => {
  const reused = createInput(SIDE);
  const rounding = 0.001;
  const holds = (crop) => {
    const values = sampleCrop(chart, crop, reused);
    return Array.from({ length: SIDE * SIDE }).every((_, at) => {
      const [column, row] = [at % SIDE, Math.floor(at / SIDE)];
      const { x, y } = pointInPicture(crop, (column + 0.5) / SIDE, (row + 0.5) / SIDE);
      const [red, green, blue] = [0, 1, 2].map((colour) => values[at * 3 + colour] * 255);
      return blue === 0
        ? Math.min(x, y, WIDTH - x, HEIGHT - y) < rounding
        : Math.max(Math.abs(red + 0.5 - x), Math.abs(green + 0.5 - y)) < 0.5 + rounding;
    });
  };
  fc.assert(fc.property(crops, holds), { seed: 1, numRuns: 400 });
});

test('the circle in focus is exact, and beyond it every third row stands for three', () => {
  const focus = 0.3;
  const reused = createInput(SIDE);
  const holds = (crop) => {
    const sharp = sample(chart, crop);
    return sampleCrop(chart, crop, reused, focus).every((value, at) => {
      const [column, row] = [Math.floor(at / 3) % SIDE, Math.floor(at / 3 / SIDE)];
      const inFocus = Math.hypot((column + 0.5) / SIDE - 0.5, row / SIDE - 0.5) <= focus;
      return value === sharp[inFocus ? at : at - (row % 3) * SIDE * 3];
    });
  };
  fc.assert(fc.property(crops, holds), { seed: 1 });
});

test('channel order, row padding and mirroring make no difference', () => {
  const formats = fc.record({
    order: fc.constantFrom('rgba', 'bgra'),
    mirrored: fc.boolean(),
    paddingBytes: fc.constantFrom(0, 4, 96),
  });
  fc.assert(
    fc.property(crops, formats, (crop, format) => {
      expect(sample(reformat(chart, format), crop)).toEqual(sample(chart, crop));
    }),
    { seed: 1 },
  );
});
