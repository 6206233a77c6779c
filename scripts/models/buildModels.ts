import { readFileSync } from 'node:fs';
import type { ModelName } from '../../src/vision/poseModels';
import { FINDER_OUTPUTS } from '../../src/vision/reading/readFinder';
import { LANDMARKS_OUTPUTS } from '../../src/vision/reading/readLandmarks';
import { readModel, type Model } from './format/tflite';
import { adaptFinder } from './graphs/adaptFinder';
import { buildSampler } from './graphs/buildSampler';
import { cutIdleChannels } from './idle/cutIdleChannels';
import IDLE_CHANNELS from './idle/idleChannels.json';
import { STOCK_MODELS } from './modelFiles';
import { narrowLandmarks } from './trimming/narrowLandmarks';
import { trimModel } from './trimming/trimModel';

export function trimLandmarks(): Model {
  const stock = readModel(readFileSync(STOCK_MODELS.landmarks));
  return trimModel(narrowLandmarks(stock), Object.values(LANDMARKS_OUTPUTS));
}

export function buildModels(): Record<ModelName, Model> {
  const finder = readModel(readFileSync(STOCK_MODELS.finder));
  return {
    sampler: buildSampler({ isSoft: false }),
    softSampler: buildSampler({ isSoft: true }),
    finder: trimModel(adaptFinder(finder), Object.values(FINDER_OUTPUTS)),
    landmarks: cutIdleChannels(trimLandmarks(), IDLE_CHANNELS),
  };
}
