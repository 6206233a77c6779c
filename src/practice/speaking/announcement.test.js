import { speakingMs } from '../../../dev/speakingMs';
import { beginPractice, inPose, seek } from '../../../test/practise';
import { bad, good, POSE } from '../../../test/warriorFrames';
import { findPose } from '../../poses/library';

/** What is said from one pose's "Release" until the way into the next is over. */
function between(firstId, secondId, options) {
  const run = seek([firstId, secondId], { seconds: 10, ...options });
  run.show(inPose(firstId), run.display().secondsLeft * 1000 + 500);
  expect(run.current().state).toBe('transition');
  const releasedAt = run.current().now;
  run.show(inPose(firstId), 30_000);
  const lines = run.lines.filter(({ at }) => at >= releasedAt);
  const end = lines.findIndex(({ kind }) => kind !== 'instruction');
  return lines.slice(0, end).map((line) => ({
    ...line,
    at: line.at - releasedAt,
    until: line.until - releasedAt,
  }));
}
const textsOf = (lines) => lines.map(({ text }) => text);

test('the first pose is announced in full, with its side and view, before any correction', () => {
  const { spokenName, stance, wayIn, caution } = findPose(POSE);
  const run = beginPractice([POSE]);
  run.show(bad, 20_000);

  const first = run.lines.findIndex(({ kind }) => kind === 'correction');
  expect(run.heard().slice(0, first)).toEqual(
    [
      'Ready',
      `${spokenName}, left side. Face the phone`,
      stance.line,
      ...wayIn.slice(0, -1),
      caution.line,
      wayIn.at(-1),
    ].filter(Boolean),
  );
  expect(run.lines.filter(({ cutOff }) => cutOff)).toEqual([]);
});

test('a second side gets its name and one line', () => {
  expect(textsOf(between(POSE, 'warrior-2-right'))).toEqual([
    'Release',
    'Warrior Two, right side',
    findPose('warrior-2-right').otherSide,
  ]);
});

test('the view and the stance are named only when they change', () => {
  const { line } = findPose('staff').stance;
  expect(textsOf(between('mountain', 'staff')).slice(1, 3)).toEqual([
    'Staff. Turn side-on',
    line,
  ]);

  const afterBoat = textsOf(between('boat', 'staff'));
  expect(afterBoat).toContain('Staff');
  expect(afterBoat).not.toContain(line);
});

test('the way out follows "Release"', () => {
  const fold = findPose('standing-forward-fold');
  expect(textsOf(between(fold.id, 'chair')).slice(0, 3)).toEqual([
    'Release',
    fold.wayOut,
    'Chair',
  ]);
});

test.each([0.75, 1, 1.5])(
  'at a voice rate of %s, the name opens a long gap and the way in ends with it',
  (rate) => {
    const lineMs = (text) => speakingMs(text, rate);
    const lines = between(POSE, 'warrior-2-right', { speed: 0.5, lineMs });

    expect(lines.find(({ id }) => id === 'name').at).toBeLessThan(1000);
    expect(Math.abs(lines.at(-1).until - 16_000)).toBeLessThan(500);
  },
);

test('a caution is given once in a practice', () => {
  const run = beginPractice([POSE, POSE], { seconds: 10 });
  [bad, good, bad].forEach((frame) => run.show(frame, 15_000));

  expect(run.timesOf({ id: 'wayIn-1' })).toHaveLength(2);
  expect(run.heard().filter((text) => text === findPose(POSE).caution.line)).toHaveLength(
    1,
  );
});

test('a hold that begins early waits for the name, however slow the voice', () => {
  const run = beginPractice([POSE], { lineMs: () => 4000 });
  run.show(good, 6000);

  expect(run.lines).toMatchObject(
    ['ready', 'name', 'hold'].map((id) => ({ id, cutOff: false })),
  );
  expect(run.heldMs()).toBe(5500);
});

test('a caution is heard out, and stands in for the breath line', () => {
  const run = beginPractice([POSE], { lineMs: () => 2000 });
  run.show(bad, 5500);
  run.show(good, 20_000);

  expect(run.lines.slice(-2)).toMatchObject([
    { text: findPose(POSE).caution.line, cutOff: false },
    { id: 'hold' },
  ]);
});

test.each(['tree-left', 'bridge', 'cat-cow'])(
  'someone in %s before its way in hears what matters in brief, and 85%% silence',
  (id) => {
    const run = beginPractice([id]);
    run.show(inPose(id), 30_000);
    const lines = run.lines.filter(({ at }) => at >= run.current().stateSince);

    expect(textsOf(lines).slice(1)).toEqual([findPose(id).inBrief, 'Five more seconds']);
    expect(lines.reduce((ms, { at, until }) => ms + until - at, 0)).toBeLessThan(4500);
  },
);

test('a caution that a pause cut off is given again', () => {
  const run = beginPractice([POSE], { lineMs: () => 2000 });
  run.show(bad, 5500);
  ['pause', 'resume'].forEach(run.press);
  run.show(bad, 15_000);

  expect(run.lines.filter(({ id }) => id.startsWith('caution'))).toMatchObject([
    { cutOff: true },
    { cutOff: false },
  ]);
});
