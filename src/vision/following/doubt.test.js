import { startCamera } from '../../../test/model/dotCamera';
import { seenNames, worstError } from '../../../test/model/keypoints';
import { HEIGHT, WARRIOR_2, WIDTH } from '../../../test/model/stances';
import { KEYPOINT_INDEX, KEYPOINT_NAMES } from '../poseFrame';

const { left_wrist: WRIST, right_wrist: MIRRORED_WRIST } = KEYPOINT_INDEX;
const ALL_BUT_THE_WRIST = KEYPOINT_NAMES.filter((name) => name !== 'left_wrist');

/** Sets what the model makes of the left wrist, directly and in a mirror. */
function misreadWrist(camera, directly, inAMirror) {
  camera.script.misread = (landmark, isMirrored) =>
    isMirrored
      ? landmark === MIRRORED_WRIST && inAMirror
      : landmark === WRIST && directly;
  return camera;
}

/** The first frame only finds the body. */
const laterFrames = (camera) => camera.showFor(2, WARRIOR_2).slice(1);
const seenInEach = (frames) => [
  ...new Set(frames.map((frame) => seenNames(frame).join())),
];

test('a limb that is read well only in a mirror is put right', () => {
  const camera = misreadWrist(startCamera(), { heat: 0.42, lowerBy: 30 }, null);
  const frame = laterFrames(camera).at(-1);
  expect(seenNames(frame)).toEqual(KEYPOINT_NAMES);
  expect(worstError(frame, WARRIOR_2)).toBeLessThan(2);
});

test('a doubtful joint that two looks place apart is hidden, and keeps its place', () => {
  const camera = misreadWrist(
    startCamera(),
    { heat: 0.45, lowerBy: 30 },
    { heat: 0.45, lowerBy: -20 },
  );
  const frames = laterFrames(camera);
  expect(seenInEach(frames)).toEqual([ALL_BUT_THE_WRIST.join()]);
  const { x, y, confidence } = frames.at(-1).keypoints[WRIST];
  expect(confidence).toBe(0);
  expect(x * WIDTH).toBeCloseTo(WARRIOR_2[WRIST].x, -1);
  expect(y * HEIGHT).toBeGreaterThan(WARRIOR_2[WRIST].y + 40);
});

test('a hidden joint stays so while it hovers, and comes back once it is plain', () => {
  const camera = startCamera();
  const framesAt = (heat) =>
    laterFrames(misreadWrist(camera, { heat }, { heat: 0.45, lowerBy: -20 }));
  framesAt(0.48);
  expect(seenInEach(framesAt(0.53))).toEqual([ALL_BUT_THE_WRIST.join()]);
  expect(seenInEach(framesAt(0.8))).toEqual([KEYPOINT_NAMES.join()]);
});

test('a doubtful joint that a second look bears out is seen, and needs no third', () => {
  const camera = misreadWrist(startCamera(), { heat: 0.33 }, { heat: 0.33 });
  expect(seenInEach(laterFrames(camera))).toEqual([KEYPOINT_NAMES.join()]);
  expect(camera.runsOf('landmarks')).toBe(21);
});

test('a cold joint, or one on a stunted bone, is hidden before any second look', () => {
  const cold = misreadWrist(startCamera(), { heat: 0.3 }, null).show(WARRIOR_2);
  expect(seenNames(cold)).toEqual(ALL_BUT_THE_WRIST);

  const elbow = WARRIOR_2[KEYPOINT_INDEX.left_elbow];
  const stunted = WARRIOR_2.with(WRIST, { x: elbow.x + 10, y: elbow.y });
  expect(seenNames(startCamera().show(stunted))).toEqual(ALL_BUT_THE_WRIST);
});
