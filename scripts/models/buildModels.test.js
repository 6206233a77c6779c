import { readFileSync } from 'node:fs';
import { buildModels } from './buildModels';
import { SHIPPED_MODELS } from './modelFiles';
import { writeModel } from './format/tflite';

const models = Object.entries(buildModels());

test.each(models)('the app ships this %s', (name, model) => {
  expect(readFileSync(SHIPPED_MODELS[name]).equals(writeModel(model))).toBe(true);
});

/** By code, the newest version of each operator that has run on TensorFlow Lite 2.17. */
const TRIED = {
  ...Object.fromEntries(
    [0, 1, 2, 3, 4, 5, 8, 14, 17, 18, 22, 34, 36, 53, 57, 124, 126].map((code) => [
      code,
      1,
    ]),
  ),
  6: 3,
  23: 3,
};

// LiteRT.js is newer than the phones' runtimes, so it would run one that they refuse.
test.each(models)('the %s has no operator that an iPhone might lack', (_, model) => {
  const isTried = ({ code = 0, version = 1 }) => version <= TRIED[code];
  expect(model.operatorCodes.filter((operator) => !isTried(operator))).toEqual([]);
});
