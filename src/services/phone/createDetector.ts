import { loadTensorflowModel } from 'react-native-fast-tflite';
import {
  CommonResolutions,
  VisionCamera,
  type CameraFrameOutput,
} from 'react-native-vision-camera';
import { createWorkletRuntimeForThread } from 'react-native-vision-camera-worklets';
import { createSynchronizable, scheduleOnRuntime } from 'react-native-worklets';
import type { PoseFrame } from '../../vision/poseFrame';
import { loadEachModel } from '../../vision/poseModels';
import type { PoseDetector } from '../camera';
import { createSignal, type Unsubscribe } from '../../createSignal';
import { MODEL_ASSETS } from '../modelAssets';
import { createFrameCallback, type FrameSettings } from './createFrameCallback';

export interface Detector extends PoseDetector {
  /** Where the camera sends its pictures. */
  output: CameraFrameOutput;
  configure(settings: FrameSettings): void;
  onFault(listener: () => void): Unsubscribe;
}

// No GPU or Core ML delegate: none of them falls back to the CPU when it fails.
const loadModels = () =>
  loadEachModel(MODEL_ASSETS, (asset) => loadTensorflowModel(asset, []));

/**
 * One output, thread and runtime serve the app's whole life. useFrameOutput would make
 * new ones for every practice, and VisionCamera never ends the threads.
 */
export function createDetector(): Detector {
  const output = VisionCamera.createFrameOutput({
    targetResolution: CommonResolutions.VGA_4_3,
    pixelFormat: 'rgb',
    enablePhysicalBufferRotation: true,
    dropFramesWhileBusy: true,
    allowDeferredStart: false,
    enableCameraMatrixDelivery: false,
    enablePreviewSizedOutputBuffers: false,
  });
  const runtime = createWorkletRuntimeForThread(output.thread);
  const settings = createSynchronizable<FrameSettings>({
    maxInferencesPerSec: 0,
    mirrorMode: 'auto',
    steadyHold: false,
    switchedOnAtMs: 0,
  });
  const poses = createSignal<PoseFrame>();
  const faults = createSignal();
  let isLoaded = false;

  /** Each call starts afresh until one succeeds, so a load that hangs can be retried. */
  async function load() {
    const models = isLoaded ? null : await loadModels();
    if (models && !isLoaded) {
      const options = { models, settings, onPose: poses.emit, onFault: faults.emit };
      scheduleOnRuntime(runtime, () => {
        'worklet';
        output.setOnFrameCallback(createFrameCallback(options));
      });
      isLoaded = true;
    }
  }

  return {
    output,
    load,
    configure: (next) => settings.setBlocking(next),
    onFrame: poses.subscribe,
    onFault: faults.subscribe,
  };
}
