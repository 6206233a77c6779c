import { Linking } from 'react-native';
import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from '../camera';
import { CameraView } from './CameraView';
import { createDetector } from './createDetector';

const isGranted = () => VisionCamera.cameraPermissionStatus === 'authorized';

export function createCamera(): Camera {
  const detector = createDetector();
  return {
    View: (props) => <CameraView {...props} detector={detector} />,
    detector,
    permission: {
      isGranted: async () => isGranted(),
      // Asking can take the foreground on Android even when there is nothing to ask.
      request: async () =>
        isGranted() || VisionCamera.requestCameraPermission().catch(() => false),
      openSettings: () => Linking.openSettings(),
    },
  };
}
