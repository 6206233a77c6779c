import fc from 'fast-check';
import { startCamera } from '../../../test/model/dotCamera';
import { isEmpty, seenNames, worstError } from '../../../test/model/keypoints';
import { MOUNTAIN } from '../../../test/model/stances';
import { KEYPOINT_INDEX, KEYPOINT_NAMES } from '../poseFrame';
import { FINDER_OUTPUTS } from './readFinder';
import { LANDMARKS_OUTPUTS } from './readLandmarks';

const NONSENSE = [NaN, Infinity, -Infinity];
const KNEE_AT = KEYPOINT_INDEX.left_knee * 5;

/** One frame, in which a stretch of one of a model's outputs holds `value`. */
function showSpoilt(camera, model, length, value, from, to) {
  const run = camera.models[model];
  camera.models[model] = (inputs) =>
    run(inputs).map((output) =>
      output.length === length ? output.slice().fill(value, from, to) : output,
    );
  const frame = camera.show(MOUNTAIN);
  camera.models[model] = run;
  return frame;
}

function following() {
  const camera = startCamera();
  camera.showFor(0.2, MOUNTAIN);
  return camera;
}

test.each([
  ...NONSENSE.flatMap((value) => [
    ['x', value, 0],
    ['visibility', value, 3],
    ['presence', value, 4],
  ]),
  ['y', 1e30, 1],
])('a joint whose %s is %d is unseen, for that frame alone', (_, value, at) => {
  const camera = following();
  const spoilt = showSpoilt(
    camera,
    'landmarks',
    LANDMARKS_OUTPUTS.values,
    value,
    KNEE_AT + at,
    KNEE_AT + at + 1,
  );
  expect(seenNames(spoilt)).toEqual(
    KEYPOINT_NAMES.filter((name) => name !== 'left_knee'),
  );
  expect(seenNames(camera.show(MOUNTAIN))).toEqual(KEYPOINT_NAMES);
});

test.each([...NONSENSE, 7])('a presence of %d is nobody', (value) => {
  expect(
    isEmpty(showSpoilt(following(), 'landmarks', LANDMARKS_OUTPUTS.presence, value)),
  ).toBe(true);
});

test.each([...NONSENSE, 1e30, 0])('a sighting placed at %d is not read', (value) => {
  const camera = startCamera();
  showSpoilt(camera, 'finder', FINDER_OUTPUTS.offsets, value);
  expect(camera.runsOf('landmarks')).toBe(0);
});

test('no nonsense reaches a keypoint, or outlasts its frame', () => {
  const property = fc.property(
    fc.constantFrom(LANDMARKS_OUTPUTS.values, LANDMARKS_OUTPUTS.heatmap),
    fc.constantFrom(...NONSENSE, 1e30, -1e30),
    fc.nat(100),
    fc.nat(100),
    (length, value, start, span) => {
      const camera = following();
      camera.settings.steadyHold = true;
      const [from, to] = [start, start + span].map((percent) => (length * percent) / 100);
      for (const { x, y, confidence } of showSpoilt(
        camera,
        'landmarks',
        length,
        value,
        from,
        to,
      ).keypoints) {
        expect(Number.isFinite(x + y) && confidence >= 0 && confidence <= 1).toBe(true);
      }
      const later = camera.showFor(1, MOUNTAIN).at(-1);
      expect(seenNames(later)).toEqual(KEYPOINT_NAMES);
      expect(worstError(later, MOUNTAIN)).toBeLessThan(2);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 40 });
});
