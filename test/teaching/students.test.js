import { STIFF, SUPPLE, teach } from '../../dev/student';
import { POSES } from '../../src/poses/library';
import { makePlan } from '../../src/practice/plan';
import { dangersIn } from './dangersIn';

/** One pose after a short Mountain, so that it is announced in a gap, as most are. */
function teachPose(poseId, habits, holdSec = 30) {
  const items = [
    { poseId: 'mountain', durationOverrideSec: 5 },
    { poseId, durationOverrideSec: holdSec },
  ];
  const { lines, states, tries, current } = teach(makePlan(items, 1), habits);
  const gap = states.find(({ state }) => state === 'transition');
  const firstIn = (wanted) =>
    states.find(({ state, at }) => state === wanted && at > gap.at)?.at ?? Infinity;
  const heard = lines.filter(({ at }) => at > gap.at);
  return {
    heard,
    cues: heard
      .filter(({ kind }) => kind === 'correction' || kind === 'tip')
      .map(({ id }) => id),
    dangers: tries.flatMap((each) =>
      dangersIn(each).map((what) => `${each.line.id}: ${what}`),
    ),
    beganAt: firstIn('seeking'),
    heldAt: firstIn('holding'),
    endedAt: firstIn('finished'),
    result: current().results[1],
  };
}

function expectTaughtWell({ cues, dangers, beganAt, heldAt, result }) {
  const isFourthRunning = (id, index) =>
    index >= 3 && cues.slice(index - 3, index).every((before) => before === id);

  expect(dangers).toEqual([]);
  expect(cues.filter(isFourthRunning)).toEqual([]);
  expect(heldAt - beganAt).toBeLessThanOrEqual(20_000);
  expect(result.status).toBe('completed');
}

describe('a stiff student is holding within 20 s, safely and with no nagging', () => {
  test.each(POSES.filter(({ difficulty }) => difficulty < 3))('in $id', ({ id }) => {
    expectTaughtWell(teachPose(id, STIFF));
  });

  describe.each([
    'goddess',
    'warrior-1-left',
    'warrior-2-right',
    'reverse-warrior-left',
    'extended-side-angle-right',
  ])('in %s', (poseId) => {
    test.each([25, 40])(
      'if they can step no wider than 72 cm, from a bend of %i°',
      (kneeBendDeg) => {
        const cramped = {
          ...STIFF,
          firstTry: (id) => ({ ...STIFF.firstTry(id), kneeBendDeg }),
          withinReach: (id, form) => STIFF.withinReach(id, { ...form, stanceCm: 72 }),
        };

        expectTaughtWell(teachPose(poseId, cramped));
      },
    );
  });
});

test.each(POSES.filter(({ difficulty }) => difficulty === 3))(
  'a stiff student completes $id safely',
  ({ id }) => {
    expect(teachPose(id, STIFF)).toMatchObject({
      dangers: [],
      result: { status: 'completed' },
    });
  },
);

test.each(POSES)(
  'good form in $id is left in silence for 85% of a 30 s hold',
  ({ id }) => {
    const { heard, cues, heldAt, endedAt, result } = teachPose(id, SUPPLE);

    const spokenMs = heard.reduce(
      (sum, { at, until }) =>
        sum + Math.max(0, Math.min(until, endedAt) - Math.max(at, heldAt)),
      0,
    );
    expect(cues).toEqual([]);
    expect(result).toMatchObject({ status: 'completed', score: 100 });
    expect(spokenMs).toBeLessThanOrEqual(0.15 * 30_000);
  },
);

test.each(POSES.filter(({ caution }) => caution))(
  'someone who follows promptly still hears the whole caution for $id',
  ({ id, caution }) => {
    expect(teachPose(id, SUPPLE, 5).heard).toContainEqual(
      expect.objectContaining({ id: `caution-${caution.id}`, cutOff: false }),
    );
  },
);
