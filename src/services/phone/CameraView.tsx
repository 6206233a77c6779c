import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, type MirrorMode } from 'react-native-vision-camera';
import type { CameraFacing, CameraViewProps } from '../camera';
import type { Detector } from './createDetector';
import { useSideways } from './useSideways';

/** Under 'auto' Android mirrors the front preview alone; iOS doesn't say what it does. */
function chooseMirrorMode(facing: CameraFacing): MirrorMode {
  if (Platform.OS === 'android') {
    return 'auto';
  }
  return facing === 'front' ? 'on' : 'off';
}

export function CameraView({
  detector,
  active,
  facing,
  maxInferencesPerSec,
  onFault,
  onSidewaysChange,
}: CameraViewProps & { detector: Detector }) {
  const mirrorMode = chooseMirrorMode(facing);
  useEffect(() => {
    if (active) {
      detector.configure({ maxInferencesPerSec, mirrorMode });
      // The camera takes a few frames to stop.
      return () => detector.configure({ maxInferencesPerSec: 0, mirrorMode });
    }
  }, [detector, active, maxInferencesPerSec, mirrorMode]);

  useEffect(() => detector.onFault(() => onFault('detection')), [detector, onFault]);

  // The iOS simulator has no camera to start, and throws if asked which way up it is.
  const [started, setStarted] = useState(false);
  const sideways = useSideways(active && started);
  const reportSideways = useEffectEvent(onSidewaysChange);
  useEffect(() => {
    reportSideways(sideways);
  }, [sideways]);

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      isActive={active}
      device={facing}
      outputs={[detector.output]}
      // Otherwise the preview's wish for a full screen of pixels sets the size on iOS.
      constraints={[{ resolutionBias: detector.output }]}
      mirrorMode={mirrorMode}
      orientationSource="interface"
      resizeMode="contain"
      // Android's default surface can't be clipped or faded with the views round it.
      implementationMode="compatible"
      onStarted={() => setStarted(true)}
      onError={() => onFault('unavailable')}
      onInterruptionStarted={() => onFault('interrupted')}
    />
  );
}
