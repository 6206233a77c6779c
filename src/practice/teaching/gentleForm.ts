import { LINES } from '../lines';
import { wasHeld } from '../practiceLog';
import { hasHeld, latest, shareOf, trustedTrouble } from '../seeing/evidence';
import { isSpeaking, say, timesSaid, wasSaid } from '../speaking/speech';
import { currentStep, type Practice } from '../state';
import { MENDED_MS, UNHEEDED_DEPTH_MS, VOTE_MS } from '../timing';
import { isResting } from './rest';

/** Whether the pose was gentle when last held, in this practice or else in History. */
export function startsGentle(practice: Practice): boolean {
  const { pose, wasGentle } = currentStep(practice);
  const lastHold = practice.results
    .filter((result) => result.poseId === pose.id && wasHeld(result))
    .at(-1);
  return Boolean(pose.gentle && (lastHold ? lastHold.gentle : wasGentle));
}

export const formInUse = (practice: Practice) =>
  practice.attempt?.form ?? (startsGentle(practice) ? 'gentle' : 'full');

const isInGentleForm = ({ sight }: Practice) =>
  shareOf(latest(sight.looks, VOTE_MS), (look) => look.judgement.isInGentleForm) > 0.5;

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

export function openGentleForm(practice: Practice): void {
  const { attempt } = practice;
  const { gentle } = currentStep(practice).pose;
  if (attempt && gentle) {
    practice.attempt = { ...attempt, gentleIsOpen: true, form: 'gentle' };
    say(
      practice,
      isInGentleForm(practice)
        ? LINES.gentleIsFine
        : { id: 'gentle', kind: 'instruction', text: gentle.line },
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
