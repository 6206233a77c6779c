import { useEffect } from 'react';
import { createSignal } from '../../src/createSignal';

/** `view` holds the props of the mounted camera view, and `show` plays it a frame. */
export function createFakeCamera() {
  const frames = createSignal();
  const camera = {
    granted: true,
    view: null,
    isOn: () => camera.view?.active === true,
    show: (frame) => camera.isOn() && frames.emit(frame),

    View: jest.fn(function FakeCameraView(props) {
      useEffect(() => {
        camera.view = props;
        return () => {
          camera.view = null;
        };
      });
      return null;
    }),
    detector: { load: jest.fn(async () => {}), onFrame: frames.subscribe },
    permission: {
      isGranted: async () => camera.granted,
      request: async () => camera.granted,
      openSettings: jest.fn(),
    },
  };
  return camera;
}
