import { poseBody } from '../../../dev/body';
import { findPose } from '../../poses/library';
import { KEYPOINT_INDEX } from '../../vision/poseFrame';
import { figurePaths } from './figurePaths';
import { CANVAS, poseStrokes } from './poseStrokes';

const body = poseBody(findPose('warrior-2-left'), { width: 640, height: 480 }).map(
  ({ x, y }) => ({
    x: Math.round(x),
    y: Math.round(y),
  }),
);
const spot = (name) => `${body[KEYPOINT_INDEX[name]].x} ${body[KEYPOINT_INDEX[name]].y}`;

test('nobody seen draws nothing', () => {
  expect(figurePaths(body.map(() => null))).toEqual({
    near: '',
    far: '',
    head: '',
    trunk: '',
  });
});

test('a limb stops at a joint that is not seen, and never jumps it', () => {
  const { near } = figurePaths(
    body.map((point, index) => (index === KEYPOINT_INDEX.left_knee ? null : point)),
  );
  expect(near).not.toContain(spot('left_ankle'));
  expect(near).toContain(spot('right_ankle'));
});

test('the far limbs come as a path of their own', () => {
  const { near, far } = figurePaths(body, 'right');
  expect(far).toContain(spot('right_wrist'));
  expect(near).not.toContain(spot('right_wrist'));
  expect(near).toContain(spot('left_wrist'));
});

test('a body shrunk to one point still gives valid paths', () => {
  const paths = figurePaths(body.map(() => ({ x: 5, y: 5 })));
  expect(Object.values(paths).join('')).not.toMatch(/NaN|Infinity/);
});

test('a pose is drawn as in a mirror, so Triangle on the left leans left', () => {
  const headX = (id) =>
    parseFloat(
      poseStrokes(findPose(id))
        .find(({ part }) => part === 'head')
        .d.slice(1),
    );
  expect(headX('triangle-left')).toBeLessThan(CANVAS / 2);
  expect(headX('triangle-right')).toBeGreaterThan(CANVAS / 2);
});
