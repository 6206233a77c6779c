import { launchChromium } from '../../scripts/browser/launchChromium';
import { openApp } from '../../scripts/browser/openApp';
import { findPose } from '../../src/poses/library';
import { stage } from '../../src/theme/palettes';
import { aSession, storedValues } from '../fakes/savedData';
import { HEIGHT, WARRIOR_2, WIDTH } from '../model/stances';
import { cameraFile } from './cameraFile';

const warrior = { poseId: 'warrior-2-left', durationOverrideSec: 10 };
const stored = storedValues({
  sessions: [aSession('Morning', [warrior, warrior])],
  settings: { speed: 1.5 },
});

let browser;
beforeEach(async () => {
  browser = await launchChromium(await cameraFile(WARRIOR_2));
});
afterEach(() => browser.close());

async function openOnceLoaded(options) {
  const app = await openApp(browser, process.env.APP_URL, { stored, ...options });
  app.page.setDefaultTimeout(90_000);
  const worker = app.page.workers()[0] ?? (await app.page.waitForEvent('worker'));
  await worker.evaluate(
    () =>
      new Promise((resolve) => {
        const isModel = ({ name }) => name.endsWith('.tflite');
        new PerformanceObserver(() => {
          if (performance.getEntries().filter(isModel).length === 2) {
            resolve();
          }
        }).observe({ type: 'resource', buffered: true });
      }),
  );
  return app;
}

async function startHolding(page) {
  await page.getByText('Morning').click();
  await page.getByRole('button', { name: 'Start' }).click();
  await page.getByRole('timer', { name: 'counting' }).waitFor();
  return page.locator('video').evaluateHandle((video) => video.srcObject);
}

test('check 10: offline, a whole session makes no request and stores only its log', async () => {
  const { page, heard, errors } = await openOnceLoaded();
  const requests = [];
  page.context().on('request', (request) => requests.push(request.url()));
  page.on('websocket', (socket) => requests.push(socket.url()));
  await page.context().setOffline(true);

  const stream = await startHolding(page);
  await page.getByRole('button', { name: 'Done' }).waitFor();
  await page.waitForFunction((camera) => !camera.active, stream);
  await page.getByRole('button', { name: 'Done' }).click();

  expect(requests).toEqual([]);
  expect(errors).toEqual([]);
  expect(heard.filter((line) => line === 'Release')).toHaveLength(2);

  const local = await page.evaluate(() => Object.entries(localStorage));
  const elsewhere = await page.evaluate(() =>
    Promise.all([
      Object.keys(sessionStorage),
      window.cookieStore.getAll(),
      indexedDB.databases(),
      caches.keys(),
      navigator.storage.getDirectory().then((files) => Array.fromAsync(files.keys())),
    ]),
  );
  const added = local.filter(([key, value]) => stored[key] !== value);
  const time = expect.stringMatching(/^[\d-]{10}T[\d:.]{12}Z$/);
  const result = {
    poseId: warrior.poseId,
    targetSec: 7,
    heldSec: 7,
    score: expect.any(Number),
    status: 'completed',
  };
  const log = {
    id: expect.stringMatching(/^[\da-f-]{36}$/),
    sessionId: 'session-Morning',
    sessionName: 'Morning',
    startedAt: time,
    endedAt: time,
    speed: 1.5,
    results: [result, result],
    poseCount: 2,
    practisedSec: expect.any(Number),
  };
  // A result may name a cue. Any other field, such as an angle, fails the check.
  const cueIds = findPose(warrior.poseId).cues.map(({ id }) => id);
  const withoutCue = (field, value) =>
    field === 'cueId' && cueIds.includes(value) ? undefined : value;
  expect(elsewhere.flat()).toEqual([]);
  expect(added.map(([key, value]) => [key, JSON.parse(value, withoutCue)])).toEqual([
    [expect.stringMatching(/^plumbline:logs:\d+-\w{8}$/), { version: 2, records: [log] }],
  ]);
});

test.each([
  { width: 390, height: 844 },
  { width: 1000, height: 390 },
])(
  'at %j the green joints lie on the mirrored body, until Pause turns the camera off',
  async (viewport) => {
    const { page } = await openOnceLoaded({ viewport });
    const stream = await startHolding(page);

    const video = await page.locator('video').boundingBox();
    const overlay = await page.getByTestId('skeleton').boundingBox();
    const scale = Math.min(video.width / WIDTH, video.height / HEIGHT);
    const body = WARRIOR_2.map(({ x, y }) => ({
      x: video.x + video.width / 2 - (x - WIDTH / 2) * scale - overlay.x,
      y: video.y + video.height / 2 + (y - HEIGHT / 2) * scale - overlay.y,
    }));
    const zoom =
      overlay.width /
      (await page.getByTestId('skeleton').evaluate((svg) => svg.viewBox.baseVal.width));
    const path = await page.locator(`path[fill="${stage.good}"]`).getAttribute('d');
    const missesPx = [...path.matchAll(/M(\S+) ([^a]+)a(\S+)/g)].map(
      ([, left, y, radius]) =>
        Math.min(
          ...body.map((point) =>
            Math.hypot(point.x - zoom * left - zoom * radius, point.y - zoom * y),
          ),
        ) / scale,
    );
    expect(missesPx.length).toBeGreaterThanOrEqual(4);
    // The mannequin's limbs are about this thick.
    expect(Math.max(...missesPx)).toBeLessThan(30);

    await page.getByRole('button', { name: 'Pause' }).click();
    await page.waitForFunction((camera) => !camera.active, stream);
  },
);

test('a camera with no first picture yet is not taken for a broken model', async () => {
  const { page, heard } = await openOnceLoaded();
  await page.evaluate(() => {
    const { createImageBitmap } = window;
    window.createImageBitmap = () => {
      window.createImageBitmap = createImageBitmap;
      return Promise.reject(new DOMException('No picture', 'InvalidStateError'));
    };
  });
  await startHolding(page);

  expect(heard).toContain('Ready');
});
