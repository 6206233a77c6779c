import {
  beginPractice,
  inPose,
  nobody,
  setUpPractice,
  withFault,
} from '../../../../test/practise';
import { cueFor, loose, POSE } from '../../../../test/warriorFrames';
import { KEYPOINT_INDEX } from '../../../vision/poseFrame';
import { skeletonPaths } from './skeletonPaths';
import { skeletonPoints } from './skeletonPoints';

const NOTHING = { body: '', good: '', off: '', ring: '' };

const pointsOf = (run) =>
  skeletonPoints(run.current(), ({ x, y }) => ({ x: 640 * x, y: 480 * y }));
const draw = (run) => skeletonPaths(pointsOf(run));

test('no joint is judged before the pose begins', () => {
  const run = setUpPractice([POSE]);
  run.show(withFault(POSE), 2000);

  expect(draw(run)).toEqual({ ...NOTHING, body: expect.stringMatching(/^M/) });
});

test('good form has green joints alone, and a fault rings the joint that the cue is about', () => {
  const run = beginPractice([POSE]);
  run.show(inPose(POSE), 2000);
  expect(draw(run)).toMatchObject({
    good: expect.stringMatching(/^M/),
    off: '',
    ring: '',
  });

  run.show(withFault(POSE), 1000);
  expect(pointsOf(run).findIndex(({ isRinged }) => isRinged)).toBe(
    KEYPOINT_INDEX[run.current().sight.judgement.correction.joint],
  );
  expect(draw(run).ring.match(/M/g)).toHaveLength(1);
});

test('a tip rings its joint while the timer runs on and no joint is orange', () => {
  const run = beginPractice([POSE]);
  run.show(loose, 6000);

  expect(run.display().counting).toBe(true);
  expect(pointsOf(run).findIndex(({ isRinged }) => isRinged)).toBe(
    KEYPOINT_INDEX[cueFor(loose).joint],
  );
  expect(draw(run)).toMatchObject({ off: '', ring: expect.stringMatching(/^M/) });
});

test.each([
  ['the person leaves', (run) => run.show(nobody, 100)],
  ['frames stop', (run) => run.after(1600, { type: 'tick' })],
])('the skeleton clears when %s', (_name, happen) => {
  const run = beginPractice([POSE]);
  run.show(inPose(POSE), 2000);
  happen(run);

  expect(draw(run)).toEqual(NOTHING);
});
