import { createFakeVoice } from '../../test/fakes/voice';
import { inPose, standing } from '../../test/practise';
import { bad, cueFor, good, otherBad, POSE } from '../../test/warriorFrames';
import { createCoach } from './createCoach';
import { displayOf } from './display';
import { makePlan } from './plan';

const HOUR_MS = 3_600_000;
const GAP_MS = 8000;

beforeEach(() => jest.useFakeTimers());

/** A coach at the start of the first of some 10 s poses, with every log that it saves. */
async function begin(poseIds, { voice = createFakeVoice(), voiceOn = true } = {}) {
  const saves = [];
  const coach = createCoach(
    makePlan(
      poseIds.map((poseId) => ({ poseId, durationOverrideSec: 10 })),
      1,
    ),
    { voice, now: jest.now, lightTap: () => {} },
    { voiceOn, voiceRate: 1 },
    { heading: { id: 'log' }, save: (log) => saves.push(log) },
  );
  const shown = new Set();
  coach.subscribe((practice) => {
    const { cue, isOver } = displayOf(practice);
    shown.add(isOver ? 'Summary' : cue);
  });
  async function show(frame, ms) {
    for (let shownMs = 0; shownMs < ms; shownMs += 100) {
      await jest.advanceTimersByTimeAsync(100);
      coach.send({ type: 'frame', frame });
    }
  }
  coach.send({ type: 'start' });
  await show(standing, 4100);
  return {
    saves,
    shown,
    show,
    press: (type) => coach.send({ type }),
    results: () => saves.at(-1).results,
  };
}

test('one record is saved after each pose and at each pause, and at no other time', async () => {
  const { saves, show, press } = await begin(Array(5).fill(POSE));
  await show(good, 10_500 + GAP_MS + 10_500 + GAP_MS + 3500);
  press('pause');

  const completed = { status: 'completed', heldSec: 10 };
  expect(saves).toMatchObject([
    { id: 'log', poseCount: 5, results: [completed] },
    { id: 'log', results: [completed, completed] },
    { id: 'log', results: [completed, completed, { status: 'stopped', heldSec: 3 }] },
  ]);
});

test('a pause before the first pose saves nothing', () => {
  const save = jest.fn();
  const services = { voice: createFakeVoice(), now: jest.now };
  const coach = createCoach(makePlan([{ poseId: POSE }], 1), services, {}, { save });
  ['start', 'pause', 'stop'].forEach((type) => coach.send({ type }));

  expect(save).not.toHaveBeenCalled();
});

test.each(['stop', 'skip'])(
  'Previous and then %s loses nothing that was held',
  async (control) => {
    const { show, press, results } = await begin([POSE, POSE]);
    await show(good, 10_500 + GAP_MS + 4500);
    press('previous');
    await show(good, GAP_MS + 2500);
    press(control);

    expect(results()).toMatchObject([
      { status: 'completed', heldSec: 10 },
      { status: 'stopped', heldSec: 4 },
    ]);
  },
);

test('a better attempt replaces the first', async () => {
  const { show, press, results } = await begin([POSE, POSE]);
  await show(good, 3500);
  press('skip');
  press('previous');
  await show(good, GAP_MS + 10_500);

  expect(results()).toMatchObject([{ status: 'completed', heldSec: 10 }]);
});

test('nine hours paused add nothing to the time', async () => {
  const { saves, show, press } = await begin([POSE]);
  await show(good, 7000);
  press('pause');
  jest.advanceTimersByTime(9 * HOUR_MS);
  press('stop');

  const { startedAt, endedAt, practisedSec } = saves.at(-1);
  expect([practisedSec, Date.parse(endedAt) - Date.parse(startedAt)]).toEqual([7, 7000]);
});

test('nor does an hour in which the app slept with no pause', async () => {
  const { saves, show, press } = await begin([POSE]);
  await show(good, 7000);
  jest.advanceTimersByTime(HOUR_MS);
  press('tick');
  press('resume');
  await show(good, 4100 + 2000);
  press('stop');

  expect(saves.at(-1).practisedSec).toBe(9);
});

test('a result names the cue that cost most, and none if none was needed', async () => {
  const { show, results } = await begin([POSE, POSE]);
  await show(good, 3000);
  await show(otherBad, 9000);
  await show(bad, 4000);
  await show(good, 8000 + GAP_MS + 10_500);

  expect(results().map(({ cueId }) => cueId)).toEqual([cueFor(otherBad).id, undefined]);
});

test('only a balance has a longest unbroken hold', async () => {
  const { show, results } = await begin([POSE, 'tree-left']);
  await show(good, 10_500 + GAP_MS);
  for (const ms of [2500, 5500, 3500]) {
    await show(standing, 2000);
    await show(inPose('tree-left'), ms);
  }

  expect(results().map(({ longestHoldSec }) => longestHoldSec)).toEqual([undefined, 5]);
});

test.each([
  ['is off', { voiceOn: false }],
  [
    'rejects',
    {
      voice: {
        ...createFakeVoice(),
        speak: () => Promise.reject(new Error('No engine')),
      },
    },
  ],
])('when the voice %s, cues and the last "Release" are seen', async (_name, options) => {
  const { show, shown } = await begin([POSE], options);
  await show(bad, 20_000);
  expect(shown).toContain(cueFor(bad).text);

  await show(good, 10_500 + 1000);
  expect([...shown].at(-1)).toBe('Release');

  await show(good, 5000);
  expect([...shown].at(-1)).toBe('Summary');
});
