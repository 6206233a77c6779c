import { findUser } from './choosing/findUser';
import { rememberUser } from './choosing/likeness';
import { isTimeToLookAround, lookAround, settleRival } from './choosing/lookAround';
import { learnMat } from './choosing/mat';
import { hideGuesses } from './following/doubt';
import { follow } from './following/follow';
import { lookInMirror, SECOND_LOOKS, takeSecondLook } from './following/secondLook';
import { smoothJoints } from './following/smoothJoints';
import type { Step } from './inference';
import type { Pixels } from './pixels';
import { KEYPOINT_NAMES, type PoseFrame } from './poseFrame';
import type { PoseModels } from './poseModels';
import type { Joint } from './reading/readLandmarks';
import { isSurelyAPerson, isWellRead } from './reading/trust';
import { createSampling } from './sampling/planSample';
import type { Track, Tracker, Turn } from './state';

export function createTracker(): Tracker {
  'worklet';
  return {
    sampling: createSampling(),
    track: null,
    user: null,
    mat: { sureness: 0, across: 0, prominence: 0 },
    rival: null,
    passedOver: [],
    searches: 0,
    searchedAtMs: 0,
    secondLooks: SECOND_LOOKS.burst,
    framesLost: 0,
    lastFrame: null,
  };
}

/** A frame gets at most one errand beyond following the track. */
function chooseErrand(turn: Turn, track: Track | null): Step {
  'worklet';
  const { tracker } = turn;
  tracker.track = track;
  if (!track || !isSurelyAPerson(track)) {
    return findUser(turn, (found) => chooseErrand(turn, found));
  }
  if (tracker.rival) {
    return settleRival(turn, track, tracker.rival);
  }
  if (takeSecondLook(turn, track)) {
    return turn.steadyHold || isWellRead(track)
      ? lookInMirror(turn, track)
      : lookAround(turn, track, true);
  }
  return isTimeToLookAround(turn, track) ? lookAround(turn, track, false) : turn.finish();
}

function finishFrame(turn: Turn): PoseFrame {
  'worklet';
  const { tracker, pixels, nowMs, elapsedMs } = turn;
  const { track, lastFrame } = tracker;
  const { width, height } = pixels;
  let joints: Joint[] = [];
  // A doubtful body is followed in case it clears, but not shown: it may be furniture.
  if (track && isSurelyAPerson(track)) {
    joints = smoothJoints(
      lastFrame?.joints ?? [],
      hideGuesses(track),
      elapsedMs,
      track.crop.side,
    );
    tracker.user = rememberUser(turn, track);
    tracker.mat = turn.steadyHold ? learnMat(turn, track) : tracker.mat;
    tracker.framesLost = 0;
  } else {
    tracker.framesLost += 1;
  }
  tracker.lastFrame = { joints, atMs: nowMs };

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
  // Turning the phone moves everyone.
  if (tracker.user?.pictureWidth !== pixels.width) {
    tracker.user = null;
  }
  const turn: Turn = {
    tracker,
    pixels,
    sampling: tracker.sampling,
    nowMs,
    elapsedMs: nowMs - (tracker.lastFrame?.atMs ?? nowMs),
    steadyHold,
    finish: () => finishFrame(turn),
  };
  return tracker.track
    ? follow(turn, tracker.track, (track) => chooseErrand(turn, track))
    : chooseErrand(turn, null);
}

/** Finds or follows the user in a camera's next picture. Time must not run backwards. */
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
