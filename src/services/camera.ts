import type { ComponentType } from 'react';
import type { PoseFrame } from '../vision/poseFrame';
import type { Unsubscribe } from '../createSignal';

export type CameraFacing = 'front' | 'back';

export type CameraFault =
  /** There is no such camera, or it won't start. */
  | 'unavailable'
  /** The system took the camera away, for a call or another app. */
  | 'interrupted'
  /** A picture arrived but the model could not be run on it. */
  | 'detection';

export interface CameraViewProps {
  /** While false, the camera is off. Each time it comes on, the user is chosen afresh. */
  active: boolean;
  facing: CameraFacing;
  /** Pictures beyond this rate are dropped. Changing it doesn't restart the camera. */
  maxInferencesPerSec: number;
  /** True while a hold is going well, when the tracker seldom looks for anyone else. */
  steadyHold: boolean;
  onFault: (fault: CameraFault) => void;
  /** True while the phone lies on its side with rotation locked. */
  onSidewaysChange: (sideways: boolean) => void;
}

export interface PoseDetector {
  /** Loads the models once. After a rejection, calling it again tries again. */
  load(): Promise<void>;
  onFrame(listener: (frame: PoseFrame) => void): Unsubscribe;
}

export interface CameraPermission {
  /** Never shows a prompt. */
  isGranted(): Promise<boolean>;
  /** Prompts if the system still allows it, and resolves with whether it is granted. */
  request(): Promise<boolean>;
  openSettings(): void;
}

export interface Camera {
  /**
   * Fills its parent and shows the whole picture, centred and never cropped, mirrored
   * for the front camera. Mounted only with permission and a loaded detector.
   */
  View: ComponentType<CameraViewProps>;
  detector: PoseDetector;
  permission: CameraPermission;
}
