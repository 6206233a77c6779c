import { adultIn, film } from '../../../dev/adult';
import { standingBody } from '../../../dev/body';
import { gestureBody } from '../../../test/gestureBody';
import {
  beginPractice,
  frameOf,
  inPose,
  oneIn,
  seek,
  standing,
  withFault,
} from '../../../test/practise';
import { bad, good, POSE } from '../../../test/warriorFrames';
import { LINES } from '../lines';

const cobra = (changes) =>
  film(adultIn('cobra', changes), { side: null, facing: 'left' });
const gesture = frameOf(gestureBody);
const idsOf = (run, since = 0) =>
  run.lines.filter(({ at }) => at > since).map(({ id }) => id);

function lieDownFromCobra(overMs) {
  const run = seek(['cobra', 'child']);
  run.show(cobra(), 4000);
  for (let ms = 100; ms < overMs; ms += 100) {
    run.show(cobra({ liftDeg: 38 * (1 - ms / overMs) }), 100);
  }
  run.show(cobra({ liftDeg: 0 }), 50_000);
  return run;
}

test.each([0, 1500, 3000])(
  'lying down out of Cobra over %s ms is a rest, with no correction',
  (ms) => {
    const run = lieDownFromCobra(ms);

    expect(idsOf(run, 4000).filter((id) => id !== 'breath-0')).toEqual([
      'restIfNeeded',
      'offerSkip',
      'waiting',
    ]);
    expect(run.display().skipOffered).toBe(true);
    expect(run.outcome().results[0].cueId).toBeUndefined();
  },
);

test('corrections return once they start back', () => {
  const run = lieDownFromCobra(0);
  run.show(withFault('cobra'), 3000);

  expect(run.lines.at(-1).kind).toBe('correction');
});

test('someone who stands up and walks off is neither corrected nor told to rest', () => {
  const run = seek([POSE]);
  run.show(good, 3000);
  for (let px = 0; px < 800; px += 12) {
    run.show(
      frameOf((size) => standingBody(size).map(({ x, y }) => ({ x: x + px, y }))),
      100,
    );
  }

  expect(idsOf(run)).toEqual(['hold', 'stepBack']);
});

test('stepping down from a balance gets "Take your time" once, and no correction', () => {
  const run = seek(['tree-left']);
  for (let fall = 0; fall < 3; fall++) {
    run.show(inPose('tree-left'), 3000);
    run.show(standing, 3000);
  }

  expect(idsOf(run)).toEqual(['hold', 'takeYourTime', 'hold', 'hold']);
});

test('skipping is offered once, after a minute of seeking in all, and never taken', () => {
  const run = seek([POSE]);
  run.show(bad, 50_000);
  run.show(good, 5000);
  run.show(bad, 9000);
  expect(run.display().skipOffered).toBe(false);

  run.show(bad, 2000);
  expect(run.display().skipOffered).toBe(true);

  run.show(bad, 120_000);
  expect(run.display()).toMatchObject({ skipOffered: true, state: 'seeking' });
  expect(run.timesOf(LINES.offerSkip)).toHaveLength(1);
});

test('the gesture, held for 2 s, takes the offer and hears no correction meanwhile', () => {
  const run = seek([POSE, POSE, POSE]);
  run.show(bad, 66_000);
  run.show(oneIn(7, standing, gesture), 1900);
  expect(run.display().position).toBe(0);
  expect(run.heard(66_000)).toEqual([]);

  run.show(gesture, 30_000);
  expect(run.display().position).toBe(1);
  expect(run.outcome().results[0].status).toBe('skipped');
});

test('with no offer standing, the gesture does nothing', () => {
  const run = seek([POSE]);
  run.show(gesture, 30_000);

  expect(run.current().state).toBe('seeking');
});

test('a hand that was already on the head must stay there for 2 s of the offer', () => {
  const run = seek([POSE, POSE]);
  run.show(gesture, 61_900);
  expect(run.display()).toMatchObject({ position: 0, skipOffered: true });

  run.show(gesture, 300);
  expect(run.display().position).toBe(1);
});

test('someone who passes through Cobra as they lie down hears the rest of the way in', () => {
  const run = beginPractice(['cobra']);
  run.show(cobra(), 1500);
  run.show(cobra({ liftDeg: 0 }), 8000);

  expect(idsOf(run).slice(-2)).toEqual(['caution-no-pinching', 'wayIn-1']);
  expect(run.timesOf(LINES.restIfNeeded)).toEqual([]);
});

test('an offer that "Hold" cut off is made once more, and heard out', () => {
  const run = seek([POSE]);
  run.show(bad, 60_500);
  for (let slip = 0; slip < 4; slip++) {
    run.show(good, 5000);
    run.show(bad, 1000);
  }

  expect(run.lines.filter(({ id }) => id === 'offerSkip')).toMatchObject([
    { cutOff: true },
    { cutOff: false },
  ]);
});
