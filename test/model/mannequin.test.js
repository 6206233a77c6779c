import fc from 'fast-check';
import { poseBody } from '../../dev/body';
import { rgbaPixels } from '../../dev/litert/rgbaPixels';
import { startTracking } from '../../dev/litert/startTracking';
import { loadPoseModels } from '../../scripts/media/loadPoseModels';
import { measureBody } from '../../src/poses/body/measureBody';
import { judgePose } from '../../src/poses/judging/judgePose';
import { LIBRARY } from '../../src/poses/library';
import { KEYPOINT_INDEX, KEYPOINT_NAMES } from '../../src/vision/poseFrame';
import { isEmpty, seenNames, shifted, turned, worstError } from './keypoints';
import { photograph } from './photograph';
import { reformat } from './reformat';
import { HEIGHT, LEFT_ARM_RAISED, MOUNTAIN, TREE, WARRIOR_2, WIDTH } from './stances';

/** About a hand's length on this figure, and half the gap between its hips. */
const TOLERANCE_PX = 20;
const FPS = 5;

const FURNITURE = `
  <rect x="40" y="250" width="260" height="130" rx="30" fill="#6b4046"/>
  <rect x="70" y="265" width="70" height="60" rx="20" fill="#a86f50"/>
  <rect x="110" y="80" width="120" height="90" fill="#e8dccb" stroke="#35261f" stroke-width="8"/>
  <path d="M400 150V300L360 420M400 300L440 420M350 190H450" fill="none" stroke="#3b3a45" stroke-width="16"/>
  <circle cx="400" cy="125" r="28" fill="#a86f50"/>
  <path d="M520 230V420M520 330H600V420" fill="none" stroke="#35261f" stroke-width="14"/>`;

function noise() {
  const levels = fc.sample(fc.noBias(fc.nat(255)), { seed: 1, numRuns: 20_011 });
  const data = new Uint8Array(WIDTH * HEIGHT * 4).map(
    (_, at) => levels[at % levels.length],
  );
  return rgbaPixels({ data, width: WIDTH, height: HEIGHT });
}

let models;
beforeAll(async () => {
  models = await loadPoseModels();
});

/** Returns a function that shows one tracker a picture for a while. */
function startCamera() {
  const track = startTracking(models);
  let count = 0;
  return async (pixels, seconds = 1) => {
    const frames = [];
    while (frames.length < seconds * FPS) {
      frames.push(await track(pixels, (count++ * 1000) / FPS));
    }
    return frames;
  };
}

const afterOneSecond = async (pixels) => (await startCamera()(pixels)).at(-1);

test.each([
  ['in Mountain', MOUNTAIN],
  ['in Tree', TREE],
  ['in Warrior II', WARRIOR_2],
  ['with its left arm raised', LEFT_ARM_RAISED],
  ['lying on its side', turned(LEFT_ARM_RAISED, Math.PI / 2)],
  ['small and off to one side', shifted(turned(WARRIOR_2, 0, 0.45), 170, 40)],
])('the mannequin is seen whole and in place %s', async (_, points) => {
  const frame = await afterOneSecond(await photograph(points));
  expect(seenNames(frame)).toEqual(KEYPOINT_NAMES);
  expect(worstError(frame, points)).toBeLessThan(TOLERANCE_PX);
});

test.each(LIBRARY)('$id counts, from pixels to rules', async ({ sides: [pose] }) => {
  const pixels = await photograph(poseBody(pose, { width: WIDTH, height: HEIGHT }));
  expect(judgePose(pose, measureBody(await afterOneSecond(pixels))).matched).toBe(true);
});

test.each([
  ['mirrored', { mirrored: true }],
  ['row-padded BGRA', { order: 'bgra', paddingBytes: 64 }],
])('%s pixels give the same keypoints, left and right included', async (_, format) => {
  const pixels = await photograph(LEFT_ARM_RAISED);
  expect(await afterOneSecond(reformat(pixels, format))).toEqual(
    await afterOneSecond(pixels),
  );
});

test.each([
  ['a covered lens', () => photograph([], '<rect width="100%" height="100%"/>')],
  ['a bare room', () => photograph([])],
  ['a furnished room', () => photograph([], FURNITURE)],
  ['noise', noise],
])('nobody is seen in %s', async (_, takePicture) => {
  const frames = await startCamera()(await takePicture(), 2);
  expect(frames.every(isEmpty)).toBe(true);
});

test('furniture does not keep the skeleton when the person leaves', async () => {
  const show = startCamera();
  expect((await show(await photograph(shifted(MOUNTAIN, 80, 0)))).some(isEmpty)).toBe(
    false,
  );
  expect((await show(await photograph([], FURNITURE))).every(isEmpty)).toBe(true);
});

test('with the legs cut off, the trunk is seen and the ankles are not', async () => {
  const frame = await afterOneSecond(await photograph(shifted(MOUNTAIN, 0, 135)));
  expect(seenNames(frame)).toEqual(
    expect.arrayContaining(['left_shoulder', 'right_hip']),
  );
  expect(frame.keypoints[KEYPOINT_INDEX.left_ankle].confidence).toBe(0);
  expect(frame.keypoints[KEYPOINT_INDEX.right_ankle].confidence).toBe(0);
});

test('a crop left upside down is put right within a second', async () => {
  const show = startCamera();
  const headstand = turned(LEFT_ARM_RAISED, Math.PI);
  const inverted = (await show(await photograph(headstand), 2)).at(-1);
  expect(worstError(inverted, headstand)).toBeLessThan(2 * TOLERANCE_PX);

  const recovered = (await show(await photograph(WARRIOR_2))).at(-1);
  expect(worstError(recovered, WARRIOR_2)).toBeLessThan(TOLERANCE_PX);
});

test('someone whose face is then hidden stays followed', async () => {
  const show = startCamera();
  await show(await photograph(WARRIOR_2));
  const { x, y } = WARRIOR_2[KEYPOINT_INDEX.nose];
  const hair = `<circle cx="${x}" cy="${y - 4}" r="27" fill="#35261f"/>`;
  for (const frame of await show(await photograph(WARRIOR_2, hair), 4)) {
    expect(seenNames(frame).slice(-12)).toEqual(KEYPOINT_NAMES.slice(-12));
  }
});

test('an input of the wrong length is refused', async () => {
  await expect(models.landmarks([new Float32Array(12)])).rejects.toThrow();
});
