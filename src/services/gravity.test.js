import fc from 'fast-check';
import { gravityOn } from '../../test/fakes/gravity';
import { tiltOf } from './gravity';

test('a phone leaning 30° and one rolled 10° read as that', () => {
  expect(tiltOf({ x: 0, y: -8.5, z: -4.9 })).toEqual({ leanDeg: 30, rollDeg: 0 });
  expect(tiltOf({ x: 9.66, y: 1.7, z: 0 })).toEqual({ leanDeg: 0, rollDeg: 10 });
});

test('the tilt is the same on every edge, with any unit and any sign on each axis', () => {
  const scale = fc.constantFrom(-1, 1);
  const stand = fc.record({
    leanDeg: fc.integer({ min: -85, max: 85 }),
    rollDeg: fc.integer({ min: -44, max: 44 }),
    edgeDeg: fc.constantFrom(0, 90, 180, 270),
    unit: fc.constantFrom(1, 1 / 9.81),
    signs: fc.tuple(scale, scale, scale),
  });
  fc.assert(
    fc.property(stand, ({ leanDeg, rollDeg, edgeDeg, unit, signs }) => {
      const [x, y, z] = Object.values(
        gravityOn({ leanDeg, rollDeg: rollDeg + edgeDeg }),
      ).map((value, axis) => value * unit * signs[axis]);
      expect(tiltOf({ x, y, z })).toEqual({
        leanDeg: Math.abs(leanDeg),
        rollDeg: Math.abs(rollDeg),
      });
    }),
    { seed: 9 },
  );
});

test.each([0, NaN])('a reading of all %d is no reading', (value) => {
  expect(tiltOf({ x: value, y: value, z: value })).toBeNull();
});
