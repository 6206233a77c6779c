import { LINES, type Line } from '../lines';
import { hasHeld, isLatest, isSeen, isUnseen } from '../seeing/evidence';
import { outOfViewLine } from '../seeing/framing';
import { wantsLandscape } from '../seeing/room';
import { msEmpty } from '../seeing/sight';
import { hasBegun, type Practice } from '../state';
import { restLine } from '../teaching/rest';
import { FRAMED_MS, LOW_LIGHT_MS, OUT_OF_VIEW_MS, SILENT_SLIPS_MS } from '../timing';
import { advise, explainWait } from './advice';
import { continueScript } from './announcement';
import { isSpeaking, mayCutIn, say, sayWhole, wasSaid } from './speech';

/** How to set the room up, with what needs a hand on the phone first. */
export const setupLines = (practice: Practice): Line[] => [
  ...(wantsLandscape(practice) ? [LINES.landscape] : []),
  ...(hasBegun(practice) ? [] : [LINES.mat]),
];

/** Someone already in view is about to hear "Ready", and has these on screen. */
const setupLine = (practice: Practice) =>
  practice.state === 'framing' && hasHeld(practice.sight.looks, isUnseen)
    ? setupLines(practice).find((line) => !wasSaid(practice, line))
    : undefined;

/** Once in each spell of an empty or dark room. */
function lightHint(practice: Practice): Line | undefined {
  const { sight, sideways, now } = practice;
  const emptyMs = msEmpty(sight);
  const isDue = emptyMs >= LOW_LIGHT_MS && !sideways;
  return isDue && !wasSaid(practice, LINES.moreLight, sight.emptySince ?? now)
    ? LINES.moreLight
    : undefined;
}

/** Once for each loss of the body, it cuts in. After that it is advice like any other. */
function callBackIntoView(practice: Practice): void {
  const { lostAt, looks } = practice.sight;
  const line = outOfViewLine(practice);
  const isNewlyLost =
    lostAt !== null && !wasSaid(practice, line, lostAt - OUT_OF_VIEW_MS);
  // They should hear how to set up before they walk away from the phone.
  const mustWait = practice.state === 'framing' && !mayCutIn(practice);
  if (isNewlyLost && isLatest(looks, isUnseen) && !mustWait) {
    say(practice, line);
  }
}

/** In Camera setup, and while the timer waits for the pose. */
export function speakWhileWaiting(practice: Practice): void {
  const { sight, state, script, now } = practice;
  const holdIsNear = state === 'seeking' && sight.judgement?.matched;
  const readyIsNext = state === 'framing' && hasHeld(sight.looks, isSeen, FRAMED_MS);
  if (readyIsNext || (holdIsNear && now < practice.explainAt)) {
    return;
  }
  callBackIntoView(practice);
  if (script.length > 0) {
    if (!isSpeaking(practice)) {
      continueScript(practice);
    }
    return;
  }
  const remark =
    !isSpeaking(practice) &&
    (setupLine(practice) ?? lightHint(practice) ?? restLine(practice));
  if (remark) {
    sayWhole(practice, remark);
  }
  advise(practice);
  const slipsAddUp = practice.knowsItCounts && practice.slippedMs >= SILENT_SLIPS_MS;
  if (now >= practice.explainAt || slipsAddUp) {
    explainWait(practice);
  }
}
