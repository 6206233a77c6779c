import type { TfliteModel } from 'react-native-fast-tflite';
import type { Frame, MirrorMode } from 'react-native-vision-camera';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';
import type { PoseFrame } from '../../vision/poseFrame';
import type { ModelName } from '../../vision/poseModels';
import { createTracker, trackPose } from '../../vision/tracker';
import { createRateCap } from './createRateCap';
import { now } from './now';
import { readPixels } from './readPixels';
import { toRunModel } from './toRunModel';

/** A frame or two is unreadable whenever the phone turns, which is no fault. */
const FAILURES_IN_A_FAULT = 5;

export interface FrameSettings {
  maxInferencesPerSec: number;
  mirrorMode: MirrorMode;
  steadyHold: boolean;
  /** A new value starts a new tracker, which remembers nobody. */
  switchedOnAtMs: number;
}

interface FrameCallbackOptions {
  models: Record<ModelName, TfliteModel>;
  settings: Synchronizable<FrameSettings>;
  onPose: (frame: PoseFrame) => void;
  onFault: () => void;
}

/**
 * Call this on the camera's runtime. A worklet gets copies of what it captures, so the
 * tracker lasts from frame to frame only because it is made there.
 */
export function createFrameCallback(options: FrameCallbackOptions) {
  'worklet';
  const { settings, onPose, onFault } = options;
  const models = {
    sampler: toRunModel(options.models.sampler),
    softSampler: toRunModel(options.models.softSampler),
    finder: toRunModel(options.models.finder),
    landmarks: toRunModel(options.models.landmarks),
  };
  let tracker = createTracker();
  let trackingSinceMs = 0;
  const isDue = createRateCap();
  let failures = 0;

  return (frame: Frame) => {
    try {
      const { maxInferencesPerSec, mirrorMode, steadyHold, switchedOnAtMs } =
        settings.getBlocking();
      if (switchedOnAtMs !== trackingSinceMs) {
        tracker = createTracker();
        trackingSinceMs = switchedOnAtMs;
      }
      const nowMs = now();
      if (isDue(nowMs, maxInferencesPerSec)) {
        const pixels = readPixels(frame, mirrorMode);
        scheduleOnRN(onPose, trackPose(tracker, models, pixels, nowMs, steadyHold));
        failures = 0;
      }
    } catch {
      failures += 1;
      if (failures % FAILURES_IN_A_FAULT === 0) {
        scheduleOnRN(onFault);
      }
    } finally {
      // The camera sends no more frames until it has this one back.
      frame.dispose();
    }
    return true;
  };
}
