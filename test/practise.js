import { bodyFrame, faultyBody, poseBody, standingBody } from '../dev/body';
import { simulatePractice } from '../dev/simulatePractice';
import { findPose } from '../src/poses/library';
import { displayOf } from '../src/practice/display';
import { makePlan } from '../src/practice/plan';

const SIZE = { width: 640, height: 480 };

export const frameOf = (body, size = SIZE) => bodyFrame(body(size), size, 0);
export const standing = frameOf(standingBody);
export const inPose = (id) => frameOf((size) => poseBody(findPose(id), size));
export const withFault = (id) => frameOf((size) => faultyBody(findPose(id), size));

export const hiding = (frame, names) => ({
  ...frame,
  keypoints: frame.keypoints.map((point) =>
    names.test(point.name) ? { ...point, confidence: 0 } : point,
  ),
});
export const nobody = hiding(standing, /./);

/** Drives the engine alone, from framing, on simulated time. */
export function setUpPractice(poseIds, { seconds = 30, speed = 1, lineMs } = {}) {
  const items = poseIds.map((poseId) => ({ poseId, durationOverrideSec: seconds }));
  const { send, current, lines } = simulatePractice(makePlan(items, speed), { lineMs });
  const after = (ms, event) => send(event, current().now + ms);
  return {
    current,
    lines,
    display: () => displayOf(current()),
    heard: (since = 0) => lines.filter(({ at }) => at > since).map(({ text }) => text),
    heldMs: () => current().attempt.heldMs,
    press: (type) => after(0, { type }),
    after,
    show(frame, ms, fps = 10) {
      for (let count = 0; count < (ms * fps) / 1000; count++) {
        after(1000 / fps, { type: 'frame', frame });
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
