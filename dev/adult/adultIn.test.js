import { distance } from '../../src/vision/geometry';
import { LIBRARY } from '../../src/poses/library';
import { adultIn } from '.';
import { keypointsOf } from './keypointsOf';

test.each(LIBRARY)(
  'textbook $id rests on the floor, turned as the pose asks',
  ({ id, sides }) => {
    const adult = adultIn(id);

    const lowestCm = Math.min(...keypointsOf(adult, null).map(({ y }) => y));
    expect(lowestCm).toBeGreaterThan(0);
    expect(lowestCm).toBeLessThanOrEqual(10);
    expect(adult.view).toBe(sides[0].view);
  },
);

test('a knee goes where it is put, with both feet planted and no bone stretched', () => {
  const { left, right } = adultIn('reverse-warrior', { stanceCm: 105, kneePastCm: 20 });

  expect(left.knee.x - left.ankle.x).toBeCloseTo(20, 1);
  expect([right.ankle, left.ankle]).toEqual([
    { x: 0, y: 7 },
    { x: 105, y: 7 },
  ]);
  for (const { hip, knee, ankle } of [left, right]) {
    expect(distance(hip, knee)).toBeCloseTo(42);
    expect(distance(knee, ankle)).toBeCloseTo(42);
  }
});
