import { copyFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { SHIPPED_MODELS, STOCK_MODELS } from './modelFiles';

for (const name of ['finder', 'landmarks'] as const) {
  mkdirSync(path.dirname(SHIPPED_MODELS[name]), { recursive: true });
  copyFileSync(STOCK_MODELS[name], SHIPPED_MODELS[name]);
}
