import { fromHalf, toHalf } from './halfPrecision';

test.each([
  [0, 0x0000],
  [2 ** -24, 0x0001],
  [2 ** -14, 0x0400],
  [1, 0x3c00],
  [-2.5, 0xc100],
  [65_504, 0x7bff],
])('%d is stored as %i', (value, bits) => {
  expect([fromHalf(bits), toHalf(value)]).toEqual([value, bits]);
});

test('a number in between goes to the nearest', () => {
  expect([1 / 3, 1.9999].map(toHalf)).toEqual([0x3555, 0x4000]);
});
