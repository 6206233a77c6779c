import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FINDER_OUTPUTS } from '../../src/vision/readFinder';
import { LANDMARKS_OUTPUTS } from '../../src/vision/readLandmarks';
import { SHIPPED_MODELS, STOCK_MODELS } from './modelFiles';
import { trimModel } from './trimModel';

const outputs = { finder: FINDER_OUTPUTS, landmarks: LANDMARKS_OUTPUTS };

for (const name of ['finder', 'landmarks'] as const) {
  const stock = readFileSync(STOCK_MODELS[name]);
  mkdirSync(path.dirname(SHIPPED_MODELS[name]), { recursive: true });
  writeFileSync(SHIPPED_MODELS[name], trimModel(stock, Object.values(outputs[name])));
}
