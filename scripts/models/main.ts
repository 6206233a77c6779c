import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ModelName } from '../../src/vision/poseModels';
import { buildModels } from './buildModels';
import { SHIPPED_MODELS } from './modelFiles';
import { writeModel } from './format/tflite';

for (const [name, model] of Object.entries(buildModels())) {
  const file = SHIPPED_MODELS[name as ModelName];
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, writeModel(model));
}
