import { bodyFrame, changedBody, faultyBody, poseBody, standingBody } from '../dev/body';
import { simulatePractice } from '../dev/simulatePractice';
import { measureBody } from '../src/poses/body/measureBody';
import { TWIN } from '../src/poses/body/mirror';
import { judgePose } from '../src/poses/judging/judgePose';
import { findPose } from '../src/poses/library';
import { displayOf } from '../src/practice/display';
import { makePlan } from '../src/practice/plan';
import { outcomeOf } from '../src/practice/scoring/results';

const SIZE = { width: 640, height: 480 };

export const frameOf = (body, size = SIZE) => bodyFrame(body(size), size, 0);
export const standing = frameOf(standingBody);
export const inPose = (id) => frameOf((size) => poseBody(findPose(id), size));
export const withFault = (id) => frameOf((size) => faultyBody(findPose(id), size));

export const inGentleForm = (id) =>
  frameOf((size) => poseBody(findPose(id).gentle, size));
export const changed = (id, bones) =>
  frameOf((size) => changedBody(findPose(id), bones, size));

export const judge = (id, frame) =>
  judgePose(findPose(id), measureBody(frame), { gentleIsOpen: false, previous: null });

/** The pose moved a degree at a time until it is judged as wanted, whatever its rules. */
export function movedUntil(id, move, isWanted) {
  for (let deg = 0; deg <= 90; deg++) {
    const frame = changed(id, move(deg, findPose(id).figure));
    if (isWanted(judge(id, frame))) {
      return frame;
    }
  }
  throw new Error(`That movement never gives ${id} the judgement wanted`);
}

/** As when the model takes left for right. */
export const flipped = (frame) => ({
  ...frame,
  keypoints: frame.keypoints.map(({ name }) => ({
    ...frame.keypoints.find((point) => point.name === TWIN[name]),
    name,
  })),
});

export const hiding = (frame, names) => ({
  ...frame,
  keypoints: frame.keypoints.map((point) =>
    names.test(point.name) ? { ...point, confidence: 0 } : point,
  ),
});
export const nobody = hiding(standing, /./);

/** Drives the engine alone, from framing, on simulated time. */
export function setUpPractice(
  poseIds,
  { seconds = 30, speed = 1, lineMs, from, history } = {},
) {
  const items = poseIds.map((poseId) => ({ poseId, durationOverrideSec: seconds }));
  const { send, current, lines } = simulatePractice(makePlan(items, speed, history), {
    from,
    lineMs,
  });
  const after = (ms, event) => send(event, current().now + ms);
  return {
    current,
    lines,
    display: () => displayOf(current()),
    heard: (since = 0) => lines.filter(({ at }) => at > since).map(({ text }) => text),
    timesOf: ({ id }) => lines.filter((line) => line.id === id).map(({ at }) => at),
    outcome: () => outcomeOf(current()),
    heldMs: () => current().attempt.heldMs,
    press: (type) => after(0, { type }),
    after,
    /** Several frames are shown in turn, round and round. */
    show(frameOrFrames, ms, fps = 10) {
      const frames = [frameOrFrames].flat();
      for (let count = 0; count < (ms * fps) / 1000; count++) {
        after(1000 / fps, { type: 'frame', frame: frames[count % frames.length] });
      }
    },
  };
}

/** The same, taken through framing and the count-in to the start of the first pose. */
export function beginPractice(...args) {
  const run = setUpPractice(...args);
  run.show(standing, 4100);
  expect(run.current()).toMatchObject({ state: 'seeking', stateSince: 4100 });
  return run;
}

/** The same, seeking the first pose from 0 with nothing said. */
export const seek = (poseIds, options) =>
  setUpPractice(poseIds, { ...options, from: 'seeking' });

/** `odd` in one frame of every `count`, for `show`. */
export const oneIn = (count, odd, usual) => [...Array(count - 1).fill(usual), odd];
