import { switchOnPhone } from './native';
import { toRunModel } from '../../src/services/phone/toRunModel';
import { KEYPOINT_INDEX, SEEN_CONFIDENCE } from '../../src/vision/poseFrame';
import { HEIGHT, LEFT_ARM_RAISED, WIDTH } from '../model/stances';
import { film } from './native/frames';
import { startRealModels } from './native/startRealModels';
import { loadTensorflowModel, tflite } from './native/tflite';
import { roll, showCamera } from './showCamera';

const realModels = startRealModels();
afterAll(realModels.stop);

/** Every frame here goes through the callback as Babel compiled it for the camera. */
async function watchMannequin(os, facing = 'front', hardware) {
  switchOnPhone(os);
  const runs = [];
  tflite.infer = (name, inputs) => {
    runs.push(name);
    return realModels.run(name, inputs);
  };
  const shown = await showCamera({ facing });
  return { ...shown, runs, makeFrame: await film(LEFT_ARM_RAISED, hardware) };
}

function expectSeenWhereDrawn({ keypoints }, name) {
  const { x, y, confidence } = keypoints[KEYPOINT_INDEX[name]];
  const drawn = LEFT_ARM_RAISED[KEYPOINT_INDEX[name]];
  expect(confidence).toBeGreaterThan(SEEN_CONFIDENCE);
  expect(Math.hypot(x * WIDTH - drawn.x, y * HEIGHT - drawn.y)).toBeLessThan(25);
}

test.each([
  ['android', 'front', {}],
  ['android', 'back', {}],
  ['ios', 'front', {}],
  ['ios', 'front', { canMirror: false }],
  ['ios', 'back', {}],
])('a raised left arm reads as left on %s, %s camera %j', async (...phone) => {
  const { poses, makeFrame } = await watchMannequin(...phone);
  roll(makeFrame, 20);
  expectSeenWhereDrawn(poses.at(-1), 'left_wrist');
  expectSeenWhereDrawn(poses.at(-1), 'right_wrist');
});

test('row-padded BGRA, RGBA and RGBX of one picture give the same keypoints', async () => {
  const keypointsFrom = async (os, pixelFormat) => {
    const { poses, makeFrame, unmount } = await watchMannequin(os, 'back');
    roll(() => makeFrame({ pixelFormat }), 20);
    unmount();
    expectSeenWhereDrawn(poses.at(-1), 'left_wrist');
    return poses.at(-1).keypoints;
  };
  const fromBgra = await keypointsFrom('ios', 'rgb-bgra-8-bit');
  expect(await keypointsFrom('android', 'rgb-rgba-8-bit')).toEqual(fromBgra);
  expect(await keypointsFrom('android', 'rgb-rgb-8-bit')).toEqual(fromBgra);
});

test('the tracker keeps the person between frames and across a change of rate', async () => {
  const { runs, makeFrame, update } = await watchMannequin('android');
  roll(makeFrame, 20);
  runs.length = 0;
  await update({ maxInferencesPerSec: 10, steadyHold: true });
  roll(makeFrame, 10);
  expect(new Set(runs)).toEqual(new Set(['sampler', 'landmarks']));
});

test('the tracker starts afresh when the camera comes back on', async () => {
  const { runs, makeFrame, update } = await watchMannequin('android');
  roll(makeFrame, 20);
  await update({ active: false });
  await update({ active: true });
  runs.length = 0;
  roll(makeFrame, 3);
  expect(runs.indexOf('finder')).toBeGreaterThanOrEqual(0);
  expect(runs.indexOf('finder')).toBeLessThan(runs.indexOf('landmarks'));
});

test.each([
  { orientation: 'left' },
  { orientation: 'down' },
  { pixelFormat: 'yuv-420-8-bit-full' },
  { pixelFormat: 'rgb-rgb-8-bit', bytesPerRow: WIDTH * 3 },
])('frames with %j are never judged, and are reported if they go on', async (flaw) => {
  const { poses, faults, makeFrame } = await watchMannequin('android');
  roll(() => makeFrame(flaw), 3);
  expect(faults).toEqual([]);
  roll(() => makeFrame(flaw), 10);
  expect(faults).toEqual(['detection']);
  expect(poses).toEqual([]);
});

test('a frame that comes after a pause is handed back unread', async () => {
  const { runs, makeFrame, update } = await watchMannequin('ios');
  await update({ active: false });
  const late = makeFrame();
  roll(() => late, 1);
  expect(runs).toEqual([]);
  expect(late.timesDisposed).toBe(1);
});

test('over 10,000 frames with throws and skips, each is disposed once', async () => {
  const { poses, faults, makeFrame } = await watchMannequin('android');
  const patches = new Set();
  const recorded = {};
  let runs = 0;
  tflite.infer = (name, inputs) => {
    if (name === 'sampler') {
      patches.add(inputs[0].buffer);
    }
    if (++runs % 7 === 0) {
      throw new Error('Failed to run TFLite Model!');
    }
    return (recorded[name] ??= realModels.run(name, inputs));
  };
  const frames = Array.from({ length: 10_000 }, (_, index) =>
    makeFrame({ orientation: index % 11 === 0 ? 'right' : 'up' }),
  );
  frames.forEach((frame) => roll(() => frame, 1));

  expect(new Set(frames.map((frame) => frame.timesDisposed))).toEqual(new Set([1]));
  expect(poses.length).toBeGreaterThan(3000);
  expect(poses.length).toBeLessThan(5000);
  expect(faults).toEqual([]);
  // One buffer for the pixels, however long the run.
  expect(patches.size).toBe(1);
});

test('an input of the wrong length throws, where the library would ignore it', async () => {
  switchOnPhone('android');
  const run = toRunModel(await loadTensorflowModel({ testUri: 'finder.tflite' }, []));
  const length = 256 * 256 * 3;
  expect(() => run([new Float32Array(length)])).not.toThrow();
  expect(() => run([new Float32Array(length - 1)])).toThrow(`exactly ${length}`);
  expect(() => run([new Float32Array(length + 1).subarray(1)])).toThrow(
    `exactly ${length}`,
  );
});
