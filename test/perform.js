import { act } from '@testing-library/react-native';
import { bodyFrame, standingBody } from '../dev/body';

export const FRAME = { width: 640, height: 480 };
const FRAME_MS = 100;

export const wait = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

/** Shows the fake camera a body for a while, at ten frames a second. */
export async function perform(
  { camera, now },
  body,
  ms,
  { confidence, size = FRAME } = {},
) {
  for (let shown = 0; shown < ms; shown += FRAME_MS) {
    await act(async () => {
      await jest.advanceTimersByTimeAsync(FRAME_MS);
      camera.show(bodyFrame(body, size, now(), confidence));
    });
  }
}

/** Stands in view through framing and the count-in, until Live practice shows. */
export const stepIntoView = (services) => perform(services, standingBody(FRAME), 4200);
