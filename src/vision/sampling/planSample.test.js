import fc from 'fast-check';
import { rgbaPixels } from '../../../dev/litert/rgbaPixels';
import { loadPoseModels } from '../../../scripts/media/loadPoseModels';
import { dimmed } from '../../../test/model/dimmed';
import { reformat } from '../../../test/model/reformat';
import { pointInPicture } from '../crop';
import { createSampling, planSample } from './planSample';
import { SAMPLE_SIDE } from './samplerTensors';

let models;
beforeAll(async () => {
  models = await loadPoseModels();
});

async function sample(pixels, crop, sampling = createSampling(), forcedModel) {
  const { model, inputs } = planSample(sampling, pixels, crop);
  const [values] = await models[forcedModel ?? model](inputs);
  return values;
}

function paint(width, height, colourAt) {
  const data = new Uint8Array(width * height * 4);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      data.set(colourAt(x, y), (y * width + x) * 4);
    }
  }
  return rgbaPixels({ data, width, height });
}

/** Red is x and green is y, both wrapping at 256. Blue tells a pixel from black. */
const chart = (width, height) => paint(width, height, (x, y) => [x, y, 255, 255]);

const cropsOf = ({ width, height }) =>
  fc.noBias(
    fc.record({
      x: fc.integer({ min: -50, max: width + 50 }),
      y: fc.integer({ min: -50, max: height + 50 }),
      side: fc.integer({ min: 0, max: width + height }),
      turn: fc.integer({ min: -12, max: 12 }).map((step) => (step * Math.PI) / 12),
      flipped: fc.boolean(),
    }),
  );

/** How far the worst of a spread of samples lies from the pixel that it took. */
function worstMiss(values, crop, { width, height }) {
  const apart = (level, place) =>
    Math.abs(((place - level - 0.5 + 384) % 256) - 128) - 0.5;
  let worst = 0;
  for (let at = 0; at < SAMPLE_SIDE ** 2; at += 17) {
    const [across, down] = [at % SAMPLE_SIDE, Math.floor(at / SAMPLE_SIDE)].map(
      (cell) => (cell + 0.5) / SAMPLE_SIDE,
    );
    const { x, y } = pointInPicture(crop, across, down);
    const [red, green, blue] = [0, 1, 2].map((colour) => values[at * 3 + colour] * 255);
    const inside = Math.min(x, y, width - x, height - y);
    const isBlack = red + green + blue === 0;
    worst = Math.max(worst, ...(isBlack ? [inside] : [apart(red, x), apart(green, y)]));
  }
  return worst;
}

test.each([
  [41, 30, 0],
  [640, 480, 0],
  [480, 640, 0],
  [1280, 720, 1.5],
  [1920, 1080, 2.5],
  [1080, 1920, 2.5],
  [4032, 3024, 12.5],
])(
  'in %i×%i, a sample is within %d px of its place, or black beyond the picture',
  async (width, height, reach) => {
    const picture = chart(width, height);
    const reused = createSampling();
    await fc.assert(
      fc.asyncProperty(cropsOf(picture), async (crop) => {
        const values = await sample(picture, crop, reused, 'sampler');
        expect(worstMiss(values, crop, picture)).toBeLessThan(reach + 0.01);
      }),
      { seed: 1, numRuns: 15 },
    );
  },
);

test.each(['sampler', 'softSampler'])(
  'channel order, row padding and mirroring make no difference to the %s',
  async (model) => {
    const picture = dimmed(chart(90, 60), { brightness: 0.4, noise: 10 });
    const formats = fc.record({
      order: fc.constantFrom('rgba', 'bgra'),
      mirrored: fc.boolean(),
      paddingBytes: fc.constantFrom(0, 4, 96),
    });
    const bytesOf = async (pixels, crop) =>
      Buffer.from((await sample(pixels, crop, undefined, model)).buffer);
    await fc.assert(
      fc.asyncProperty(cropsOf(picture), formats, async (crop, format) =>
        (await bytesOf(reformat(picture, format), crop)).equals(
          await bytesOf(picture, crop),
        ),
      ),
      { seed: 1, numRuns: 25 },
    );
  },
);

const MIDDLE = { x: 160, y: 160, side: 300, turn: 0, flipped: false };
const wall = (level) => paint(320, 320, () => [level, level, level, 255]);
const middleRow = (values) => [...values.subarray(3 * 128 * 256 + 9, 3 * 129 * 256 - 9)];

test.each([{ x: NaN }, { side: NaN }, { turn: NaN }, { side: Infinity }, { y: -900 }])(
  'a crop with %o is all black',
  async (flaw) => {
    const values = await sample(wall(200), { ...MIDDLE, ...flaw });
    expect(new Set(values)).toEqual(new Set([0]));
  },
);

test.each([
  [230, 230],
  [160, 160],
  [40, 160],
  [5, 30],
  [0, 0],
])('a picture no brighter than %i is shown at %i', async (level, shown) => {
  const [value] = middleRow(await sample(wall(level), MIDDLE));
  expect(value * 255).toBeCloseTo(shown);
});

test('a glint in a dim picture stays white', async () => {
  const room = paint(320, 320, (x, y) =>
    Array(4).fill(Math.hypot(x - 99, y - 160) < 4 ? 255 : 40),
  );
  expect(Math.max(...middleRow(await sample(room, MIDDLE)))).toBe(1);
});

test('grain is cut by more than half, and an edge stays where it is', async () => {
  const halves = paint(480, 320, (x) => Array(4).fill(x < 160 ? 60 : 200));
  const row = middleRow(await sample(dimmed(halves, { noise: 15 }), MIDDLE));
  const light = row.slice(row.length / 2 + 6).map((value) => value * 255 - 200);
  expect(Math.hypot(...light) / Math.sqrt(light.length)).toBeLessThan(6);
  expect(row.findIndex((value) => value * 255 > 130)).toBe(row.length / 2);
});

test('softening starts with plain grain, and stops only once that has gone', () => {
  const sampling = createSampling();
  const chosen = [0, 4.3, 12, 4.3, 1].map(
    (noise) => planSample(sampling, dimmed(wall(200), { noise }), MIDDLE).model,
  );
  expect(chosen).toEqual(['sampler', 'sampler', 'softSampler', 'softSampler', 'sampler']);
});

test('a busy picture in good light is not taken for grain', () => {
  const stripes = paint(320, 320, (x, y) => Array(4).fill((x + y) % 14 < 7 ? 20 : 240));
  expect(planSample(createSampling(), stripes, MIDDLE).model).toBe('sampler');
});
