import fc from 'fast-check';
import { createRateCap } from './createRateCap';

const SECONDS = 10;

/** When the frames of a 30 fps camera arrive, each up to 6 ms off its beat. */
const arrivals = fc
  .array(fc.integer({ min: -6, max: 6 }), {
    minLength: 30 * SECONDS,
    maxLength: 30 * SECONDS,
  })
  .map((jitter) => jitter.map((ms, frame) => (frame * 1000) / 30 + ms));

test.each([15, 8, 4])('takes close to %i frames a second, and never more', (cap) => {
  fc.assert(
    fc.property(arrivals, (times) => {
      const isDue = createRateCap();
      const taken = times.filter((ms) => isDue(ms, cap));
      const spans = taken.slice(cap).map((ms, index) => ms - taken[index]);
      expect(taken.length / SECONDS).toBeGreaterThan(cap * 0.93);
      expect(Math.min(...spans)).toBeGreaterThan(999.99);
    }),
    { seed: 1 },
  );
});

test('a new cap applies at once, and a cap of 0 takes nothing', () => {
  const isDue = createRateCap();
  expect([isDue(0, 0), isDue(10, 1), isDue(100, 1), isDue(110, 15)]).toEqual([
    false,
    true,
    false,
    true,
  ]);
});

test('a long gap earns no burst', () => {
  const isDue = createRateCap();
  expect([0, 60_000, 60_001, 60_002].filter((ms) => isDue(ms, 15))).toEqual([0, 60_000]);
});
