import { compileModel } from '../../../dev/litert/compileModel';
import { loadModel } from '../../media/loadPoseModels';
import { trimLandmarks } from '../buildModels';
import { STOCK_MODELS } from '../modelFiles';
import { KEPT_LANDMARKS } from './narrowLandmarks';
import { writeModel } from '../format/tflite';

test("the landmarks that we keep have the stock model's points and heat", async () => {
  const input = new Float32Array(256 * 256 * 3).map((_, at) => Math.cos(at / 61) ** 2);
  const stock = await (await loadModel(STOCK_MODELS.landmarks))([input]);
  const stockOf = (length) => stock.find((output) => output.length === length);
  const run = await compileModel(writeModel(trimLandmarks()));
  const [values, , heatmap] = await run([input]);

  expect([...values]).toEqual(
    KEPT_LANDMARKS.flatMap((landmark) => [
      ...stockOf(39 * 5).subarray(landmark * 5, landmark * 5 + 5),
    ]),
  );
  const stockHeat = stockOf(64 * 64 * 39);
  expect(heatmap).toHaveLength(64 * 64 * 19);
  const worst = heatmap
    .map(
      (heat, at) => heat - stockHeat[Math.floor(at / 19) * 39 + KEPT_LANDMARKS[at % 19]],
    )
    .reduce((most, error) => Math.max(most, Math.abs(error)), 0);
  // With fewer filters the runtime adds up in another order, which moves the last bit.
  expect(worst).toBeLessThan(0.0001);
});
