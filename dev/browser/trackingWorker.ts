import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { expose } from 'comlink';
import { MODEL_ASSETS } from '../../src/services/modelAssets';
import { loadEachModel } from '../../src/vision/poseModels';
import { compileModel } from '../litert/compileModel';
import { rgbaPixels } from '../litert/rgbaPixels';
import {
  startTracking,
  type LiteRtModels,
  type TrackPose,
} from '../litert/startTracking';

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
let loaded: LiteRtModels | undefined;
let trackPose: TrackPose | undefined;

/** Each call starts afresh until one succeeds, so a load that hangs can be retried. */
async function models(): Promise<LiteRtModels> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/'));
  return (loaded ??= await loadEachModel(MODEL_ASSETS, compileModel));
}

const trackingWorker = {
  async load() {
    await models();
  },
  restart() {
    trackPose = undefined;
  },
  async track(picture: ImageBitmap, timestampMs: number, steadyHold: boolean) {
    const { width, height } = picture;
    Object.assign(context.canvas, { width, height });
    context.drawImage(picture, 0, 0);
    picture.close();
    const pixels = rgbaPixels(context.getImageData(0, 0, width, height));
    trackPose ??= startTracking(await models());
    return trackPose(pixels, timestampMs, steadyHold);
  },
};

export type TrackingWorker = typeof trackingWorker;

expose(trackingWorker);
