import { act, render } from '@testing-library/react-native';
import { createCamera } from '../../src/services/phone/createCamera';
import { deliver } from './native/camera';

const FRAME_MS = 33;

export const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Sends frames as a 30 fps camera does. */
export function roll(makeFrame, count) {
  for (let sent = 0; sent < count; sent++) {
    jest.advanceTimersByTime(FRAME_MS);
    deliver(makeFrame());
  }
}

/** Mounts the real camera view over a loaded detector, and records what they report. */
export async function showCamera(firstProps, { View, detector } = createCamera()) {
  const reported = { poses: [], faults: [], sideways: [] };
  await detector.load();
  detector.onFrame((frame) => reported.poses.push(frame));
  const view = (props) => (
    <View
      active
      facing="front"
      maxInferencesPerSec={15}
      steadyHold={false}
      onFault={(fault) => reported.faults.push(fault)}
      onSidewaysChange={(sideways) => reported.sideways.push(sideways)}
      {...firstProps}
      {...props}
    />
  );
  const { rerender, unmount } = render(view());
  await pass();
  const update = (props) => {
    rerender(view(props));
    return pass();
  };
  return { ...reported, update, unmount };
}
