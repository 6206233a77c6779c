import type { PoseDefinition } from '../../poses/definition';
import { LINES } from '../lines';
import type { PoseResult } from '../practiceLog';
import { resultsWith } from '../scoring/results';
import { announcement, wayOut } from '../speaking/announcement';
import { hush, say } from '../speaking/speech';
import { currentStep, request, type Practice } from '../state';
import { enter } from './enter';

export function leavePose(practice: Practice, status: PoseResult['status']): void {
  practice.results = resultsWith(practice, status);
  practice.attempt = null;
}

function turnTo(practice: Practice, position: number, justHeld?: PoseDefinition): void {
  const script = justHeld ? wayOut(justHeld) : [];
  if (position < practice.plan.steps.length) {
    enter(practice, 'transition');
    practice.position = position;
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
