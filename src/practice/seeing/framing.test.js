import {
  beginPractice,
  hiding,
  inPose,
  nobody,
  seek,
  setUpPractice,
  standing,
} from '../../../test/practise';
import { LINES } from '../lines';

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
  run.show(hiding(standing, /ankle/), 7000);

  expect(run.heard().slice(1)).toEqual(['Step back into view', "I can't see your feet"]);
});

test('unseen ankles give the framing cue, never a correction', () => {
  const run = beginPractice(['warrior-2-left']);
  run.show(inPose('warrior-2-left'), 2000);
  const { now } = run.current();
  run.show(hiding(standing, /ankle/), 8000);

  expect(run.heard(now)).toEqual(['Step back into view', "I can't see your feet"]);
  expect(run.display().outOfView).toBe(true);
});

test('a joint behind the body is no reason to step back', () => {
  const run = seek(['side-plank-left']);
  const frame = inPose('side-plank-left');
  const at = (name) => frame.keypoints.find((point) => point.name === name);
  const keypoints = frame.keypoints.map((point) =>
    /knee/.test(point.name)
      ? { ...at('left_hip'), name: point.name, confidence: 0.3 }
      : point,
  );
  run.show({ ...frame, keypoints }, 5000);

  expect(run.heard()).toEqual(["I can't see your knees. Turn a little"]);
  expect(run.display().outOfView).toBe(false);
});

test('walking out of view shows "Step back into view" and nothing before it', () => {
  const run = seek(['mountain']);
  run.show(inPose('mountain'), 3000);
  const shown = Array.from({ length: 40 }, () => {
    run.show(nobody, 100);
    return run.display().cue;
  });

  expect([...new Set(shown)]).toEqual(['Hold', 'Step back into view']);
});

test('someone crossing for a second and a half passes in silence', () => {
  const run = seek(['mountain']);
  run.show(inPose('mountain'), 4000);
  run.show(nobody, 1500);
  run.show(inPose('mountain'), 1000);

  expect(run.heard()).toEqual(['Hold']);
});

test('the light hint comes once in each spell, and "Step back" returns after it', () => {
  const { stepBack, moreLight } = LINES;
  const run = seek(['mountain']);
  run.show(nobody, 8000);
  expect(run.heard()).toEqual([stepBack.text, moreLight.text]);
  expect(run.display().cue).toBe(stepBack.text);

  run.show(nobody, 60_000);
  expect(new Set(run.heard(8000))).toEqual(new Set([stepBack.text]));

  run.show(standing, 3000);
  run.show(nobody, 6000);
  expect(run.timesOf(moreLight)).toHaveLength(2);
});

test.each(['framing', 'seeking'])('three minutes of an empty room pause %s', (from) => {
  const run = setUpPractice(['mountain'], { from });
  run.show(nobody, 179_000, 5);
  expect(run.current().state).toBe(from);

  run.show(nobody, 2000, 5);
  expect(run.display()).toMatchObject({ state: 'paused', pauseReason: 'empty' });
  expect(run.heard().at(-1)).toBe(LINES.emptyRoom.text);
  expect(run.outcome().practisedSec).toBe(0);
});

test('"Step back into view" leaves the screen once they have', () => {
  const run = setUpPractice(['mountain']);
  run.show(nobody, 4000);
  expect(run.display().cue).toBe(LINES.stepBack.text);

  run.show(standing, 700);
  expect(run.display().cue).not.toBe(LINES.stepBack.text);
});

test('a sideways room is never judged, and the user hears how to right it', () => {
  const run = beginPractice(['mountain']);
  run.after(0, { type: 'turned', sideways: true });
  run.show(inPose('mountain'), 3000);

  expect(run.heldMs()).toBe(0);
  expect(run.heard().at(-1)).toBe(LINES.sideways.text);
});

test('a camera that is slow to start is given longer than one that stops', () => {
  const run = setUpPractice(['mountain']);
  run.after(9000, { type: 'tick' });
  expect(run.current().state).toBe('framing');
  expect(run.heard()).toEqual([LINES.cameraStarting.text]);

  run.after(1000, { type: 'tick' });
  expect(run.current().state).toBe('paused');
});
