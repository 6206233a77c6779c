import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../camera';
import { CameraView } from './CameraView';
import { createDetector } from './createDetector';

export function createCamera(): Camera {
  const detector = createDetector();
  return {
    View: (props) => <CameraView {...props} detector={detector} />,
    detector,
    permission: {
      isGranted: async () => VisionCamera.cameraPermissionStatus === 'authorized',
      // The status can't stand in for this answer: it misses a first refusal on Android.
      request: () => VisionCamera.requestCameraPermission().catch(() => false),
      openSettings: () => Linking.openSettings(),
    },
  };
}
