import { useMemo, useRef } from 'react';
import { POSES } from '../../src/poses/library';
import { poseTitle } from '../../src/poses/poseTitle';
import type { Camera, CameraViewProps } from '../../src/services/camera';
import { createSignal } from '../../src/createSignal';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { bodyFrame } from '../body';
import { mannequinSvg } from '../mannequin';
import { pictureStyle } from '../pictureStyle';
import { useFrameLoop } from '../useFrameLoop';
import { createPractitioner, type PhoneScreen } from './createPractitioner';

const PORTRAIT = { width: 480, height: 640 };
const LANDSCAPE = { width: 640, height: 480 };

const frames = createSignal<PoseFrame>();

/** The practitioner reads the page as a person would, so the app needn't know of it. */
function readScreen(): PhoneScreen {
  const find = (id: string) => document.querySelector(`[data-testid=${id}]`);
  const read = (id: string) => find(id)?.textContent ?? '';
  const title = find('pose-title')?.ariaLabel;
  const pose = POSES.find((candidate) => poseTitle(candidate) === title);
  const timer = document.querySelector('[role=timer]');
  const announced = timer ?? find('count-in');
  return {
    turn: announced && pose ? { pose, position: parseInt(read('progress'), 10) } : null,
    cue: timer?.ariaLabel?.endsWith('waiting') ? read('cue') : null,
  };
}

function DemoView({ active, facing, maxInferencesPerSec }: CameraViewProps) {
  const image = useRef<HTMLImageElement>(null);
  const practitioner = useMemo(
    () => (active ? createPractitioner(performance.now()) : null),
    [active],
  );

  useFrameLoop(active, maxInferencesPerSec, () => {
    if (practitioner && image.current) {
      const now = performance.now();
      const size = innerWidth > innerHeight ? LANDSCAPE : PORTRAIT;
      const body = practitioner(now, size, readScreen());
      const svg = mannequinSvg(body, size.width, size.height);
      image.current.src = `data:image/svg+xml,${encodeURIComponent(svg)}`;
      frames.emit(bodyFrame(body, size, now));
    }
  });

  return <img ref={image} alt="" style={pictureStyle(facing)} />;
}

/** A drawn person whose keypoints go straight to the app: no webcam and no model. */
export const demoCamera: Camera = {
  View: DemoView,
  detector: { load: async () => {}, onFrame: frames.subscribe },
  permission: {
    isGranted: async () => true,
    request: async () => true,
    openSettings: () => {},
  },
};
