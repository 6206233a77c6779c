import { adultIn, film } from '../../../dev/adult';
import {
  beginPractice,
  hiding,
  inGentleForm,
  inPose,
  seek,
} from '../../../test/practise';
import { findPose } from '../../poses/library';
import { LINES } from '../lines';

const FOLD = 'standing-forward-fold';
const [full, gentle] = [inPose(FOLD), inGentleForm(FOLD)];
const kindsOrIds = (run) =>
  run.lines.map(({ id, kind }) => (kind === 'correction' ? kind : id));
const logged = (...results) => ({
  results: results.map((result) => ({ poseId: FOLD, heldSec: 20, ...result })),
});

test('someone already in it is asked for depth once, hears that it is fine, and holds', () => {
  const run = seek([FOLD]);
  run.show(gentle, 5000);
  expect(run.display()).toMatchObject({ state: 'seeking', form: 'full' });

  run.show(gentle, 4000);
  expect(kindsOrIds(run)).toEqual(['correction', 'gentleIsFine', 'hold']);
  expect(run.lines.filter(({ cutOff }) => cutOff)).toEqual([]);
  expect(run.display()).toMatchObject({ state: 'holding', form: 'gentle' });
});

test('someone who reaches the full form and cannot stay there goes on in silence', () => {
  const run = seek([FOLD]);
  [gentle, full, gentle].forEach((frame) => run.show(frame, 4000));

  expect(kindsOrIds(run)).toEqual(['correction', 'hold', 'breath-0']);
  expect(run.display()).toMatchObject({ counting: true, form: 'gentle' });
});

test('anyone else hears how to get there, and that depth is not asked for again', () => {
  const run = seek(['goddess']);
  run.show(film(adultIn('goddess', { kneeBendDeg: 5 }), { side: null }), 50_000);

  expect(run.heard()[1]).toBe(findPose('goddess').gentle.line);
  expect(run.timesOf(run.lines[0])).toHaveLength(1);
  expect(run.display().form).toBe('gentle');
});

test.each([
  [4000, true],
  [12_000, undefined],
])(
  'either form then counts; after %s ms in the full one, gentle is %s',
  (ms, isGentle) => {
    const run = seek([FOLD]);
    run.show(gentle, 15_000);
    const heldMs = run.heldMs();
    run.show(full, ms);

    expect(run.heldMs()).toBe(heldMs + ms);
    expect(run.display().form).toBe('full');
    expect(run.outcome().results[0].gentle).toBe(isGentle);
  },
);

test.each([
  ['was gentle', [logged({}), logged({ gentle: true })], true],
  ['was gentle before a skip', [logged({ gentle: true }), logged({ heldSec: 0 })], true],
  ['was full', [logged({ gentle: true }, {})], false],
])(
  'if the last logged hold %s, it is open from the start: %#',
  (_name, history, isOpen) => {
    const run = beginPractice([FOLD], { history });
    run.show(gentle, 1000);

    expect(run.display()).toMatchObject({
      counting: isOpen,
      form: isOpen ? 'gentle' : 'full',
    });
  },
);

test('a pose that comes round again is taught in the form that it was last held in', () => {
  const run = seek([FOLD, FOLD], { seconds: 10, speed: 0.5 });
  run.show(gentle, 50_000);

  expect(run.display()).toMatchObject({ position: 1, counting: true });
  expect(run.timesOf({ id: 'gentle' })).toHaveLength(1);
  expect(run.timesOf(LINES.gentleIsFine)).toHaveLength(1);
});

test('a second side is open from the start if the first was gentle, with no more said', () => {
  const run = seek(['tree-left', 'tree-right'], { seconds: 10 });
  run.show(inGentleForm('tree-left'), 17_000);
  run.show(inGentleForm('tree-right'), 9000);

  expect(run.display()).toMatchObject({ position: 1, counting: true });
  expect(run.lines.slice(-3).map(({ id }) => id)).toEqual(['name', 'wayIn-0', 'hold']);
});

test('an upright Dancer counts with the standing knee hidden behind the other', () => {
  const run = seek(['dancer-left']);
  run.show(hiding(inGentleForm('dancer-left'), /left_knee/), 3000);

  expect(run.heard()).toEqual(['Hold']);
});
