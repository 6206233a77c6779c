import { shortfalls } from './shortfalls';

test('names each figure beyond its limit, and passes over those not measured', () => {
  const least = { least: 0.9 };
  expect(
    shortfalls(
      { accepted: least, worstPose: least, inCredited: least, emptySeen: { most: 0 } },
      { accepted: 0.99, worstPose: 0.5, inCredited: null, emptySeen: 0.02, poses: 31 },
      { mirrored: 0.98, tilted: 0.95 },
    ),
  ).toEqual([
    'worstPose is 50.00%, under 90.00%',
    'emptySeen is 2.00%, over 0.00%',
    'tilted is 95.00%, under 96.00%',
  ]);
});
