import { bendRule } from '../../dev/body';
import {
  beginPractice,
  frameOf,
  inPose,
  setUpPractice,
  standing,
  withFault,
} from '../../test/practise';
import { measureBody } from '../poses/body/measureBody';
import { judgePose } from '../poses/judging/judgePose';
import { findPose } from '../poses/library';
import { LINES } from './lines';

const POSE = 'warrior-2-left';
const pose = findPose(POSE);
const cueFor = (frame) => judgePose(pose, measureBody(frame), null).correction.text;
const good = inPose(POSE);
const bad = withFault(POSE);
const otherBad = pose.rules
  .map((rule) => frameOf((size) => bendRule(pose, rule, -rule.toleranceDeg - 10, size)))
  .find(
    (frame) =>
      !judgePose(pose, measureBody(frame), null).matched && cueFor(frame) !== cueFor(bad),
  );

const timesOf = (run, text) =>
  run.lines.filter((line) => line.text === text).map(({ at }) => at);
const gapsBetween = (times) => times.slice(1).map((at, index) => at - times[index]);

test('a pose is announced in full, with its side and view, before any correction', () => {
  const run = beginPractice([POSE]);
  run.show(bad, 12_000);

  const [ready, heading, ...rest] = run.heard();
  expect([ready, heading]).toEqual([
    'Ready',
    `${pose.spokenName}, left side. Face the phone`,
  ]);
  expect(`${rest.slice(0, rest.indexOf(cueFor(bad))).join('. ')}.`).toBe(pose.wayIn);
  expect(run.lines.filter(({ cutOff }) => cutOff)).toEqual([]);
});

test('there is a breath between the way in and the first correction', () => {
  const run = beginPractice([POSE]);
  run.show(bad, 12_000);

  const first = run.heard().indexOf(cueFor(bad));
  expect(run.lines[first].at - run.lines[first - 1].until).toBeGreaterThanOrEqual(800);
});

test.each([
  [15, ['Hold', 'Five more seconds', 'Release', LINES.complete]],
  [14, ['Hold', 'Release', LINES.complete]],
])('a steady hold of %s s hears only %j', (seconds, lines) => {
  const run = beginPractice([POSE], { seconds });
  run.show(good, 20_000);

  expect(run.heard(4100)).toEqual(lines);
});

test('the first correction after losing a hold comes at once', () => {
  const run = beginPractice([POSE]);
  run.show(good, 2000);
  run.show(bad, 600);

  expect(run.lines.at(-1)).toMatchObject({
    text: cueFor(bad),
    at: run.current().stateSince,
  });
});

test('a correction that goes unheeded is repeated less and less often', () => {
  const run = beginPractice([POSE]);
  run.show(good, 2000);
  run.show(bad, 50_000);

  expect(gapsBetween(timesOf(run, cueFor(bad)))).toEqual([5000, 10_000, 15_000, 15_000]);
});

test('a different correction waits 2.5 s, on the screen as in speech', () => {
  const run = beginPractice([POSE], { lineMs: () => 500 });
  run.show(good, 2000);
  run.show(bad, 600);
  run.show(otherBad, 2400);
  expect(run.display().cue).toBe(cueFor(bad));

  run.show(otherBad, 100);
  expect(run.display().cue).toBe(cueFor(otherBad));
  expect(run.heard().at(-1)).toBe(cueFor(otherBad));
});

test('a glitch while seeking earns no correction of its own', () => {
  const run = beginPractice([POSE]);
  run.show(good, 2000);
  run.show(bad, 4500);
  run.show(inPose('warrior-2-right'), 300);
  run.show(bad, 1000);

  expect(run.heard()).not.toContain('Switch sides');
});

test('"Hold" keeps to the 4 s rule, and is said as soon as that allows', () => {
  const run = beginPractice([POSE]);
  run.show(good, 1000);
  run.show(bad, 1000);
  run.show(good, 1000);
  expect(run.display().cue).toBe('Hold');

  run.show(good, 3000);
  expect(gapsBetween(timesOf(run, 'Hold'))).toEqual([4100]);
});

test('with a slow voice nothing piles up, and "Release" cuts in on time', () => {
  const run = beginPractice([POSE], {
    seconds: 15,
    lineMs: (text) => (text === 'Hold' ? 500 : 6000),
  });
  run.show(good, 2600);
  run.show(bad, 1000);
  run.show(otherBad, 4000);
  run.show(good, 13_600);

  expect(run.heard(4100)).toEqual([
    'Hold',
    cueFor(bad),
    'Hold',
    LINES.fiveMore,
    'Release',
  ]);
  expect(run.lines.at(-1).at).toBe(run.current().stateSince);
});

test('a line that can only be shown lasts a reading time', () => {
  const run = setUpPractice([POSE], { lineMs: () => Infinity });
  run.show(standing, 1100);
  run.after(0, { type: 'lineEnded', lineId: run.current().line.id, aloud: false });
  run.show(standing, 1000);
  expect(run.display().cue).toBe('Ready');

  run.show(standing, 500);
  expect(run.display().cue).toContain('left side');
});

test('a voice that never reports an end holds nothing up for good', () => {
  const run = beginPractice([POSE], { lineMs: () => Infinity });
  run.show(bad, 55_000);

  expect(run.heard()).toContain(cueFor(bad));
});

test('skipping is offered once after a minute of unbroken seeking, and never taken', () => {
  const run = beginPractice([POSE]);
  run.show(bad, 50_000);
  run.show(good, 1000);
  run.show(bad, 60_000);
  expect(run.display().skipOffered).toBe(false);

  run.show(bad, 120_000);
  expect(run.display()).toMatchObject({ skipOffered: true, state: 'seeking' });
  expect(timesOf(run, LINES.offerSkip)).toHaveLength(1);
});
