import { LINES } from '../lines';
import { wasHeld } from '../practiceLog';
import { wasCued } from '../scoring/attempt';
import { hasHeld, trustedTrouble } from '../seeing/evidence';
import { isSpeaking, say, timesSaid, wasSaid } from '../speaking/speech';
import { currentStep, followsOtherSide, type Practice } from '../state';
import { MENDED_MS, UNHEEDED_DEPTH_MS, WITHIN_REACH_MS } from '../timing';
import { isResting } from './rest';

export const otherSideWasGentle = (practice: Practice): boolean =>
  followsOtherSide(practice) && practice.results[practice.position - 1]?.gentle === true;

/** Whether the pose was gentle when last held, in this practice or else in History. */
export function startsGentle(practice: Practice): boolean {
  const { pose, wasGentle } = currentStep(practice);
  const lastHold = practice.results
    .filter((result) => result.poseId === pose.id && wasHeld(result))
    .at(-1);
  const heldGently = lastHold ? lastHold.gentle : wasGentle;
  return pose.gentle !== null && (heldGently || otherSideWasGentle(practice));
}

export const formInUse = (practice: Practice) =>
  practice.attempt?.form ?? (startsGentle(practice) ? 'gentle' : 'full');

const isInGentleForm = ({ sight }: Practice) => sight.judgement?.isInGentleForm === true;

/** They have been asked for more than they can give, and it would be asked again. */
export function needsGentleForm(practice: Practice): boolean {
  const { attempt, sight, now, stateSince } = practice;
  if (attempt?.gentleIsOpen || !currentStep(practice).pose.gentle) {
    return false;
  }
  const cue = trustedTrouble(sight.looks);
  if (cue?.kind !== 'correction' || isSpeaking(practice) || isResting(practice)) {
    return false;
  }
  // A moment's hold in between doesn't make it heeded.
  const wasAsked = wasSaid(practice, cue, stateSince) || timesSaid(practice, cue) > 1;
  return (
    wasAsked &&
    !wasSaid(practice, cue, Math.max(stateSince, now - UNHEEDED_DEPTH_MS)) &&
    (sight.judgement?.correction?.kind === 'depth' || isInGentleForm(practice))
  );
}

/** They did as a cue asked, but are soon slipping back into the gentle form. */
export function isAtTheirLimit(practice: Practice): boolean {
  const { attempt, sight } = practice;
  const cue = sight.judgement?.correction;
  return Boolean(
    attempt &&
    cue &&
    wasCued(attempt, cue.id) &&
    attempt.unbrokenMs < WITHIN_REACH_MS &&
    isInGentleForm(practice),
  );
}

export function openGentleForm(practice: Practice): void {
  const { attempt } = practice;
  const { gentle } = currentStep(practice).pose;
  if (attempt && gentle) {
    practice.attempt = { ...attempt, gentleIsOpen: true, form: 'gentle' };
    say(
      practice,
      isInGentleForm(practice)
        ? LINES.gentleIsFine
        : { id: 'gentle', kind: 'instruction', text: gentle.line, isHeardOut: true },
    );
  }
}

/** Lets the target figure follow a lasting change of form. */
export function followForm(practice: Practice): void {
  const { attempt, sight } = practice;
  const form = sight.judgement?.form;
  if (
    attempt &&
    form &&
    form !== attempt.form &&
    hasHeld(
      sight.looks,
      ({ judgement }) => judgement.matched && judgement.form === form,
      MENDED_MS,
    )
  ) {
    practice.attempt = { ...attempt, form };
  }
}
