import {
  beginPractice,
  inGentleForm,
  inPose,
  seek,
  setUpPractice,
  standing,
} from '../../../test/practise';
import { bad, cueFor, good, otherBad, POSE } from '../../../test/warriorFrames';
import { LINES } from '../lines';

const [cue, otherCue] = [bad, otherBad].map(cueFor);
const gapsBetween = (times) => times.slice(1).map((at, index) => at - times[index]);

test('there is a breath between the way in and the first correction', () => {
  const run = beginPractice([POSE]);
  run.show(bad, 20_000);

  const first = run.heard().indexOf(cue.text);
  expect(run.lines[first].at - run.lines[first - 1].until).toBeGreaterThanOrEqual(800);
});

test.each([
  [15, ['Hold', 'Five more seconds', 'Release', LINES.complete.text]],
  [14, ['Hold', 'Release', LINES.complete.text]],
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
    text: cue.text,
    at: run.current().stateSince,
  });
});

test('an unheeded correction is said three times, and then stays on screen', () => {
  const run = seek([POSE]);
  run.show(bad, 180_000);

  expect(gapsBetween(run.timesOf(cue))).toEqual([6100, 12_100]);
  expect(gapsBetween(run.timesOf(LINES.waiting))).toEqual(Array(4).fill(30_000));
  expect(run.display().cue).toBe(cue.text);
});

test.each([
  ['another fault', otherBad, 4000],
  ["a moment's hold", good, 800],
])('%s in between is no excuse to go on saying it', (_name, frame, ms) => {
  const run = seek([POSE]);
  for (let round = 0; round < 8; round++) {
    run.show(bad, 7000);
    run.show(frame, ms);
  }

  expect(run.timesOf(cue)).toHaveLength(3);
});

test('a correction that was heeded may be given afresh', () => {
  const run = seek([POSE], { seconds: 90 });
  for (let round = 0; round < 5; round++) {
    run.show(good, 11_000);
    run.show(bad, 2000);
  }

  expect(run.timesOf(cue)).toHaveLength(5);
});

test('a different correction waits 2.5 s, on the screen as in speech', () => {
  const run = beginPractice([POSE], { lineMs: () => 500 });
  run.show(good, 2000);
  run.show(bad, 600);
  run.show(otherBad, 2400);
  expect(run.display().cue).toBe(cue.text);

  run.show(otherBad, 100);
  expect(run.display().cue).toBe(otherCue.text);
  expect(run.heard().at(-1)).toBe(otherCue.text);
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
  expect(gapsBetween(run.timesOf(LINES.hold))).toEqual([4100]);
});

test('with a slow voice nothing piles up, and "Release" cuts in on time', () => {
  const run = seek([POSE], {
    seconds: 15,
    lineMs: (text) => (text === 'Hold' ? 500 : 6000),
  });
  run.show(good, 2600);
  run.show(bad, 1000);
  run.show(otherBad, 4000);
  run.show(good, 13_600);

  expect(run.heard()).toEqual(['Hold', cue.text, 'Hold', LINES.fiveMore.text, 'Release']);
  expect(run.lines.at(-1).at).toBe(run.current().stateSince);
});

test('a line that can only be shown lasts a reading time', () => {
  const run = setUpPractice([POSE], { lineMs: () => Infinity });
  run.show(standing, 1100);
  run.after(0, { type: 'lineEnded', turn: run.current().utterance.turn, aloud: false });
  run.show(standing, 1000);
  expect(run.display().cue).toBe('Ready');

  run.show(standing, 500);
  expect(run.display().cue).toContain('left side');
});

test('a voice that never reports an end holds nothing up for good', () => {
  const run = beginPractice([POSE], { lineMs: () => Infinity });
  run.show(bad, 90_000);

  expect(run.heard()).toContain(cue.text);
});

describe.each([
  [700, 700],
  [2500, 600],
  [600, 2000],
  [300, 300],
])('wobbling at a limit, %s ms in and %s ms out', (inMs, outMs) => {
  function wobble(poseId, outside) {
    const run = seek([poseId], { seconds: 300 });
    while (run.current().now < 60_000) {
      run.show(inPose(poseId), inMs);
      run.show(outside, outMs);
    }
    return run.lines.filter(({ id }) => !/^(breath|gaze)/.test(id));
  }

  test('of safety hears three corrections at most, and then a rare word', () => {
    const lines = wobble(POSE, bad);
    const corrections = lines.filter(({ kind }) => kind === 'correction');
    const rareWords = lines.filter(({ id }) => id === 'waiting');

    expect(corrections.length).toBeLessThanOrEqual(3);
    expect(rareWords.length).toBeGreaterThanOrEqual(outMs >= inMs ? 1 : 0);
    expect(rareWords.length).toBeLessThanOrEqual(3);
    // Each has one "Hold" after it.
    expect(lines.length).toBeLessThanOrEqual(
      1 + 2 * (corrections.length + rareWords.length),
    );
  });

  test('of depth is asked once, and then goes on in the gentle form', () => {
    const lines = wobble('tree-left', inGentleForm('tree-left'));

    expect(lines.filter(({ kind }) => kind === 'correction')).toHaveLength(1);
    expect(lines.length).toBeLessThanOrEqual(4);
    expect(lines.at(-1).id).toBe('hold');
  });
});

test('a correction that "Hold" has cut off is heard out the next time', () => {
  const run = seek([POSE]);
  [good, bad, good, bad, good].forEach((frame) =>
    run.show(frame, frame === bad ? 800 : 5000),
  );

  expect(run.lines.slice(1)).toMatchObject([
    { id: cue.id, cutOff: true },
    { id: 'hold' },
    { id: cue.id, cutOff: false },
    { id: 'hold' },
  ]);
});
