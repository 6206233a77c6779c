import type { PoseFrame } from '../vision/poseFrame';
import * as moves from './moves';
import { expire, hasBeen, observe } from './sight';
import { speakNext } from './speakNext';
import { endLine } from './speech';
import {
  currentStep,
  hasBegun,
  isLive,
  isWatching,
  msInState,
  msLeftToHold,
  type Control,
  type Practice,
  type PracticeEvent,
} from './state';
import {
  CAMERA_STALL_MS,
  CAMERA_START_MS,
  COUNT_IN_MS,
  FRAMED_MS,
  MAX_FRAME_GAP_MS,
  STEADY_MS,
} from './timing';

type Move = (practice: Practice) => void;

function pressedMove(practice: Practice, control: Control): Move | null {
  const { state } = practice;
  switch (control) {
    case 'start':
      // Until the first pose there is nothing to resume, so setup starts over unasked.
      return state === 'idle' || (state === 'paused' && !hasBegun(practice))
        ? moves.startCamera
        : null;
    case 'resume':
      return state === 'paused' ? moves.startCamera : null;
    case 'pause':
      return isWatching(state) ? moves.pause : null;
    case 'skip':
      return isLive(state) ? moves.skipPose : null;
    case 'previous':
      return isLive(state) ? moves.repeatPreviousPose : null;
    case 'stop':
      return state === 'finished' ? null : moves.stop;
  }
}

function checkCamera(practice: Practice): void {
  const { lastFrame, now } = practice;
  const stalled = lastFrame
    ? now - lastFrame.timestampMs >= CAMERA_STALL_MS
    : msInState(practice) >= CAMERA_START_MS;
  if (stalled) {
    moves.pauseForCamera(practice);
  } else if (lastFrame) {
    practice.sight = expire(practice.sight, lastFrame.timestampMs, now);
  }
}

function takeFrame(practice: Practice, frame: PoseFrame): void {
  const { attempt, lastFrame, now } = practice;
  const gapMs = now - (lastFrame?.timestampMs ?? now);
  const keypoints = practice.sideways
    ? frame.keypoints.map((point) => ({ ...point, confidence: 0 }))
    : frame.keypoints;
  practice.lastFrame = { ...frame, keypoints, timestampMs: now };
  practice.sight = observe(
    practice.sight,
    currentStep(practice).pose,
    practice.lastFrame,
  );

  const { judgement } = practice.sight;
  if (
    practice.state === 'holding' &&
    attempt &&
    judgement?.matched &&
    gapMs <= MAX_FRAME_GAP_MS
  ) {
    practice.attempt = {
      ...attempt,
      heldMs: attempt.heldMs + gapMs,
      heldFrames: attempt.heldFrames + 1,
      precisionSum: attempt.precisionSum + judgement.precision,
    };
  }
}

/** The move that time and the body call for, as against one that a button asks for. */
function dueMove(practice: Practice): Move | null {
  const { sight } = practice;
  switch (practice.state) {
    case 'framing':
      return hasBeen(sight.seen, true, FRAMED_MS) ? moves.beginCountIn : null;
    case 'countIn':
      if (hasBeen(sight.seen, false, STEADY_MS)) {
        return moves.beginFraming;
      }
      return msInState(practice) >= COUNT_IN_MS ? moves.beginPose : null;
    case 'transition':
      return msInState(practice) >= practice.plan.transitionSec * 1000
        ? moves.beginPose
        : null;
    case 'seeking':
      return hasBeen(sight.matched, true, STEADY_MS) ? moves.beginHold : null;
    case 'holding':
      if (msLeftToHold(practice) <= 0) {
        return moves.completePose;
      }
      return hasBeen(sight.matched, false, STEADY_MS) ? moves.loseHold : null;
    default:
      return null;
  }
}

/** The practice after one event at time `now`. `before` is left as it was. */
export function advance(before: Practice, event: PracticeEvent, now: number): Practice {
  const practice: Practice = { ...before, now, effects: [] };
  if (isWatching(practice.state)) {
    checkCamera(practice);
  }

  if (event.type === 'frame') {
    if (isWatching(practice.state)) {
      takeFrame(practice, event.frame);
    }
  } else if (event.type === 'turned') {
    practice.sideways = event.sideways;
  } else if (event.type === 'tilted') {
    practice.tilt = event.tilt;
  } else if (event.type === 'lineEnded') {
    endLine(practice, event.lineId, event.aloud);
  } else if (event.type !== 'tick') {
    pressedMove(practice, event.type)?.(practice);
  }

  dueMove(practice)?.(practice);
  speakNext(practice);
  return practice;
}
