import { LINES, type Line } from '../lines';
import { msEmpty } from '../seeing/sight';
import { hush, say } from '../speaking/speech';
import { isLive, request, type PauseReason, type Practice } from '../state';
import { enter } from './enter';
import { leavePose } from './moveOn';

/** Only live time changes the log, so after a pause there is nothing more to save. */
function breakOff(practice: Practice, state: 'paused' | 'finished'): void {
  hush(practice);
  if (isLive(practice.state)) {
    request(practice, { type: 'save' });
  }
  enter(practice, state);
}

export const pause = (practice: Practice): void => breakOff(practice, 'paused');

function pauseUnasked(practice: Practice, reason: PauseReason, line: Line): void {
  pause(practice);
  practice.pauseReason = reason;
  say(practice, line);
}

export const pauseForCamera = (practice: Practice): void =>
  pauseUnasked(practice, 'stalled', LINES.cameraStopped);

export function pauseForEmptyRoom(practice: Practice): void {
  if (isLive(practice.state)) {
    practice.practisedMs -= msEmpty(practice.sight);
  }
  pauseUnasked(practice, 'empty', LINES.emptyRoom);
}

export function stop(practice: Practice): void {
  if (practice.attempt) {
    leavePose(practice, 'stopped');
  }
  breakOff(practice, 'finished');
}
