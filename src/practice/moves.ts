import { announcement, LINES } from './lines';
import type { PoseResult } from './practiceLog';
import { freshSight, trustedCorrection } from './sight';
import { hush, say } from './speech';
import { currentStep, type Practice, type PracticeState } from './state';

function enter(practice: Practice, state: PracticeState): void {
  practice.state = state;
  practice.stateSince = practice.now;
  practice.lastAdvice = null;
}

function recordResult(practice: Practice, status: PoseResult['status']): void {
  const { pose, targetSec } = currentStep(practice);
  const { heldMs = 0, heldFrames = 0, precisionSum = 0 } = practice.attempt ?? {};
  const heldSec = Math.min(targetSec, Math.floor(heldMs / 100) / 10);
  const score = heldSec > 0 ? Math.round((100 * precisionSum) / heldFrames) : 0;
  practice.results = [
    ...practice.results,
    { poseId: pose.id, targetSec, heldSec, score, status },
  ];
  practice.attempt = null;
}

/** Looks afresh at the current pose. An attempt that a pause broke off carries on. */
function turnToPose(practice: Practice, state: 'transition' | 'seeking'): void {
  const { now } = practice;
  enter(practice, state);
  practice.sight = freshSight(now);
  practice.attempt ??= { beganAt: now, heldMs: 0, heldFrames: 0, precisionSum: 0 };
}

function beginTransition(practice: Practice): void {
  turnToPose(practice, 'transition');
  practice.script = announcement(currentStep(practice).pose);
}

function moveOn(practice: Practice): void {
  if (practice.results.length < practice.plan.steps.length) {
    beginTransition(practice);
  } else {
    enter(practice, 'finished');
    practice.script = [LINES.complete];
  }
}

export function startCamera(practice: Practice): void {
  practice.lastFrame = null;
  practice.cameraStalled = false;
  practice.sight = freshSight(practice.now);
  beginFraming(practice);
}

export function beginFraming(practice: Practice): void {
  enter(practice, 'framing');
  hush(practice);
}

export function beginCountIn(practice: Practice): void {
  enter(practice, 'countIn');
  say(practice, LINES.ready);
  practice.script = announcement(currentStep(practice).pose);
}

export function beginPose(practice: Practice): void {
  turnToPose(practice, 'seeking');
}

export function beginHold(practice: Practice): void {
  enter(practice, 'holding');
  practice.script = [];
}

export function loseHold(practice: Practice): void {
  enter(practice, 'seeking');
  // Shown at once even if it is too soon to say it again.
  practice.caption = trustedCorrection(practice.sight);
}

export function completePose(practice: Practice): void {
  recordResult(practice, 'completed');
  practice.effects = [...practice.effects, { type: 'chime' }];
  say(practice, LINES.release);
  moveOn(practice);
}

export function skipPose(practice: Practice): void {
  hush(practice);
  recordResult(practice, 'skipped');
  moveOn(practice);
}

export function repeatPreviousPose(practice: Practice): void {
  hush(practice);
  practice.results = practice.results.slice(0, -1);
  practice.attempt = null;
  beginTransition(practice);
}

export function pause(practice: Practice): void {
  enter(practice, 'paused');
  hush(practice);
}

export function pauseForCamera(practice: Practice): void {
  pause(practice);
  practice.cameraStalled = true;
  say(practice, LINES.cameraStopped);
}

export function stop(practice: Practice): void {
  hush(practice);
  if (practice.attempt) {
    recordResult(practice, 'stopped');
  }
  enter(practice, 'finished');
}
