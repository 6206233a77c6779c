import { act, renderHook } from '@testing-library/react-native';
import { makeMutable } from 'react-native-reanimated';
import { glide } from './glide';
import { useGlide } from './useGlide';

const at = (x, more) => ({ x, y: 0, mark: 'good', isRinged: false, ...more });

beforeAll(async () => {
  // Reanimated sets up its frame loop one real frame after it is imported.
  await new Promise(requestAnimationFrame);
  jest.useFakeTimers();
});

/** Returns a function that aims for a while, and lists each drawing that it caused. */
function startGliding() {
  const target = makeMutable([]);
  const shown = renderHook(() => useGlide(target)).result.current;
  return (forMs, pointsAt) => {
    const drawings = new Set([shown.get()]);
    for (let ms = 0; ms < forMs; ms++) {
      target.set(pointsAt(ms));
      act(() => jest.advanceTimersByTime(1));
      drawings.add(shown.get());
    }
    return [...drawings].slice(1);
  };
}

test('a moving body is redrawn about 30 times a second', () => {
  const { length } = startGliding()(2000, (ms) => [at(ms)]);

  expect(length / 2).toBeGreaterThanOrEqual(28);
  expect(length / 2).toBeLessThanOrEqual(34);
});

test('a body that only trembles is not redrawn at all', () => {
  const aim = startGliding();
  aim(100, () => [at(0)]);
  expect(aim(500, () => [at(100)]).at(-1)[0].x).toBeGreaterThan(98);

  expect(aim(2000, (ms) => [at(100 - (ms % 3) / 2)])).toEqual([]);
});

test.each([
  ['changes colour', [at(0, { mark: 'off' })]],
  ['is ringed', [at(0, { isRinged: true })]],
  ['is hidden', [null]],
  ['leaves with the body', []],
])('a still joint is redrawn once when it %s', (_name, points) => {
  const aim = startGliding();
  aim(100, () => [at(0)]);

  expect(aim(500, () => points)).toEqual([points]);
});

test('a point glides to its target and never past it, and a new one appears in place', () => {
  const reached = [0, 16, 66, 5000].map((ms) =>
    Math.round(glide([at(0)], [at(100)], ms)[0].x),
  );

  expect(reached).toEqual([0, 27, 73, 100]);
  expect(glide([null, at(0)], [at(100), null], 16)).toEqual([at(100), null]);
});
