import { useEffect, useEffectEvent, useRef } from 'react';
import type { Camera, CameraViewProps } from '../../src/services/camera';
import { pictureStyle } from '../pictureStyle';
import { useFrameLoop } from '../useFrameLoop';
import { detectIn, restartTracking, videoDetector } from './videoDetector';

const stopStream = (stream: MediaStream) =>
  stream.getTracks().forEach((track) => track.stop());

function WebcamView({
  active,
  facing,
  maxInferencesPerSec,
  steadyHold,
  onFault,
}: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const report = useEffectEvent(onFault);

  useEffect(() => {
    const video = videoRef.current;
    if (!active || !video) {
      return;
    }
    restartTracking();
    const facingMode = facing === 'front' ? 'user' : 'environment';
    const opening = navigator.mediaDevices.getUserMedia({ video: { facingMode } }).then(
      (stream) => {
        video.srcObject = stream;
        stream.getTracks()[0]?.addEventListener('ended', () => report('interrupted'));
        return stream;
      },
      () => report('unavailable'),
    );
    return () => void opening.then((stream) => stream && stopStream(stream));
  }, [active, facing]);

  useFrameLoop(active, maxInferencesPerSec, async () => {
    if (videoRef.current) {
      await detectIn(videoRef.current, steadyHold).catch(() => onFault('detection'));
    }
  });

  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      aria-hidden
      style={pictureStyle(facing)}
    />
  );
}

const permissionState = async () =>
  (await navigator.permissions.query({ name: 'camera' })).state;

export const webcam: Camera = {
  View: WebcamView,
  detector: videoDetector,
  permission: {
    // With no webcam the browser never prompts. That is for the view to report.
    isGranted: async () => (await permissionState()) !== 'denied',
    request: async () =>
      (await permissionState()) === 'granted' ||
      navigator.mediaDevices.getUserMedia({ video: true }).then(
        (stream) => {
          stopStream(stream);
          return true;
        },
        (error: DOMException) => error.name !== 'NotAllowedError',
      ),
    // A page can't open the browser's settings, so say where they are.
    openSettings: () =>
      // eslint-disable-next-line no-alert
      alert('Allow the camera from the icon in the address bar, then reload.'),
  },
};
