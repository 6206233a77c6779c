import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { Camera, type MirrorMode } from 'react-native-vision-camera';
import type { CameraFacing, CameraViewProps } from '../camera';
import type { Detector } from './createDetector';
import { now } from './now';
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
  steadyHold,
  onFault,
  onSidewaysChange,
}: CameraViewProps & { detector: Detector }) {
  const switchedOnAtMs = useRef(0);
  useEffect(() => {
    switchedOnAtMs.current = now();
  }, [active, facing]);

  const mirrorMode = chooseMirrorMode(facing);
  useEffect(() => {
    if (active) {
      const settings = { mirrorMode, steadyHold, switchedOnAtMs: switchedOnAtMs.current };
      detector.configure({ ...settings, maxInferencesPerSec });
      // The camera takes a few frames to stop.
      return () => detector.configure({ ...settings, maxInferencesPerSec: 0 });
    }
  }, [detector, active, facing, maxInferencesPerSec, mirrorMode, steadyHold]);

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
      // iOS misses a turn made while the app is inactive, so each start reads it afresh.
      orientationSource={active ? 'interface' : 'custom'}
      resizeMode="contain"
      // Android's default surface can't be clipped or faded with the views round it.
      implementationMode="compatible"
      onStarted={() => setStarted(true)}
      onError={() => onFault('unavailable')}
      onInterruptionStarted={() => onFault('interrupted')}
    />
  );
}
