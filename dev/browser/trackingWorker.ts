import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import { expose } from 'comlink';
import { compileModel } from '../litert/compileModel';
import { rgbaPixels } from '../litert/rgbaPixels';
import { startTracking, type TrackPose } from '../litert/startTracking';

const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
let loading: Promise<TrackPose> | undefined;

async function loadTracker(): Promise<TrackPose> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/'));
  const [finder, landmarks] = await Promise.all([
    compileModel(require('../../assets/models/finder.tflite')),
    compileModel(require('../../assets/models/landmarks.tflite')),
  ]);
  return startTracking({ finder, landmarks });
}

const tracker = () =>
  (loading ??= loadTracker().catch((error) => {
    loading = undefined;
    throw error;
  }));

const trackingWorker = {
  async load() {
    await tracker();
  },
  async track(picture: ImageBitmap, timestampMs: number) {
    const { width, height } = picture;
    Object.assign(context.canvas, { width, height });
    context.drawImage(picture, 0, 0);
    picture.close();
    const track = await tracker();
    return track(rgbaPixels(context.getImageData(0, 0, width, height)), timestampMs);
  },
};

export type TrackingWorker = typeof trackingWorker;

expose(trackingWorker);
