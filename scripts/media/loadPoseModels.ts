import { readFileSync } from 'node:fs';
import { compileModel, type RunModelAsync } from '../../dev/litert/compileModel';
import type { LiteRtModels } from '../../dev/litert/startTracking';
import { SHIPPED_MODELS } from '../models/modelFiles';
import { startLiteRt } from './startLiteRt';

export async function loadModel(file: string): Promise<RunModelAsync> {
  await startLiteRt();
  return compileModel(new Uint8Array(readFileSync(file)));
}

/** The model files that the app ships, ready to run in Node. */
export async function loadPoseModels(): Promise<LiteRtModels> {
  return {
    finder: await loadModel(SHIPPED_MODELS.finder),
    landmarks: await loadModel(SHIPPED_MODELS.landmarks),
  };
}
