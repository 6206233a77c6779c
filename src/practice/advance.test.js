import fc from 'fast-check';
import {
  hiding,
  inPose,
  nobody,
  setUpPractice,
  standing,
  withFault,
} from '../../test/practise';
import { advance } from './advance';
import { outcomeOf } from './scoring/results';

const POSE = 'warrior-2-left';
const frames = {
  good: inPose(POSE),
  bad: withFault(POSE),
  standing,
  nobody,
  noFeet: hiding(standing, /ankle/),
};

const footage = (frame, maxCount, maxGapMs) =>
  fc.record({
    frame,
    count: fc.integer({ min: 1, max: maxCount }),
    gapMs: fc.nat(maxGapMs),
  });
const moment = (maxGapMs, ...types) =>
  fc.record({ type: fc.constantFrom(...types), gapMs: fc.nat(maxGapMs) });

const scripts = fc.array(
  fc.oneof(
    { weight: 4, arbitrary: footage(fc.constant('good'), 60, 400) },
    { weight: 4, arbitrary: footage(fc.constantFrom(...Object.keys(frames)), 20, 700) },
    { weight: 2, arbitrary: moment(1000, 'resume') },
    {
      weight: 1,
      arbitrary: moment(5000, 'tick', 'start', 'pause', 'skip', 'previous', 'stop'),
    },
  ),
  { minLength: 10, maxLength: 40 },
);

/** Plays random scripts, and hands `check` the run with the practice after each event. */
function forAnyScript(check) {
  const statesReached = new Set();
  const property = fc.property(scripts, fc.nat(6000), (script, lineMs) => {
    const run = setUpPractice([POSE, POSE, POSE], {
      seconds: 15,
      speed: 1,
      lineMs: () => lineMs,
    });
    const history = [run.current()];
    for (const { frame, type = 'frame', count = 1, gapMs } of script) {
      for (let sent = 0; sent < count; sent++) {
        run.after(gapMs, { type, frame: frames[frame] });
        history.push(run.current());
        statesReached.add(run.current().state);
      }
    }
    check(run, history);
  });
  fc.assert(property, { seed: 1701, numRuns: 150 });
  // Every state but idle, or the scripts prove little.
  expect(statesReached.size).toBe(7);
}

test('held time grows only in holding, and never outruns the clock', () => {
  forAnyScript((_run, history) => {
    const overCredited = history.slice(1).filter(({ attempt, state, now }, index) => {
      const grew = attempt?.heldMs > (history[index].attempt?.heldMs ?? 0);
      return grew && (state !== 'holding' || attempt.heldMs > now - attempt.beganAt);
    });
    expect(overCredited).toEqual([]);
  });
});

test('nothing that was held is ever lost from the log', () => {
  forAnyScript((_run, history) => {
    const logs = history.map((practice) => outcomeOf(practice).results);
    const losses = logs
      .slice(1)
      .filter((after, index) =>
        logs[index].some(
          ({ heldSec }, position) => !(after[position]?.heldSec >= heldSec),
        ),
      );
    expect(losses).toEqual([]);
  });
});

test('no line but a name or "Ready" is repeated within 4 s', () => {
  forAnyScript(({ lines }) => {
    const tooSoon = lines.filter((line, index) =>
      lines
        .slice(0, index)
        .some(({ text, at }) => text === line.text && line.at - at < 4000),
    );
    expect(tooSoon.filter(({ id }) => id !== 'name' && id !== 'ready')).toEqual([]);
  });
});

test('an event leaves the practice that it was given unchanged', () => {
  forAnyScript((_run, history) => {
    const before = history[Math.floor(history.length / 2)];
    const copy = JSON.stringify(before);
    for (const type of ['frame', 'tick', 'pause', 'resume', 'skip', 'previous', 'stop']) {
      advance(before, { type, frame: frames.bad }, before.now + 100);
    }
    expect(JSON.stringify(before)).toBe(copy);
  });
});
