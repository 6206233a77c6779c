import { adultIn, film } from '../../../dev/adult';
import { pointOf } from './geometry';
import { measureBody } from './measureBody';

const filmed = (id, form = {}, facing = 'right') =>
  film(adultIn(id, form), { side: null, facing });
const withAnkle = (change) => {
  const frame = filmed('mountain');
  const keypoints = frame.keypoints.map((point) =>
    point.name === 'left_ankle' ? { ...point, ...change } : point,
  );
  return measureBody({ ...frame, keypoints });
};

test.each([
  [{ confidence: 0.5 }, 'seen'],
  [{ confidence: 0.49 }, 'hidden'],
  [{ confidence: NaN }, 'hidden'],
  [{ confidence: 7 }, 'hidden'],
  [{ y: 1.1 }, 'outside'],
  [{ x: NaN }, 'outside'],
])('a joint with %p is %s', (change, sight) => {
  expect(pointOf(withAnkle(change).points, 'left_ankle').sight).toBe(sight);
});

test.each([
  ['mountain', {}, 'standing'],
  ['staff', {}, 'sitting'],
  ['easy-seat', {}, 'sitting'],
  ['plank', {}, 'faceDown'],
  ['plank', { faceUp: true }, 'faceUp'],
  ['corpse', {}, 'faceUp'],
  ['half-lift', {}, null],
  ['cobra', { liftDeg: 65 }, null],
])('%s with %j is %s, facing either way', (id, form, attitude) => {
  expect(measureBody(filmed(id, form, 'left')).attitude).toBe(attitude);
  expect(measureBody(filmed(id, form, 'right')).attitude).toBe(attitude);
});

test('facing is known with the head thrown back, and unknown when looking at the phone', () => {
  expect(measureBody(filmed('cobra', { headDeg: -70 }, 'right')).facing).toBe(1);
  expect(measureBody(filmed('cobra', { headDeg: -70 }, 'left')).facing).toBe(-1);
  expect(measureBody(filmed('mountain')).facing).toBeNull();
});
