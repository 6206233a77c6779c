import type { Pixels } from '../../src/vision/pixels';
import type { PoseFrame } from '../../src/vision/poseFrame';
import type { ModelName } from '../../src/vision/poseModels';
import { beginFrame, createTracker } from '../../src/vision/tracker';
import type { RunModelAsync } from './compileModel';

export type LiteRtModels = Record<ModelName, RunModelAsync>;

/** Takes one camera's pictures in order. Await each call before making the next. */
export type TrackPose = (
  pixels: Pixels,
  timestampMs: number,
  steadyHold?: boolean,
) => Promise<PoseFrame>;

/** A fresh tracker on LiteRT.js, which runs models only asynchronously. */
export function startTracking(models: LiteRtModels): TrackPose {
  const tracker = createTracker();
  return async (pixels, timestampMs, steadyHold = false) => {
    let step = beginFrame(tracker, pixels, timestampMs, steadyHold);
    while ('resume' in step) {
      step = step.resume(await models[step.model](step.inputs));
    }
    return step;
  };
}
