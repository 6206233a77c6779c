// Coming out of a pose, and moving on from one without touching the phone.
import { LINES, type Line } from '../lines';
import { hasHeld, isLatest, isMoving, isSeen, latest, shareOf } from '../seeing/evidence';
import type { Look } from '../seeing/look';
import { wasHeard } from '../speaking/speech';
import { currentStep, isSkipOffered, msInState, type Practice } from '../state';
import { BALANCE_REST_MS, GESTURE_MS, RESTING_MS, STEADY_MS } from '../timing';

const hasLeftPose = ({ judgement }: Look) => judgement.hasLeftPose;
const showsGesture = (look: Look) => look.asksToSkip;
const isBalance = (practice: Practice) => currentStep(practice).pose.kind === 'balance';

/** They held the pose, came out of it and haven't started back. It may have hurt. */
export function isResting({ lapse, sight }: Practice): boolean {
  const seen = lapse ? sight.looks.filter(isSeen) : [];
  return (
    isLatest(seen, hasLeftPose) || shareOf(latest(seen, RESTING_MS), hasLeftPose) >= 0.5
  );
}

/** A slip has turned out to be a rest. Someone who is walking off isn't resting. */
export const hasBegunToRest = (practice: Practice): boolean =>
  practice.lapse === 'slip' &&
  hasHeld(practice.sight.looks, hasLeftPose, RESTING_MS) &&
  !isMoving(practice.sight.looks) &&
  (!isBalance(practice) || msInState(practice) >= BALANCE_REST_MS);

export const isGesturing = (practice: Practice): boolean =>
  latest(practice.sight.looks, STEADY_MS).some(showsGesture);

export const hasTakenSkip = (practice: Practice): boolean =>
  isSkipOffered(practice) && hasHeld(practice.sight.looks, showsGesture, GESTURE_MS);

/** Each of these is heard once in a pose. */
export function restLine(practice: Practice): Line | undefined {
  const { attempt, lapse, sight } = practice;
  const steppedDown = lapse && isBalance(practice) && hasHeld(sight.looks, hasLeftPose);
  // "Rest" would sound odd to someone who has just got up from one.
  const kindWord =
    currentStep(practice).pose.kind === 'resting'
      ? LINES.takeYourTime
      : LINES.restIfNeeded;
  return [
    ...(steppedDown ? [LINES.takeYourTime] : []),
    ...(lapse === 'rest' ? [kindWord] : []),
    ...(isSkipOffered(practice) && sight.lostAt === null ? [LINES.offerSkip] : []),
  ].find((line) => !wasHeard(practice, line, attempt?.beganAt));
}
