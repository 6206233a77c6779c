// Every change of state.
import { LINES, type Line } from './lines';
import type { PoseDefinition } from '../poses/definition';
import type { PoseResult } from './practiceLog';
import { createAttempt } from './scoring/attempt';
import { resultsWith } from './scoring/results';
import { isMatch, steadyRun, totalMs } from './seeing/evidence';
import { fitWarning } from './seeing/room';
import { FRESH_SIGHT, msEmpty } from './seeing/sight';
import { lapseCaption } from './speaking/advice';
import { announcement, wayOut } from './speaking/announcement';
import { hush, say, timesSaid } from './speaking/speech';
import {
  currentStep,
  isLive,
  request,
  type PauseReason,
  type Practice,
  type PracticeState,
} from './state';
import { countTime } from './takeFrame';
import { startsGentle } from './teaching/gentleForm';
import { EXPLAIN_MS, STEADY_MS } from './timing';

function enter(practice: Practice, state: PracticeState): void {
  practice.state = state;
  practice.stateSince = practice.now;
  practice.pauseReason = null;
  practice.lapse = null;
  practice.advisedAt = null;
}

function beginWaiting(practice: Practice, state: 'framing' | 'seeking'): void {
  enter(practice, state);
  practice.explainAt = practice.now + EXPLAIN_MS;
}

function lookAfresh(practice: Practice): void {
  practice.sight = FRESH_SIGHT;
  practice.timesSaid = {};
}

export function startCamera(practice: Practice): void {
  practice.lastFrame = null;
  practice.view = null;
  lookAfresh(practice);
  beginFraming(practice);
}

export function beginFraming(practice: Practice): void {
  beginWaiting(practice, 'framing');
  hush(practice);
}

/** A pose that won't fit is named first, once. "Ready" follows whatever they do about it. */
export function beginCountIn(practice: Practice): void {
  const warning = fitWarning(practice);
  if (warning && timesSaid(practice, warning) === 0) {
    say(practice, warning);
  } else {
    enter(practice, 'countIn');
    say(practice, LINES.ready);
    practice.script = announcement(practice);
  }
}

/** An attempt that a pause broke off carries on. */
export function beginPose(practice: Practice): void {
  beginWaiting(practice, 'seeking');
  lookAfresh(practice);
  practice.view = currentStep(practice).pose.view;
  practice.attempt ??= createAttempt(practice.now, startsGentle(practice));
}

export function beginHold(practice: Practice): void {
  const { attempt, sight } = practice;
  enter(practice, 'holding');
  practice.script = [];
  practice.caption = null;
  practice.attempt = attempt && { ...attempt, unbrokenMs: 0 };
  // A slow camera is late to show that the match has lasted, which mustn't cost time.
  const run = steadyRun(sight.looks, isMatch, STEADY_MS) ?? [];
  countTime(practice, Math.min(totalMs(run) - STEADY_MS, totalMs(run.filter(isMatch))));
}

export function loseHold(practice: Practice): void {
  enter(practice, 'seeking');
  practice.lapse = 'slip';
  practice.caption = lapseCaption(practice);
}

export function beginRest(practice: Practice): void {
  practice.lapse = 'rest';
}

function leavePose(practice: Practice, status: PoseResult['status']): void {
  practice.results = resultsWith(practice, status);
  practice.attempt = null;
}

function turnTo(practice: Practice, position: number, justHeld?: PoseDefinition): void {
  const script = justHeld ? wayOut(justHeld) : [];
  if (position < practice.plan.steps.length) {
    enter(practice, 'transition');
    practice.position = position;
    practice.sight = FRESH_SIGHT;
    practice.script = [...script, ...announcement(practice, justHeld)];
  } else {
    enter(practice, 'finished');
    practice.script = [...script, LINES.complete];
  }
  request(practice, { type: 'save' });
}

export function completePose(practice: Practice): void {
  leavePose(practice, 'completed');
  request(practice, { type: 'chime' });
  say(practice, LINES.release);
  turnTo(practice, practice.position + 1, currentStep(practice).pose);
}

export function skipPose(practice: Practice): void {
  hush(practice);
  leavePose(practice, 'skipped');
  turnTo(practice, practice.position + 1);
}

export function repeatPreviousPose(practice: Practice): void {
  hush(practice);
  if (practice.attempt) {
    leavePose(practice, 'stopped');
  }
  turnTo(practice, Math.max(0, practice.position - 1));
}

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
