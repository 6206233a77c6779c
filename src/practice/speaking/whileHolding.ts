import { BREATH_LINES, GAZE_LINES, LINES, type Line } from '../lines';
import { shareOf } from '../seeing/evidence';
import { currentStep, msInState, msLeftToHold, targetMs, type Practice } from '../state';
import { giveTip, praiseMending } from '../teaching/tips';
import {
  BREATH_AFTER_MS,
  LAST_SECONDS_MS,
  SHORTEST_HOLD_FOR_BREATH_MS,
  SHORTEST_HOLD_FOR_FIVE_MS,
  TOO_LATE_FOR_FIVE_MS,
} from '../timing';
import { continueScript } from './announcement';
import { isSpeaking, mayCutIn, say, wasSaid } from './speech';

const HOLD_LINES = {
  active: LINES.hold,
  balance: LINES.hold,
  moving: LINES.keepMoving,
  resting: LINES.rest,
};

export const holdLine = (practice: Practice): Line =>
  HOLD_LINES[currentStep(practice).pose.kind];

function sayFiveMore(practice: Practice): boolean {
  const msLeft = msLeftToHold(practice);
  return (
    msLeft <= LAST_SECONDS_MS &&
    msLeft >= TOO_LATE_FOR_FIVE_MS &&
    targetMs(practice) >= SHORTEST_HOLD_FOR_FIVE_MS &&
    currentStep(practice).pose.kind !== 'resting' &&
    !wasSaid(practice, LINES.fiveMore, practice.attempt?.beganAt) &&
    say(practice, LINES.fiveMore)
  );
}

const isCalmLongHold = (practice: Practice) =>
  targetMs(practice) >= SHORTEST_HOLD_FOR_BREATH_MS &&
  msInState(practice) >= BREATH_AFTER_MS &&
  msLeftToHold(practice) > 2 * LAST_SECONDS_MS &&
  practice.attempt?.tips.length === 0 &&
  shareOf(practice.sight.looks, ({ tips }) => tips.length > 0) < 0.5;

function sayBreathOrGaze(practice: Practice): boolean {
  const { attempt } = practice;
  const { kind } = currentStep(practice).pose;
  if (!attempt?.breathIsOwed || kind === 'moving' || !isCalmLongHold(practice)) {
    return false;
  }
  practice.attempt = { ...attempt, breathIsOwed: false };
  const lines = kind === 'balance' ? GAZE_LINES : BREATH_LINES;
  const line = lines.find((each) => !wasSaid(practice, each));
  return line !== undefined && say(practice, line);
}

/** Most pressing first. Each answers whether it spoke. */
const SPEAKERS = [continueScript, sayFiveMore, praiseMending, giveTip, sayBreathOrGaze];

export function speakWhileHolding(practice: Practice): void {
  if (!practice.sight.judgement?.matched) {
    return;
  }
  if (!practice.knowsItCounts && mayCutIn(practice)) {
    say(practice, holdLine(practice));
  }
  if (!isSpeaking(practice)) {
    SPEAKERS.some((speak) => speak(practice));
  }
}
