import { follow, type Track } from './follow';
import type { Scene, Step } from './inference';
import type { Pixels, Size } from './pixels';
import { KEYPOINT_NAMES, type PoseFrame } from './poseFrame';
import type { PoseModels } from './poseModels';
import type { Joint } from './readLandmarks';
import { createSampling } from './sampling/planSample';
import { search } from './search';
import { searchPlan } from './searchPlan';
import { smoothJoints } from './smoothJoints';
import { isSurelyAPerson, isWellRead } from './trust';

/** A second try costs two more model runs, so after a burst they are rationed. */
const SECOND_TRIES = { burst: 5, thenEveryMs: 2000 };

/** All that is kept from frame to frame. It is plain data, changed in place. */
interface Tracker {
  sampling: Scene['sampling'];
  track: Track | null;
  smoothed: { joints: Joint[]; atMs: number };
  failedSearches: number;
  nextSecondTryMs: number;
}

export function createTracker(): Tracker {
  'worklet';
  return {
    sampling: createSampling(),
    track: null,
    smoothed: { joints: [], atMs: 0 },
    failedSearches: 0,
    nextSecondTryMs: -Infinity,
  };
}

function takeSecondTry(tracker: Tracker, nowMs: number): boolean {
  'worklet';
  if (nowMs < tracker.nextSecondTryMs) {
    return false;
  }
  const { burst, thenEveryMs } = SECOND_TRIES;
  const oldestUnusedMs = nowMs - (burst - 1) * thenEveryMs;
  tracker.nextSecondTryMs =
    Math.max(tracker.nextSecondTryMs, oldestUnusedMs) + thenEveryMs;
  return true;
}

function finishFrame(
  tracker: Tracker,
  { width, height }: Size,
  nowMs: number,
): PoseFrame {
  'worklet';
  const { track, smoothed } = tracker;
  const elapsedMs = nowMs - smoothed.atMs;
  // A doubtful body is followed in case it clears, but not shown: it may be furniture.
  const joints =
    track && isSurelyAPerson(track)
      ? smoothJoints(smoothed.joints, track.landmarks.joints, elapsedMs, track.crop.side)
      : [];
  tracker.smoothed = { joints, atMs: nowMs };

  const keypoints = KEYPOINT_NAMES.map((name, index) => {
    const { x, y, confidence } = joints[index] ?? { x: 0, y: 0, confidence: 0 };
    return { name, x: x / width, y: y / height, confidence };
  });
  return { timestampMs: nowMs, width, height, keypoints };
}

/** `trackPose` one model run at a time, for a runtime that is asynchronous. */
export function beginFrame(
  tracker: Tracker,
  pixels: Pixels,
  nowMs: number,
  steadyHold: boolean,
): Step {
  'worklet';
  const scene = { pixels, sampling: tracker.sampling };

  const improve = (track: Track | null): Step => {
    tracker.track = track;
    if (track && (steadyHold || isWellRead(track) || !takeSecondTry(tracker, nowMs))) {
      return finishFrame(tracker, pixels, nowMs);
    }
    return search(scene, searchPlan(tracker.failedSearches, pixels), track, (found) => {
      if (found) {
        tracker.track = { ...found, lastSureMs: nowMs };
      }
      if (!found || !isWellRead(found)) {
        tracker.failedSearches += 1;
      }
      return finishFrame(tracker, pixels, nowMs);
    });
  };
  return tracker.track ? follow(scene, tracker.track, nowMs, improve) : improve(null);
}

/** Finds or follows the person in a camera's next picture. Time must not run backwards. */
export function trackPose(
  tracker: Tracker,
  models: PoseModels,
  pixels: Pixels,
  timestampMs: number,
  steadyHold = false,
): PoseFrame {
  'worklet';
  let step = beginFrame(tracker, pixels, timestampMs, steadyHold);
  while ('resume' in step) {
    step = step.resume(models[step.model](step.inputs));
  }
  return step;
}
