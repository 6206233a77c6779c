import { readFileSync } from 'node:fs';
import type { ModelName } from '../../src/vision/poseModels';
import { FINDER_OUTPUTS } from '../../src/vision/readFinder';
import { LANDMARKS_OUTPUTS } from '../../src/vision/readLandmarks';
import { adaptFinder } from './adaptFinder';
import { buildSampler } from './buildSampler';
import { STOCK_MODELS } from './modelFiles';
import { narrowLandmarks } from './narrowLandmarks';
import { readModel, type Model } from './tflite';
import { trimModel } from './trimModel';

export function buildModels(): Record<ModelName, Model> {
  const finder = readModel(readFileSync(STOCK_MODELS.finder));
  const landmarks = readModel(readFileSync(STOCK_MODELS.landmarks));
  return {
    sampler: buildSampler({ isSoft: false }),
    softSampler: buildSampler({ isSoft: true }),
    finder: trimModel(adaptFinder(finder), Object.values(FINDER_OUTPUTS)),
    landmarks: trimModel(narrowLandmarks(landmarks), Object.values(LANDMARKS_OUTPUTS)),
  };
}
