import { bodyFrame, changedBody, poseBody, standingBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { gestureBody } from '../../test/gestureBody';
import { reachesReady, replay, startRun } from './replay';
import { score } from './scoring';
import { scoreClips } from './scoring/scoreClips';
import { scoreTraces } from './scoring/scoreTraces';

const SIZE = { width: 640, height: 480 };
const SIDES = ['warrior-2-left', 'warrior-2-right'].map((id) => findPose(id));
const [onTheLeft, onTheRight] = SIDES.map((pose) => poseBody(pose, SIZE));
const standing = standingBody(SIZE);
const armDropped = changedBody(SIDES[1], { rightArm: [135, 135] }, SIZE);
const leaning = changedBody(SIDES[1], { trunk: -35, head: -35 }, SIZE);

const film = (seconds, bodyAt, confidence) =>
  Array.from({ length: seconds * 10 + 1 }, (_, index) =>
    bodyFrame(bodyAt(index / 10), SIZE, index * 100, confidence),
  );
const coached = (seconds, bodyAt, labels) => ({
  pose: 'warrior-2',
  runs: SIDES.map((pose) => replay(pose, film(seconds, bodyAt))),
  in: [],
  out: [],
  faults: [],
  ...labels,
});

test('a clip is credited as the timer counts it, with the cue for the side being done', () => {
  const bodies = [standing, onTheRight, armDropped, armDropped];
  const { figures, spans } = scoreClips([
    coached(9, (sec) => bodies[Math.floor(sec / 3)], {
      out: [[0, 2]],
      in: [[2, 4.5]],
      faults: [{ span: [6, 9], fault: 'back arm dropped' }],
    }),
  ]);

  expect(figures).toEqual({
    inCredited: { value: expect.closeTo(0.55, 1), basis: '2.0 s of 1 pose' },
    outCredited: { value: 0, basis: '1.5 s of 1 pose' },
    faultCredited: { value: 0, basis: '2.5 s of 1 pose' },
  });
  expect(spans.at(-1).cues).toMatchObject([{ text: expect.stringMatching(/left arm/) }]);
});

test('a span keeps to one side, and the next may take the other', () => {
  const credited = (...spans) =>
    scoreClips([coached(20, (sec) => (sec < 10 ? onTheLeft : onTheRight), { in: spans })])
      .figures.inCredited.value;

  expect(credited([0, 20])).toBeCloseTo(0.5, 1);
  expect(credited([1, 9], [11, 20])).toBe(1);
});

test('a trace needs the cue that mends its fault, and each fault weighs the same', () => {
  const take = (fault, body) => coached(6, () => body, { fault });
  const { figures } = scoreTraces([
    take('arms drooping', armDropped),
    take('torso leaning over the front leg', leaning),
    take('torso leaning over the front leg', armDropped),
    take(null, onTheLeft),
    take(null, onTheRight),
    take(null, leaning),
  ]);

  expect(figures).toEqual({
    faultsNamed: { value: 0.75, basis: '3 takes of 2 faults' },
    goodQuiet: { value: 2 / 3, basis: '2 of 3 takes' },
  });
});

test('a single frame of the gesture is a misfire', () => {
  const { figures } = score({
    people: [],
    rooms: [],
    varied: [],
    clips: [coached(2, (sec) => (sec === 1 ? gestureBody(SIZE) : standing))],
    traces: [coached(2, () => standing, { fault: null })],
  });
  expect(figures.gesture.misfired).toEqual({ value: 0.5, basis: '1 of 2 samples' });
});

test('a clip is tracked less often in a steady hold, and the tracker is told', () => {
  function requestsInLastSecond(body) {
    const { ask, see } = startRun(SIDES[0]);
    const requests = Array.from({ length: 8 * 15 }, (_, index) => {
      const timestampMs = (index * 1000) / 15;
      const request = ask(timestampMs);
      if (request !== 'drop') {
        see(bodyFrame(body, SIZE, timestampMs));
      }
      return request;
    });
    return requests.slice(-15).filter((request) => request !== 'drop');
  }
  const [seeking, holding] = [standing, onTheLeft].map(requestsInLastSecond);

  expect(new Set(seeking)).toEqual(new Set(['track']));
  expect(seeking.length).toBeGreaterThanOrEqual(14);
  expect(new Set(holding)).toEqual(new Set(['trackSteadyHold']));
  expect(holding.length).toBeLessThanOrEqual(10);
});

test('a room counts as seen only if Camera setup would say "Ready"', () => {
  expect(reachesReady(film(3, () => standing))).toBe(true);
  expect(reachesReady(film(0.5, () => standing))).toBe(false);
  expect(reachesReady(film(3, () => standing, 0.4))).toBe(false);
});
