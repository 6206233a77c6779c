import type { Correction } from '../poses/judging/judgement';
import { LINES, unseenLine } from './lines';
import { hasBeen, trustedCorrection } from './sight';
import { advise, isSpeaking, say, wasSaid } from './speech';
import { msInState, msLeftToHold, currentStep, type Practice } from './state';
import { LOW_LIGHT_MS, SKIP_OFFER_MS, STEADY_MS } from './timing';

const LONG_HOLD_SEC = 15;

const isLooking = ({ state }: Practice) => state === 'framing' || state === 'seeking';

export const isSkipOffered = (practice: Practice): boolean =>
  practice.state === 'seeking' && msInState(practice) >= SKIP_OFFER_MS;

export const wantsLandscape = ({ lastFrame, plan, results }: Practice): boolean =>
  lastFrame !== null &&
  lastFrame.height > lastFrame.width &&
  plan.steps.some(({ pose }, position) => pose.onFloor && position >= results.length);

export const lostLine = ({ sideways }: Practice): string =>
  sideways ? LINES.sideways : LINES.stepBack;

function interruption(practice: Practice): string | null {
  const { state, stateSince, sight } = practice;
  if (state === 'holding') {
    const told = [LINES.hold, LINES.fiveMore].some((line) =>
      wasSaid(practice, line, stateSince),
    );
    return sight.matched.value && !told ? LINES.hold : null;
  }
  const line = lostLine(practice);
  const newlyLost = sight.lostAt !== null && !wasSaid(practice, line, sight.lostAt);
  // They should hear about turning the phone before they walk away from it.
  const hearingOut = isSpeaking(practice) && practice.line.text === LINES.landscape;
  return isLooking(practice) && newlyLost && !hearingOut ? line : null;
}

/** Each is said once, and only while it is still true. */
function remark(practice: Practice): string | null {
  const { state, stateSince, sight, attempt } = practice;
  if (state === 'holding') {
    const due =
      currentStep(practice).targetSec >= LONG_HOLD_SEC &&
      Math.ceil(msLeftToHold(practice) / 1000) === 5;
    return due && !wasSaid(practice, LINES.fiveMore, attempt?.beganAt)
      ? LINES.fiveMore
      : null;
  }
  // Someone already in view is about to hear "Ready", and has the hint on screen.
  const byThePhone = state === 'framing' && !sight.seen.value;
  if (byThePhone && wantsLandscape(practice) && !wasSaid(practice, LINES.landscape)) {
    return LINES.landscape;
  }
  const dim = isLooking(practice) && hasBeen(sight.dim, true, LOW_LIGHT_MS);
  if (dim && !practice.sideways && !wasSaid(practice, LINES.moreLight)) {
    return LINES.moreLight;
  }
  if (isSkipOffered(practice) && !wasSaid(practice, LINES.offerSkip, stateSince)) {
    return LINES.offerSkip;
  }
  return null;
}

function advice(practice: Practice): Correction | null {
  const { state, sight } = practice;
  const outOfPose = state === 'seeking' && hasBeen(sight.matched, false, STEADY_MS);
  const correction = outOfPose ? trustedCorrection(sight) : null;
  if (correction) {
    return correction;
  }
  const partlyInView = isLooking(practice) && sight.lostAt !== null && !sight.dim.value;
  const text = partlyInView && sight.judgement && unseenLine(sight.judgement.unseen);
  return text ? { id: text, text, joint: null, kind: 'placing' } : null;
}

/** Chooses afresh from how things stand now. Nothing waits in a queue to go stale. */
export function speakNext(practice: Practice): void {
  const urgent = interruption(practice);
  if (urgent) {
    say(practice, urgent);
  }
  const holdIsNear = practice.state === 'seeking' && practice.sight.matched.value;
  if (isSpeaking(practice) || holdIsNear) {
    return;
  }
  for (const sentence of practice.script) {
    practice.script = practice.script.slice(1);
    if (say(practice, sentence)) {
      return;
    }
  }
  const due = remark(practice);
  if (due && say(practice, due)) {
    return;
  }
  const correction = advice(practice);
  if (correction) {
    advise(practice, correction);
  }
}
