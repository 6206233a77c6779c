import { pauseForCamera } from './moves/breakOff';
import { dueMove, pressedMove } from './moves/chooseMove';
import { loseHold } from './moves/hold';
import { beginFraming } from './moves/setUp';
import { expire } from './seeing/sight';
import { speakNext } from './speaking/speakNext';
import { endLine } from './speaking/speech';
import { isLive, isWatching, type Practice, type PracticeEvent } from './state';
import { takeFrame } from './takeFrame';
import { CAMERA_STALL_MS, CAMERA_START_MS, MAX_FRAME_GAP_MS } from './timing';

function passTime(practice: Practice, elapsedMs: number): void {
  const { state, attempt } = practice;
  // After a longer silence the app was asleep, and that isn't practice.
  const ms = elapsedMs <= CAMERA_STALL_MS ? elapsedMs : 0;
  if (isLive(state)) {
    practice.practisedMs += ms;
  }
  if (state === 'seeking' && attempt) {
    practice.attempt = { ...attempt, soughtMs: attempt.soughtMs + ms };
    practice.slippedMs = practice.knowsItCounts ? practice.slippedMs + ms : 0;
  }
}

function checkCamera(practice: Practice): void {
  const { lastFrame, sight, state, stateSince, now } = practice;
  const waitedMs = now - (lastFrame?.timestampMs ?? stateSince);
  if (waitedMs >= (lastFrame ? CAMERA_STALL_MS : CAMERA_START_MS)) {
    pauseForCamera(practice);
  } else if (sight.judgement && waitedMs > MAX_FRAME_GAP_MS) {
    practice.sight = expire(sight);
    if (state === 'holding') {
      loseHold(practice);
    } else if (state === 'countIn') {
      beginFraming(practice);
    }
  }
}

function takeEvent(practice: Practice, event: PracticeEvent): void {
  if (event.type === 'frame') {
    if (isWatching(practice.state)) {
      takeFrame(practice, event.frame);
    }
  } else if (event.type === 'turned') {
    practice.sideways = event.sideways;
  } else if (event.type === 'tilted') {
    practice.tilt = event.tilt;
  } else if (event.type === 'lineEnded') {
    endLine(practice, event.turn, event.aloud);
  } else if (event.type !== 'tick') {
    pressedMove(practice, event.type)?.(practice);
  }
}

/** The practice after one event at time `now`. `before` is left as it was. */
export function advance(before: Practice, event: PracticeEvent, now: number): Practice {
  const practice: Practice = { ...before, now, effects: [] };
  if (isWatching(practice.state)) {
    passTime(practice, now - before.now);
    checkCamera(practice);
  }
  takeEvent(practice, event);
  dueMove(practice)?.(practice);
  speakNext(practice);
  return practice;
}
