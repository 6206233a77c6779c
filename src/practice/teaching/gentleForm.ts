import { LINES } from '../lines';
import { wasHeld } from '../practiceLog';
import { hasHeld } from '../seeing/evidence';
import { plainTrouble } from '../speaking/advice';
import { isSpeaking, say, timesSaid, wasSaid } from '../speaking/speech';
import { currentStep, followsOtherSide, type Practice } from '../state';
import { MENDED_MS, UNHEEDED_DEPTH_MS } from '../timing';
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

function wouldHelp(practice: Practice): boolean {
  const { attempt, sight } = practice;
  return (
    currentStep(practice).pose.gentle !== null &&
    !attempt?.gentleIsOpen &&
    (sight.judgement?.correction?.kind === 'depth' || isInGentleForm(practice))
  );
}

/** They have been asked for more than they can give, and it would be asked again. */
export function needsGentleForm(practice: Practice): boolean {
  const { now, stateSince } = practice;
  const cue = wouldHelp(practice) ? plainTrouble(practice) : null;
  if (cue?.kind !== 'correction' || isSpeaking(practice) || isResting(practice)) {
    return false;
  }
  // A moment's hold in between doesn't make it heeded.
  const wasAsked = timesSaid(practice, cue) > 0;
  return (
    wasAsked && !wasSaid(practice, cue, Math.max(stateSince, now - UNHEEDED_DEPTH_MS))
  );
}

/** They went as deep as a cue asked, and have soon sunk back into the gentle form. */
export function isAtTheirLimit(practice: Practice): boolean {
  const cue = practice.sight.judgement?.correction;
  return (
    !!cue &&
    timesSaid(practice, cue) > 0 &&
    isInGentleForm(practice) &&
    wouldHelp(practice)
  );
}

export function openGentleForm(practice: Practice): void {
  const { attempt } = practice;
  practice.attempt = attempt && { ...attempt, gentleIsOpen: true, form: 'gentle' };
}

export function offerGentleForm(practice: Practice): void {
  const { gentle } = currentStep(practice).pose;
  openGentleForm(practice);
  say(
    practice,
    gentle && !isInGentleForm(practice)
      ? { id: 'gentle', kind: 'instruction', text: gentle.line, isHeardOut: true }
      : LINES.gentleIsFine,
  );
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
