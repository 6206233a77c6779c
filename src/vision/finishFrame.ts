import { rememberUser } from './choosing/likeness';
import { learnMat } from './choosing/mat';
import { hideGuesses } from './following/doubt';
import { hideObstructed, isObstructed, watchHold } from './following/obstruction';
import { smoothJoints } from './following/smoothJoints';
import { KEYPOINT_NAMES, type PoseFrame } from './poseFrame';
import type { Joint } from './reading/readLandmarks';
import { isSurelyAPerson } from './reading/trust';
import type { Moment, Track } from './state';

/** Learns what it can of the user, and returns the joints to report. */
function takeIn(moment: Moment, track: Track): Joint[] {
  'worklet';
  const { tracker, elapsedMs, steadyHold } = moment;
  tracker.held = watchHold(moment, track.landmarks);
  if (!isObstructed(tracker.held)) {
    rememberUser(moment, track);
    tracker.mat = steadyHold ? learnMat(moment, track) : tracker.mat;
  }
  const believed = hideObstructed(hideGuesses(track), tracker.held);
  return smoothJoints(
    tracker.lastFrame?.joints ?? [],
    believed,
    elapsedMs,
    track.crop.side,
  );
}

export function finishFrame(moment: Moment): PoseFrame {
  'worklet';
  const { tracker, nowMs } = moment;
  const { width, height } = moment.pixels;
  const { track } = tracker;
  // A doubtful body is followed in case it clears, but not shown: it may be furniture.
  const joints = track && isSurelyAPerson(track) ? takeIn(moment, track) : [];
  tracker.framesLost = joints.length > 0 ? 0 : tracker.framesLost + 1;
  tracker.lastFrame = { joints, atMs: nowMs };

  const keypoints = KEYPOINT_NAMES.map((name, index) => {
    const { x, y, confidence } = joints[index] ?? { x: 0, y: 0, confidence: 0 };
    return { name, x: x / width, y: y / height, confidence };
  });
  return { timestampMs: nowMs, width, height, keypoints };
}
