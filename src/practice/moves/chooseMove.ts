import {
  hasHeld,
  isFaltering,
  isMatch,
  isMismatch,
  isSeen,
  isUnseen,
} from '../seeing/evidence';
import { msEmpty } from '../seeing/sight';
import { mayCutIn } from '../speaking/speech';
import {
  hasBegun,
  isLive,
  isWatching,
  msInState,
  msLeftToHold,
  msUntilPose,
  type Control,
  type Practice,
} from '../state';
import {
  isAtTheirLimit,
  needsGentleForm,
  offerGentleForm,
  openGentleForm,
} from '../teaching/gentleForm';
import { hasBegunToRest, hasTakenSkip } from '../teaching/rest';
import { EMPTY_ROOM_MS, FRAMED_MS, SETTLED_MS } from '../timing';
import { pause, pauseForEmptyRoom, stop } from './breakOff';
import { beginHold, beginPose, beginRest, loseHold } from './hold';
import { completePose, repeatPreviousPose, skipPose } from './moveOn';
import { beginCountIn, beginFraming, startCamera } from './setUp';

type Move = (practice: Practice) => void;

export function pressedMove(practice: Practice, control: Control): Move | null {
  const { state } = practice;
  switch (control) {
    case 'start':
      // Until the first pose there is nothing to resume, so setup starts over unasked.
      return state === 'idle' || (state === 'paused' && !hasBegun(practice))
        ? startCamera
        : null;
    case 'resume':
      return state === 'paused' ? startCamera : null;
    case 'pause':
      return isWatching(state) ? pause : null;
    case 'skip':
      return isLive(state) ? skipPose : null;
    case 'previous':
      return isLive(state) ? repeatPreviousPose : null;
    case 'stop':
      return state === 'finished' ? null : stop;
  }
}

function moveFromSeeking(practice: Practice): Move | null {
  if (hasHeld(practice.sight.looks, isMatch)) {
    return beginHold;
  }
  if (hasTakenSkip(practice)) {
    return skipPose;
  }
  if (hasBegunToRest(practice)) {
    return beginRest;
  }
  return needsGentleForm(practice) ? offerGentleForm : null;
}

function moveFromHolding(practice: Practice): Move | null {
  const { looks } = practice.sight;
  if (msLeftToHold(practice) <= 0) {
    return completePose;
  }
  const isLost =
    hasHeld(looks, isMismatch) ||
    (msInState(practice) >= SETTLED_MS && isFaltering(looks));
  if (!isLost) {
    return null;
  }
  return isAtTheirLimit(practice) ? openGentleForm : loseHold;
}

/** The move that time and the body call for, as against one that a button asks for. */
export function dueMove(practice: Practice): Move | null {
  const { state, sight } = practice;
  if (isWatching(state) && msEmpty(sight) >= EMPTY_ROOM_MS) {
    return pauseForEmptyRoom;
  }
  if ((msUntilPose(practice) ?? Infinity) <= 0) {
    return beginPose;
  }
  switch (state) {
    case 'framing':
      return hasHeld(sight.looks, isSeen, FRAMED_MS) && mayCutIn(practice)
        ? beginCountIn
        : null;
    case 'countIn':
      return hasHeld(sight.looks, isUnseen) ? beginFraming : null;
    case 'seeking':
      return moveFromSeeking(practice);
    case 'holding':
      return moveFromHolding(practice);
    default:
      return null;
  }
}
