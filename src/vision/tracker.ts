import { findUser } from './choosing/findUser';
import { isTimeToLookAround, lookAround } from './choosing/lookAround';
import { settleRival } from './choosing/rival';
import { finishFrame } from './finishFrame';
import { follow } from './following/follow';
import { lookInMirror, SECOND_LOOKS, takeSecondLook } from './following/secondLook';
import type { Step } from './inference';
import type { Pixels } from './pixels';
import type { PoseFrame } from './poseFrame';
import type { PoseModels } from './poseModels';
import { isSurelyAPerson, isWellRead } from './reading/trust';
import { createSampling } from './sampling/planSample';
import { forgetUser, type Moment, type Track, type Tracker } from './state';

export function createTracker(): Tracker {
  'worklet';
  return {
    sampling: createSampling(),
    track: null,
    user: null,
    earlier: [],
    held: null,
    mat: { sureness: 0, across: 0, prominence: 0 },
    rival: null,
    passedOver: [],
    searches: 0,
    lookouts: 0,
    searchedAtMs: 0,
    secondLooks: SECOND_LOOKS.burst,
    framesLost: 0,
    lastFrame: null,
  };
}

/** A frame that has the user gets at most one errand more. */
function chooseErrand(moment: Moment, track: Track | null): Step {
  'worklet';
  const { tracker } = moment;
  tracker.track = track;
  if (!track || !isSurelyAPerson(track)) {
    return findUser(moment, (found) => chooseErrand(moment, found));
  }
  if (tracker.rival) {
    return settleRival(moment, track, tracker.rival);
  }
  if (takeSecondLook(moment, track)) {
    return moment.steadyHold || isWellRead(track)
      ? lookInMirror(moment, track)
      : lookAround(moment, track, true);
  }
  return isTimeToLookAround(moment) ? lookAround(moment, track, false) : moment.finish();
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
    forgetUser(tracker);
  }
  const moment: Moment = {
    tracker,
    pixels,
    sampling: tracker.sampling,
    nowMs,
    elapsedMs: nowMs - (tracker.lastFrame?.atMs ?? nowMs),
    steadyHold,
    finish: () => finishFrame(moment),
  };
  return tracker.track
    ? follow(moment, tracker.track, (track) => chooseErrand(moment, track))
    : chooseErrand(moment, null);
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
