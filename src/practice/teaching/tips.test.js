import { adultIn, film } from '../../../dev/adult';
import { inPose, movedUntil, oneIn, seek } from '../../../test/practise';
import { bad, cueFor, good, loose, otherLoose, POSE } from '../../../test/warriorFrames';
import { POSES } from '../../poses/library';
import { ringedJoint } from '../display';

const tipsOf = (run) => run.lines.filter(({ kind }) => kind === 'tip');
const idsOf = (run) => run.lines.map(({ id }) => id);

test('a lasting small fault earns a ringed tip while the timer runs, and then "Good"', () => {
  const { id, text, joint } = cueFor(loose);
  const run = seek([POSE]);
  run.show(loose, 8500);
  expect(run.heard()).toEqual(['Hold', `Keep holding. ${text}`]);
  expect(run.display()).toMatchObject({
    counting: true,
    cueIsTip: true,
    secondsLeft: 22,
  });
  expect(ringedJoint(run.current())).toBe(joint);

  run.show(good, 3000);
  expect(run.heard().at(-1)).toBe('Good');
  expect([run.display().cue, ringedJoint(run.current())]).toEqual(['Hold', null]);
  expect(run.outcome().results).toMatchObject([{ cueId: id }]);
});

test('a fault that only comes and goes earns none', () => {
  const run = seek([POSE]);
  run.show(oneIn(3, loose, good), 20_000);

  expect(tipsOf(run)).toEqual([]);
});

test('a hold has at most two tips, 8 s apart and different', () => {
  const thirdLoose = movedUntil(
    POSE,
    (deg) => ({ rightArm: [90 - deg, 90 - deg] }),
    ({ tips }) => tips.length > 0,
  );
  const run = seek([POSE], { seconds: 90 });
  run.show(loose, 4000);
  [otherLoose, loose, thirdLoose].forEach((frame) => run.show(frame, 20_000));

  const [first, second] = tipsOf(run);
  expect(tipsOf(run).map(({ id }) => id)).toEqual(
    [loose, otherLoose].map((frame) => cueFor(frame).id),
  );
  expect(second.at - first.at).toBe(8000);
});

test.each([10, 30])('none comes in the last 5 s of a %s s hold', (seconds) => {
  const run = seek([POSE], { seconds });
  run.show(good, (seconds - 6) * 1000);
  run.show(loose, 7000);

  expect(run.current().state).toBe('finished');
  expect(tipsOf(run)).toEqual([]);
});

test('depth that a correction has asked for is not asked for again as a tip', () => {
  const rise = (deg, { leftLeg: [thigh, shin] }) => {
    const leg = [thigh + deg, shin - deg / 3];
    return { leftLeg: leg, rightLeg: leg };
  };
  const tooHigh = movedUntil('chair', rise, ({ matched }) => !matched);
  const shallow = movedUntil('chair', rise, ({ tips }) => tips.length > 0);
  const [unasked, asked] = [seek(['chair']), seek(['chair'])];
  asked.show(tooHigh, 3000);
  [unasked, asked].forEach((run) => run.show(shallow, 10_000));

  expect(tipsOf(unasked)).toMatchObject([{ id: asked.lines[0].id }]);
  expect(tipsOf(asked)).toEqual([]);
});

test('losing the hold cuts off a tip that says to keep holding', () => {
  const run = seek([POSE]);
  run.show(otherLoose, 3800);
  run.show(bad, 600);

  expect(run.lines.slice(1)).toMatchObject([
    { kind: 'tip', cutOff: true },
    { kind: 'correction' },
  ]);
});

test('each long hold with nothing to mend has one line, and none is said twice', () => {
  const run = seek(Array(12).fill(POSE), { seconds: 20 });
  run.show(good, 12 * 29_000, 4);

  const breaths = idsOf(run).filter((id) => id.startsWith('breath'));
  expect(idsOf(run).slice(0, 4)).toEqual(['hold', 'breath-0', 'fiveMore', 'release']);
  expect(breaths.length).toBeGreaterThan(5);
  expect(new Set(breaths).size).toBe(breaths.length);
});

test.each([
  ['tree-left', ['hold', 'gaze-0', 'fiveMore', 'release']],
  ['child', ['rest', 'breath-0', 'release']],
])('a good %s hears %j', (poseId, ids) => {
  const run = seek([poseId]);
  run.show(inPose(poseId), 30_500);

  expect(idsOf(run)).toEqual(ids);
});

test('in good form, the voice is silent for at least 85% of every 30 s hold', () => {
  const talkative = POSES.filter(({ id }) => {
    const run = seek(['mountain', id]);
    run.press('skip');
    run.show(inPose(id), 38_500, 4);
    const spokenMs = run.lines
      .map(({ at, until }) => Math.min(until, 38_500) - Math.max(at, 8500))
      .reduce((sum, ms) => sum + Math.max(0, ms), 0);
    return spokenMs > 0.15 * 30_000;
  });
  expect(talkative.map(({ id }) => id)).toEqual([]);
});

test('a fault goes on costing after a second tip has taken its place on screen', () => {
  const run = seek(['mountain']);
  run.show(
    film(adultIn('mountain', { stanceCm: 60, headDeg: 20 }), {
      side: null,
      facing: 'left',
    }),
    31_000,
  );

  expect(tipsOf(run)).toHaveLength(2);
  expect(run.outcome().results).toMatchObject([{ cueId: tipsOf(run)[0].id }]);
});
