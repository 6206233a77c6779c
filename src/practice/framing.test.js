import { standingBody } from '../../dev/body';
import {
  beginPractice,
  frameOf,
  hiding,
  inPose,
  nobody,
  setUpPractice,
  standing,
} from '../../test/practise';
import { LINES } from './lines';

test('a second in view, face or no face, brings "Ready" and a three-second count-in', () => {
  const run = setUpPractice(['mountain']);
  const faceless = hiding(standing, /nose|eye|ear/);
  run.show(faceless, 1000);
  expect(run.current().state).toBe('framing');

  run.show(faceless, 100);
  expect(run.heard()).toEqual(['Ready']);
  expect(run.display()).toMatchObject({ state: 'countIn', startsInSec: 3 });
});

test('losing the body in the count-in returns to framing', () => {
  const run = setUpPractice(['mountain']);
  run.show(standing, 2000);
  run.show(nobody, 700);

  expect(run.display()).toMatchObject({ state: 'framing', hasBegun: false });
});

test('framing says what is missing', () => {
  const run = setUpPractice(['mountain']);
  run.show(hiding(standing, /ankle/), 5000);

  expect(run.heard()).toEqual(['Step back into view', "I can't see your feet"]);
});

test('unseen ankles give the framing cue, never a correction', () => {
  const run = beginPractice(['warrior-2-left']);
  run.show(inPose('warrior-2-left'), 2000);
  const { now } = run.current();
  run.show(hiding(standing, /ankle/), 8000);

  expect(run.heard(now)).toEqual(['Step back into view', "I can't see your feet"]);
  expect(run.display().outOfView).toBe(true);
});

test('an empty or dark room is told once to step back and once to try more light', () => {
  const run = setUpPractice(['mountain']);
  run.show(nobody, 4900);
  expect(run.heard()).toEqual([LINES.stepBack]);

  run.show(nobody, 120_000);
  expect(run.heard()).toEqual([LINES.stepBack, LINES.moreLight]);
});

test('"Step back into view" leaves the screen once they have', () => {
  const run = setUpPractice(['mountain']);
  run.show(nobody, 3000);
  expect(run.display().cue).toBe(LINES.stepBack);

  run.show(standing, 700);
  expect(run.display().cue).not.toBe(LINES.stepBack);
});

test.each([
  [['mountain', 'downward-dog'], { width: 480, height: 640 }, true],
  [['mountain', 'downward-dog'], { width: 640, height: 480 }, false],
  [['mountain'], { width: 480, height: 640 }, false],
])('%j in a %j frame suggests landscape: %s', (poseIds, size, suggested) => {
  const run = setUpPractice(poseIds);
  run.show(hiding(frameOf(standingBody, size), /ankle|knee/), 8000);

  expect(run.display().setupHint === LINES.landscape).toBe(suggested);
  expect(run.lines.some(({ text, cutOff }) => text === LINES.landscape && !cutOff)).toBe(
    suggested,
  );
});

test('a sideways room is never judged, and the user hears how to right it', () => {
  const run = beginPractice(['mountain']);
  run.after(0, { type: 'turned', sideways: true });
  run.show(inPose('mountain'), 3000);

  expect(run.heldMs()).toBe(0);
  expect(run.heard().at(-1)).toBe(LINES.sideways);
});

test('a camera that is slow to start is given longer than one that stops', () => {
  const run = setUpPractice(['mountain']);
  run.after(9000, { type: 'tick' });
  expect(run.current().state).toBe('framing');

  run.after(1000, { type: 'tick' });
  expect(run.current().state).toBe('paused');
});
