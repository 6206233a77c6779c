import { createAttempt } from '../scoring/attempt';
import { isMatch, steadyRun, totalMs } from '../seeing/evidence';
import { FRESH_SIGHT } from '../seeing/sight';
import { lapseCaption } from '../speaking/advice';
import { cutScriptShort } from '../speaking/announcement';
import { currentStep, type Practice } from '../state';
import { countTime } from '../takeFrame';
import { needsGentleForm, offerGentleForm, startsGentle } from '../teaching/gentleForm';
import { SETTLED_MS, STEADY_MS } from '../timing';
import { beginWaiting, enter } from './enter';

/** An attempt that a pause broke off carries on. */
export function beginPose(practice: Practice): void {
  beginWaiting(practice, 'seeking');
  // The latest judgement stays, or the skeleton would blink.
  practice.sight = { ...FRESH_SIGHT, judgement: practice.sight.judgement };
  practice.timesSaid = {};
  practice.view = currentStep(practice).pose.view;
  practice.attempt ??= createAttempt(practice.now, startsGentle(practice));
}

export function beginHold(practice: Practice): void {
  const { attempt, sight } = practice;
  enter(practice, 'holding');
  practice.caption = null;
  practice.attempt = attempt && { ...attempt, unbrokenMs: 0 };
  cutScriptShort(practice);
  if (sight.looks.some(({ judgement }) => judgement.hasLeftPose)) {
    practice.knowsItCounts = false;
  }
  // A slow camera is late to show that the match has lasted, which mustn't cost time.
  const run = steadyRun(sight.looks, isMatch, STEADY_MS) ?? [];
  countTime(practice, Math.min(totalMs(run) - STEADY_MS, totalMs(run.filter(isMatch))));
}

export function loseHold(practice: Practice): void {
  enter(practice, 'seeking');
  practice.lapse = 'slip';
  practice.caption = lapseCaption(practice);
  if (needsGentleForm(practice)) {
    offerGentleForm(practice);
  }
}

export function beginRest(practice: Practice): void {
  const { attempt } = practice;
  if (attempt?.unsaid.length && attempt.heldMs < SETTLED_MS) {
    // They only passed through the pose, as through Cobra on the way to lying down.
    practice.lapse = null;
    practice.script = attempt.unsaid;
  } else {
    practice.lapse = 'rest';
  }
}
