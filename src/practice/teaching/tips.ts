import { pointOf } from '../../poses/body/geometry';
import { LINES, tipText, type Line } from '../lines';
import { wasCued, type Attempt } from '../scoring/attempt';
import { hasHeld, shareOf } from '../seeing/evidence';
import type { Look } from '../seeing/look';
import { expectedMs } from '../speaking/pace';
import { say, timesSaid } from '../speaking/speech';
import { currentStep, msInState, msLeftToHold, targetMs, type Practice } from '../state';
import {
  BETWEEN_TIPS_MS,
  LAST_SECONDS_MS,
  MENDED_MS,
  SHORTEST_HOLD_FOR_FIVE_MS,
  TIP_MS,
} from '../timing';

const MOST_TIPS = 2;
const MOST_OF_THE_TIME = 0.6;

const showsFault = ({ tips, trouble }: Look, cueId: string) =>
  trouble?.id === cueId || tips.some(({ id }) => id === cueId);

function hasRoomForTip(practice: Practice, given: readonly string[]): boolean {
  const { now, saidAt } = practice;
  return (
    msInState(practice) >= TIP_MS &&
    given.length < MOST_TIPS &&
    given.every((id) => now - (saidAt[id] ?? 0) >= BETWEEN_TIPS_MS)
  );
}

/** No tip starts in the last seconds, or runs into "Five more seconds". */
function isTooLate(practice: Practice, { text }: Line): boolean {
  const mustEnd = targetMs(practice) >= SHORTEST_HOLD_FOR_FIVE_MS;
  const neededMs = mustEnd ? expectedMs(practice.pace, text) : 0;
  return msLeftToHold(practice) - neededMs <= LAST_SECONDS_MS;
}

/** Someone who only just met a depth correction has given all that they have. */
function hasBeenSaidEnough(practice: Practice, attempt: Attempt, id: string): boolean {
  const cue = currentStep(practice).pose.cues.find((each) => each.id === id);
  return (
    attempt.tips.includes(id) ||
    timesSaid(practice, { id }) > 1 ||
    (cue?.purpose === 'deepen' && wasCued(attempt, id))
  );
}

/** Gives the worst lasting tip, if one is due. */
export function giveTip(practice: Practice): boolean {
  const { attempt } = practice;
  const { looks } = practice.sight;
  if (!attempt || !hasRoomForTip(practice, attempt.tips)) {
    return false;
  }
  const cue = looks[0]?.tips.find(
    ({ id }) =>
      !hasBeenSaidEnough(practice, attempt, id) &&
      shareOf(looks, (look) => showsFault(look, id)) >= MOST_OF_THE_TIME,
  );
  if (!cue) {
    return false;
  }
  const tip: Line = {
    id: cue.id,
    kind: 'tip',
    text: tipText(cue.text, currentStep(practice).pose.kind === 'moving'),
    joint: cue.joint,
  };
  if (isTooLate(practice, tip) || !say(practice, tip)) {
    return false;
  }
  practice.attempt = { ...attempt, tips: [...attempt.tips, tip.id] };
  return true;
}

/** Says "Good" once the tip on screen is seen to be mended. */
export function praiseMending(practice: Practice): boolean {
  const { caption: tip, sight } = practice;
  if (tip?.kind !== 'tip') {
    return false;
  }
  const isMended = (look: Look) =>
    look.judgement.matched &&
    !showsFault(look, tip.id) &&
    (!tip.joint || pointOf(look.body.points, tip.joint).sight === 'seen');
  if (!hasHeld(sight.looks, isMended, MENDED_MS)) {
    return false;
  }
  practice.caption = null;
  return say(practice, LINES.good);
}
