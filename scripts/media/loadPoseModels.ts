import { readFileSync } from 'node:fs';
import { compileModel, type RunModelAsync } from '../../dev/litert/compileModel';
import type { LiteRtModels } from '../../dev/litert/startTracking';
import { loadEachModel } from '../../src/vision/poseModels';
import { SHIPPED_MODELS } from '../models/modelFiles';
import { startLiteRt } from './startLiteRt';

export async function loadModel(file: string): Promise<RunModelAsync> {
  await startLiteRt();
  return compileModel(new Uint8Array(readFileSync(file)));
}

/** The model files that the app ships, ready to run in Node. */
export function loadPoseModels(): Promise<LiteRtModels> {
  return loadEachModel(SHIPPED_MODELS, loadModel);
}
