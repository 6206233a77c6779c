import { compileModel } from '../../../dev/litert/compileModel';
import { createSampling, planSample } from '../../../src/vision/sampling/planSample';
import { dimmed } from '../../../test/model/dimmed';
import { TREE, WARRIOR_2 } from '../../../test/model/stances';
import { photograph } from '../../bench/mannequin';
import { loadPoseModels } from '../../media/loadPoseModels';
import { trimLandmarks } from '../buildModels';
import { writeModel } from '../format/tflite';

const CROP = { x: 320, y: 260, side: 480, turn: 0, flipped: false };

let shipped;
let uncut;
beforeAll(async () => {
  shipped = await loadPoseModels();
  uncut = await compileModel(writeModel(trimLandmarks()));
});

test.each([
  ['Tree', TREE, { noise: 0 }],
  ['Warrior II in poor light', WARRIOR_2, { brightness: 0.3, noise: 8 }],
  ['an empty room', [], { noise: 0 }],
  ['noise', [], { noise: 200 }],
  ['black', [], { brightness: 0, noise: 0 }],
])('cutting the idle channels changes no output for %s', async (_, points, light) => {
  const pixels = dimmed(await photograph(points), light);
  const sample = await shipped.sampler(planSample(createSampling(), pixels, CROP).inputs);
  const expected = await uncut(sample);
  const errors = (await shipped.landmarks(sample)).map((output, index) =>
    output.reduce(
      (worst, value, at) => Math.max(worst, Math.abs(value - expected[index][at])),
      0,
    ),
  );
  // In pixels of the sample, and in logits. Sums run in another order, so they round apart.
  expect(Math.max(...errors)).toBeLessThan(0.02);
  expect(errors).toHaveLength(3);
});
