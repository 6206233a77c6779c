import { glide, isSettled } from '../../src/screens/coach/picture/glide';
import { skeletonPaths } from '../../src/screens/coach/picture/skeletonPaths';
import { KEYPOINT_NAMES } from '../../src/vision/poseFrame';
import { MOUNTAIN } from '../model/stances';
import { worklets } from './native/workletRuntime';

const { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } = worklets;

test('the skeleton glides and is drawn on a runtime of its own, as on the UI thread', () => {
  const judged = {
    left_knee: { x: 350, y: 340, mark: 'off', isRinged: true },
    right_knee: { x: 300, y: 340, mark: 'good' },
  };
  const shown = MOUNTAIN.map(({ x, y }) => ({ x, y, mark: 'neutral', isRinged: false }));
  const target = shown.map((point, at) => ({ ...point, ...judged[KEYPOINT_NAMES[at]] }));
  const onDrawn = jest.fn();
  scheduleOnRuntime(createWorkletRuntime({}), () => {
    'worklet';
    const arrived = glide(shown, target, Infinity);
    scheduleOnRN(onDrawn, skeletonPaths(arrived), [
      isSettled(shown, target),
      isSettled(arrived, target),
    ]);
  });

  expect(onDrawn).toHaveBeenCalledWith(
    {
      body: expect.stringMatching(/^M[-\d. MLQaZ]+Q350 340 [-\d. MLQaZ]+$/),
      good: 'M293 340a7 7 0 1 0 14 0a7 7 0 1 0 -14 0Z',
      off: 'M339 340a11 11 0 1 0 22 0a11 11 0 1 0 -22 0Z',
      ring: 'M326 340a24 24 0 1 0 48 0a24 24 0 1 0 -48 0Z',
    },
    [false, true],
  );
});
