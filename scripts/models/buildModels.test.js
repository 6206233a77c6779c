import { readFileSync } from 'node:fs';
import { buildModels } from './buildModels';
import { SHIPPED_MODELS } from './modelFiles';
import { writeModel } from './format/tflite';

test.each(Object.entries(buildModels()))('the app ships this %s', (name, model) => {
  expect(readFileSync(SHIPPED_MODELS[name]).equals(writeModel(model))).toBe(true);
});
