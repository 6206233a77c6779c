// Telling the user why Camera setup or the timer is waiting.
import { LINES, type Line } from '../lines';
import {
  commonest,
  hasHeld,
  isFaltering,
  isMismatch,
  isMoving,
  isUnseen,
  latest,
  trustedTrouble,
} from '../seeing/evidence';
import type { Look } from '../seeing/look';
import type { Practice } from '../state';
import { isGesturing, isResting } from '../teaching/rest';
import {
  AFTER_INSTRUCTION_MS,
  AFTER_LINE_MOVING_MS,
  AFTER_LINE_MS,
  BETWEEN_CORRECTIONS_MS,
  EXPLAIN_GRACE_MS,
  OUT_OF_VIEW_MS,
  REASON_LASTS_MS,
  REMINDER_STEP_MS,
  VOTE_MS,
} from '../timing';
import {
  isSpeaking,
  mayCutIn,
  say,
  sayWhole,
  timesSaid,
  wasSaid,
  wouldNag,
} from './speech';

const takesCorrections = (practice: Practice) =>
  practice.state === 'seeking' && !isResting(practice) && !isGesturing(practice);

/** Someone on their way into a pose, or out of it, is left to arrive. */
function hasSettledWrongly(practice: Practice): boolean {
  const { sight, lapse, advisedAt, utterance, stateSince, now } = practice;
  const quietMs = now - Math.max(utterance.until, stateSince);
  return hasHeld(sight.looks, isMismatch)
    ? quietMs >= AFTER_LINE_MOVING_MS || !isMoving(sight.looks)
    : (lapse !== null || advisedAt !== null) && isFaltering(sight.looks);
}

/** What the frames agree is wrong. */
export function plainTrouble(practice: Practice): Line | null {
  const { looks, stalls } = practice.sight;
  if (stalls > 1) {
    return LINES.slowPhone;
  }
  const trouble = trustedTrouble(looks);
  const isPlain =
    trouble?.kind === 'framing'
      ? hasHeld(looks, isUnseen, OUT_OF_VIEW_MS)
      : hasSettledWrongly(practice) && takesCorrections(practice);
  return isPlain ? trouble : null;
}

/** What to show as a hold is lost, even if it is too soon to say it. */
export function lapseCaption(practice: Practice): Line | null {
  const trouble = trustedTrouble(practice.sight.looks);
  return trouble?.kind === 'framing' ? trouble : plainTrouble(practice);
}

/** Gives advice once there has been time to act on what was said before. */
export function advise(practice: Practice): void {
  const { advisedAt, caption, lapse, utterance, stateSince, now } = practice;
  const hasJustSlipped = lapse !== null && utterance.since < stateSince;
  const toActMs =
    utterance.line?.kind === 'instruction' ? AFTER_INSTRUCTION_MS : AFTER_LINE_MS;
  if (
    (!hasJustSlipped && now - utterance.until < toActMs) ||
    (advisedAt !== null && now - advisedAt < BETWEEN_CORRECTIONS_MS)
  ) {
    return;
  }
  const line = plainTrouble(practice);
  if (!line) {
    return;
  }
  const remindAfterMs = timesSaid(practice, line) * REMINDER_STEP_MS;
  const isDue =
    !wouldNag(practice, line) &&
    !wasSaid(practice, line, Math.max(stateSince, now - remindAfterMs));
  // What isn't worth saying again is still worth showing.
  if ((isDue && sayWhole(practice, line)) || caption?.id !== line.id) {
    practice.caption = line;
    practice.advisedAt = now;
  }
}

function likeliestTrouble(practice: Practice): Line | null {
  const { lastFrame, sight } = practice;
  if (!lastFrame) {
    return LINES.cameraStarting;
  }
  const mayCorrect = takesCorrections(practice);
  const commonestIn = (looks: readonly Look[]) =>
    commonest(looks.map((look) => (mayCorrect ? look.trouble : look.framing?.line)));
  return (
    plainTrouble(practice) ??
    commonestIn(latest(sight.looks, VOTE_MS)) ??
    commonestIn(sight.looks) ??
    (sight.stalls > 0 ? LINES.slowPhone : null)
  );
}

/** However mixed the frames are, no wait goes unexplained. */
export function explainWait(practice: Practice): void {
  const { explainAt, utterance, state, now } = practice;
  const mustWait =
    utterance.line?.kind === 'instruction'
      ? now - utterance.until < AFTER_INSTRUCTION_MS
      : isSpeaking(practice) && now < explainAt + EXPLAIN_GRACE_MS;
  if (mustWait) {
    return;
  }
  const trouble = likeliestTrouble(practice);
  const rareWord = state === 'framing' ? LINES.standInView : LINES.waiting;
  const isWorthSaying =
    trouble && (trouble.kind === 'framing' || !wouldNag(practice, trouble));
  const spoke = isWorthSaying
    ? sayWhole(practice, trouble)
    : mayCutIn(practice) && say(practice, rareWord);
  if (spoke) {
    practice.advisedAt = now;
    practice.slippedMs = 0;
    practice.explainAt = now + REASON_LASTS_MS;
  }
}
