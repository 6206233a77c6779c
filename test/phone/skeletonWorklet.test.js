import { skeletonPaths } from '../../src/screens/coach/skeletonPaths';
import { MOUNTAIN } from '../model/stances';
import { worklets } from './native/workletRuntime';

const { createWorkletRuntime, scheduleOnRN, scheduleOnRuntime } = worklets;

test('the skeleton is drawn the same on a runtime of its own, as on the UI thread', () => {
  const positions = MOUNTAIN.flatMap(({ x, y }) => [x, y]);
  const marks = MOUNTAIN.map((_, index) => ['neutral', 'good', 'off', 'fix'][index % 4]);
  const onDrawn = jest.fn();
  scheduleOnRuntime(createWorkletRuntime({}), () => {
    'worklet';
    scheduleOnRN(onDrawn, skeletonPaths(positions, marks));
  });
  expect(onDrawn).toHaveBeenCalledWith(skeletonPaths(positions, marks));
});
