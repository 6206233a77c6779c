import { getGlobalLiteRtPromise, loadLiteRt } from '@litertjs/core';
import type { PoseDetector } from '../../src/services/camera';
import { createSignal } from '../../src/services/createSignal';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { compileModel } from '../litert/compileModel';
import { rgbaPixels } from '../litert/rgbaPixels';
import { startTracking, type TrackPose } from '../litert/startTracking';

const frames = createSignal<PoseFrame>();
const context = new OffscreenCanvas(1, 1).getContext('2d', { willReadFrequently: true })!;
let loading: Promise<TrackPose> | undefined;
let lastVideoTime = -1;

async function loadTracker(): Promise<TrackPose> {
  await (getGlobalLiteRtPromise() ?? loadLiteRt('/wasm/'));
  const [finder, landmarks] = await Promise.all([
    compileModel(require('../../assets/models/finder.tflite')),
    compileModel(require('../../assets/models/landmarks.tflite')),
  ]);
  return startTracking({ finder, landmarks });
}

export const videoDetector: PoseDetector = {
  load: async () => {
    loading ??= loadTracker().catch((error) => {
      loading = undefined;
      throw error;
    });
    await loading;
  },
  onFrame: frames.subscribe,
};

/** Runs the model on the video's picture, unless it is frozen on the one before. */
export async function detectIn(video: HTMLVideoElement): Promise<void> {
  const track = await loading;
  const { videoWidth: width, videoHeight: height, currentTime } = video;
  if (
    !track ||
    video.readyState < video.HAVE_CURRENT_DATA ||
    currentTime === lastVideoTime
  ) {
    return;
  }
  lastVideoTime = currentTime;
  Object.assign(context.canvas, { width, height });
  context.drawImage(video, 0, 0);
  const pixels = rgbaPixels(context.getImageData(0, 0, width, height));
  frames.emit(await track(pixels, performance.now()));
}
