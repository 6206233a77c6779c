import fc from 'fast-check';
import {
  flipped,
  hiding,
  nobody,
  oneIn,
  seek,
  setUpPractice,
  standing,
} from '../../../test/practise';
import {
  bad,
  cueFor,
  gentle,
  good,
  loose,
  otherBad,
  POSE,
} from '../../../test/warriorFrames';
import { speakingMs } from '../../../dev/speakingMs';
import { LINES } from '../lines';

const TICK_MS = 250;
const noAnkle = hiding(good, /left_ankle/);

/** Sends a frame after `gapMs`, with the ticks that the screen would send meanwhile. */
function showAfter(run, gapMs, frame, afterEach = () => {}) {
  for (let leftMs = gapMs; leftMs > 0; leftMs -= TICK_MS) {
    const event = leftMs > TICK_MS ? { type: 'tick' } : { type: 'frame', frame };
    run.after(Math.min(leftMs, TICK_MS), event);
    afterEach();
  }
}

function showWithGaps(run, frame, gaps, ms) {
  const end = run.current().now + ms;
  for (let count = 0; run.current().now < end; count++) {
    showAfter(run, gaps[count % gaps.length], frame);
  }
}

test('an ankle under the gate in one frame of seven still brings "Ready"', () => {
  const run = setUpPractice([POSE]);
  run.show(oneIn(7, hiding(standing, /left_ankle/), standing), 1200, 15);

  expect(run.heard()).toEqual(['Ready']);
});

test('an ankle seen in one frame of twenty is out of view, and they are told', () => {
  const run = seek([POSE]);
  run.show(good, 3000);
  run.show(oneIn(20, good, noAnkle), 5000, 15);

  expect(run.heard()).toEqual(['Hold', 'Step back into view', "I can't see your feet"]);
});

test.each([15, 10, 4, 1.5])(
  'with sides flipped in one frame of seven at %s fps, the hold starts and goes on',
  (fps) => {
    const run = seek([POSE], { seconds: 19 });
    run.show(oneIn(7, flipped(good), good), 14_000, fps);

    expect(run.heard()).toEqual(['Hold']);
    expect(run.heldMs()).toBeGreaterThan(11_000);
  },
);

test.each([
  ['a frame every 560 ms', [560]],
  ['a 700 ms stall every 1.5 s', [...Array(8).fill(100), 700]],
])('%s reaches "Ready" and the end of the hold', (_name, gaps) => {
  const run = setUpPractice([POSE], { seconds: 10 });
  showWithGaps(run, good, gaps, 17_000);

  expect(run.outcome().results).toMatchObject([{ status: 'completed' }]);
});

test.each([
  ['0.1 s in and 0.4 s out', oneIn(5, good, bad)],
  ['one frame in and two out', oneIn(3, good, bad)],
  ['0.3 s in and 0.3 s out', [good, good, good, bad, bad, bad]],
])('%s, over and over, earns a cue and stops the screen counting', (_name, frames) => {
  const run = seek([POSE]);
  run.show(good, 3000);
  run.show(frames, 3000);
  expect(run.heard()).toEqual(['Hold', cueFor(bad).text]);

  for (const frame of Array(10).fill(frames).flat()) {
    run.show(frame, 100);
    expect(run.display()).toMatchObject({ counting: false, cue: cueFor(bad).text });
  }
});

test('back in view but hovering at a limit, they hear the new reason', () => {
  const run = seek([POSE]);
  run.show(nobody, 4000);
  run.show([good, bad], 5000);

  expect(run.heard()).toEqual(['Step back into view', cueFor(bad).text]);
});

test.each(['framing', 'seeking'])(
  'in %s, a phone too slow to coach says so and blames nobody',
  (from) => {
    const run = setUpPractice([POSE], { from });
    showWithGaps(run, good, [2000], 60_000);

    expect(run.lines[0].at).toBeLessThanOrEqual(5000);
    expect(new Set(run.heard())).toEqual(new Set([LINES.slowPhone.text]));
    expect(run.display()).toMatchObject({ cue: LINES.slowPhone.text, outOfView: false });
  },
);

const FRAMES = {
  good,
  loose,
  gentle,
  bad,
  otherBad,
  standing,
  noAnkle,
  nobody,
  flipped: flipped(good),
};

const spells = fc.array(
  fc.record({
    mix: fc.array(fc.constantFrom('good', 'good', ...Object.keys(FRAMES)), {
      minLength: 1,
      maxLength: 5,
    }),
    gaps: fc.array(
      fc.oneof(
        { weight: 12, arbitrary: fc.integer({ min: 60, max: 250 }) },
        { weight: 1, arbitrary: fc.integer({ min: 250, max: 2900 }) },
      ),
      { minLength: 1, maxLength: 4 },
    ),
    count: fc.integer({ min: 1, max: 70 }),
  }),
  { minLength: 6, maxLength: 12 },
);

const isReason = ({ id, kind }) =>
  ['instruction', 'correction', 'framing', 'reason'].includes(kind) || id === 'waiting';

test('over any mix of good, bad, missing and late frames, no wait is silent for 5 s', () => {
  const longWaits = { framing: 0, seeking: 0 };
  const rates = fc.constantFrom(0.5, 1, 1.5);
  const starts = fc.constantFrom('framing', 'seeking');

  const property = fc.property(spells, rates, starts, (script, rate, from) => {
    const run = setUpPractice([POSE, POSE], {
      from,
      lineMs: (text) => speakingMs(text, rate),
    });
    let waitingSince = 0;
    let heldMs = 0;
    const check = () => {
      const { state, attempt, now } = run.current();
      if (
        !['framing', 'seeking', 'holding'].includes(state) ||
        attempt?.heldMs > heldMs
      ) {
        waitingSince = now;
      }
      heldMs = attempt?.heldMs ?? 0;
      if (now - waitingSince >= 5000) {
        longWaits[state] += 1;
        const { at, until, kind } = run.lines.findLast(isReason) ?? {};
        if (!((kind === 'instruction' ? until : at) >= waitingSince)) {
          throw new Error(`Silent in ${state} from ${waitingSince} to ${now} ms`);
        }
      }
      if (now - waitingSince > 1500 && run.display().counting) {
        throw new Error(`The screen says counting over a stalled timer at ${now} ms`);
      }
    };
    for (const { mix, gaps, count } of script) {
      for (let index = 0; index < count; index++) {
        showAfter(run, gaps[index % gaps.length], FRAMES[mix[index % mix.length]], check);
      }
    }
  });

  fc.assert(property, { seed: 905, numRuns: 200 });
  expect(Math.min(longWaits.framing, longWaits.seeking)).toBeGreaterThan(100);
});
