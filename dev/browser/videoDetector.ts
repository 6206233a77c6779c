import { transfer, wrap } from 'comlink';
import type { PoseDetector } from '../../src/services/camera';
import { createSignal } from '../../src/createSignal';
import type { PoseFrame } from '../../src/vision/poseFrame';
import type { TrackingWorker } from './trackingWorker';

/** The model has a thread of its own, as on a phone, so that drawing never waits for it. */
const worker = wrap<TrackingWorker>(
  new Worker(new URL('./trackingWorker.ts', import.meta.url)),
);
const frames = createSignal<PoseFrame>();
let lastVideoTime = -1;

export const videoDetector: PoseDetector = {
  load: () => worker.load(),
  onFrame: frames.subscribe,
};

/** Forgets whoever was being followed. */
export const restartTracking = (): void => void worker.restart();

/** Runs the model on the video's picture, unless it is frozen on the one before. */
export async function detectIn(
  video: HTMLVideoElement,
  steadyHold: boolean,
): Promise<void> {
  if (video.currentTime === lastVideoTime) {
    return;
  }
  lastVideoTime = video.currentTime;
  // A starting camera has no picture yet, even once it calls itself ready.
  const picture = await createImageBitmap(video).catch(() => null);
  if (picture) {
    frames.emit(
      await worker.track(transfer(picture, [picture]), performance.now(), steadyHold),
    );
  }
}
