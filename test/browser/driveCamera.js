import { bodyFrame } from '../../dev/body';

/** As text, so that no compiler's helpers end up in what the page has to run. */
const HAND_IN_CAMERA_AND_CLOCK = `{
  let now = 0;
  let listener;
  window.show = async (frame, ms) => {
    for (const end = now + ms; now < end; ) {
      listener({ ...frame, timestampMs: (now += 100) });
      await null;
    }
  };
  Object.assign(window.standIns, {
    now: () => now,
    camera: {
      View: () => null,
      detector: {
        load: async () => {},
        onFrame: (next) => {
          listener = next;
          window.isWatched = true;
          return () => {};
        },
      },
      permission: { isGranted: async () => true, request: async () => true },
    },
  });
}`;

/** Reloads with a camera and a clock that move only when the returned function shows a body. */
export async function driveCamera(page, size) {
  await page.addInitScript(HAND_IN_CAMERA_AND_CLOCK);
  await page.reload();
  return async (body, ms) => {
    await page.waitForFunction('window.isWatched');
    await page.evaluate(`show(${JSON.stringify(bodyFrame(body, size, 0))}, ${ms})`);
  };
}
