import {
  beginPractice,
  inPose,
  judge,
  nobody,
  seek,
  standing,
} from '../../test/practise';
import { bad, good, loose, POSE } from '../../test/warriorFrames';

function holding(...args) {
  const run = beginPractice(...args);
  run.show(good, 2500);
  expect(run.heldMs()).toBe(2000);
  return run;
}

test('a match must last half a second to start the hold, and so must its loss to end it', () => {
  const run = beginPractice([POSE]);
  const stateAfter = (frame, ms) => {
    run.show(frame, ms);
    return run.current().state;
  };

  expect(stateAfter(good, 500)).toBe('seeking');
  expect(stateAfter(good, 100)).toBe('holding');
  expect(stateAfter(bad, 500)).toBe('holding');
  expect(stateAfter(bad, 100)).toBe('seeking');
});

test('time out of the pose is not counted, and time already held is kept', () => {
  const run = holding([POSE]);
  run.show(bad, 5000);
  expect(run.heldMs()).toBe(2000);

  run.show(good, 1500);
  expect(run.heldMs()).toBe(3000);
});

test.each(
  [30, 15, 10, 4, 2, 1.5].flatMap((fps) => [
    [fps, [1]],
    [fps, [0.3, 1.8, 1, 0.5, 1.4]],
  ]),
)(
  'at %s fps, with gaps in the ratio %j, held time is right within 5%%',
  (fps, ratios) => {
    const run = seek([POSE], { seconds: 60 });
    const isInPose = (ms) => (ms > 1000 && ms <= 21_000) || (ms > 25_000 && ms <= 45_000);
    for (let count = 0; run.current().now < 48_000; count++) {
      const gapMs = (1000 / fps) * ratios[count % ratios.length];
      run.after(gapMs, {
        type: 'frame',
        frame: isInPose(run.current().now + gapMs) ? good : bad,
      });
    }

    expect(Math.abs(run.heldMs() / 39_000 - 1)).toBeLessThan(0.05);
  },
);

test.each([1600, 2900, 60_000])('a gap of %s ms between frames adds nothing', (gapMs) => {
  const run = holding([POSE]);
  run.after(gapMs, { type: 'frame', frame: good });

  expect(run.heldMs()).toBe(2000);
});

test.each([
  ['two frames of exchanged sides', inPose('warrior-2-right'), 200],
  ['a 300 ms jump to a passer-by', standing, 300],
  ['a moment with nobody found', nobody, 300],
])('the hold goes on in silence through %s', (_name, frame, ms) => {
  const run = holding([POSE]);
  const { now, stateSince } = run.current();
  run.show(frame, ms);
  run.show(good, 2000);

  expect(run.current()).toMatchObject({ state: 'holding', stateSince });
  expect(run.heard(now)).toEqual([]);
});

test('when frames stop, the hold ends, and after 3 s the practice pauses and says why', () => {
  const run = holding([POSE]);
  const { now } = run.current();
  run.after(2900, { type: 'tick' });
  expect(run.current().state).toBe('seeking');

  run.after(100, { type: 'tick' });
  expect(run.display()).toMatchObject({ state: 'paused', pauseReason: 'stalled' });
  expect(run.heard(now)).toEqual(['The camera stopped']);
});

test('a completed pose leads through a transition, scaled by speed, to the next', () => {
  const run = holding([POSE, 'chair'], { seconds: 10, speed: 0.5 });
  run.show(good, 18_000);
  expect(run.current().effects).toContainEqual({ type: 'chime' });
  expect(run.display()).toMatchObject({
    state: 'transition',
    position: 1,
    startsInSec: 16,
  });

  run.show(inPose('chair'), 16_000);
  expect(run.display()).toMatchObject({ state: 'seeking', secondsLeft: 20 });
});

test('the score is the mean share of rules within half their tolerance', () => {
  const run = holding([POSE], { seconds: 10 });
  run.show(good, 3000);
  run.show(loose, 5000);
  const [exact, rough] = [good, loose].map((frame) => judge(POSE, frame).precision);

  expect(rough).toBeLessThan(exact);
  expect(run.current().results).toEqual([
    {
      poseId: POSE,
      targetSec: 10,
      heldSec: 10,
      score: Math.round(50 * (exact + rough)),
      status: 'completed',
    },
  ]);
});

test('the model runs less often in a steady hold, between poses and in an empty room', () => {
  const run = holding([POSE, POSE]);
  expect(run.display()).toMatchObject({ steadyHold: true, inferencesPerSec: 10 });
  run.show(nobody, 3000);
  expect(run.display().inferencesPerSec).toBe(5);
  run.show(standing, 100);
  expect(run.display().inferencesPerSec).toBe(15);
  run.press('skip');
  expect(run.display().inferencesPerSec).toBe(6);
});
