import type { Line } from '../lines';
import { request, type Practice } from '../state';
import { INSTRUCTION_LASTS_MS, NO_REPEAT_MS, REASON_LASTS_MS } from '../timing';
import { afterSaying, longestMs, readingMs } from './pace';

const MOST_TIMES_RUNNING = 3;
const NEVER_DROPPED = ['ready', 'name'];

export const isSpeaking = ({ utterance, now }: Practice): boolean =>
  now < utterance.until;

export const mayCutIn = (practice: Practice): boolean =>
  !isSpeaking(practice) || !practice.utterance.line?.isHeardOut;

export function wasSaid(practice: Practice, { id }: Line, since = -Infinity): boolean {
  const at = practice.saidAt[id];
  return at !== undefined && at >= since;
}

export const wasHeard = (practice: Practice, line: Line, since?: number): boolean =>
  wasSaid(practice, line, since) && !practice.wasCutOff[line.id];

export const timesSaid = (practice: Practice, { id }: Pick<Line, 'id'>): number =>
  practice.timesSaid[id] ?? 0;

export const wouldNag = (practice: Practice, line: Pick<Line, 'id'>): boolean =>
  timesSaid(practice, line) >= MOST_TIMES_RUNNING;

function cutOff(practice: Practice): void {
  const { line } = practice.utterance;
  if (line && isSpeaking(practice)) {
    practice.wasCutOff = { ...practice.wasCutOff, [line.id]: true };
  }
}

/** Says a line over any other, unless it was only just said. Every line comes by here. */
export function say(practice: Practice, line: Line): boolean {
  const { now } = practice;
  const isInstruction = line.kind === 'instruction';
  if (!NEVER_DROPPED.includes(line.id) && wasSaid(practice, line, now - NO_REPEAT_MS)) {
    return false;
  }
  cutOff(practice);
  practice.wasCutOff = { ...practice.wasCutOff, [line.id]: false };
  const turn = practice.utterance.turn + 1;
  practice.utterance = { turn, line, since: now, until: now + longestMs(line.text) };
  practice.knowsItCounts = practice.state === 'holding' && !isInstruction;
  practice.saidAt = { ...practice.saidAt, [line.id]: now };
  practice.timesSaid = {
    ...practice.timesSaid,
    [line.id]: timesSaid(practice, line) + 1,
  };
  if (line.kind !== 'remark') {
    practice.caption = line;
  }
  if (line.kind !== 'remark' && practice.state !== 'holding') {
    practice.explainAt = now + (isInstruction ? INSTRUCTION_LASTS_MS : REASON_LASTS_MS);
  }
  request(practice, { type: 'speak', turn, line });
  return true;
}

/** Not cut off twice running, or someone who hovers at a limit would never hear it all. */
export const sayWhole = (practice: Practice, line: Line): boolean =>
  say(
    practice,
    practice.wasCutOff[line.id] && line.kind !== 'framing'
      ? { ...line, isHeardOut: true }
      : line,
  );

export function endLine(practice: Practice, turn: number, aloud: boolean): void {
  const { utterance, pace, now } = practice;
  const { line, since } = utterance;
  if (line && utterance.turn === turn && isSpeaking(practice)) {
    const until = aloud ? now : since + readingMs(line.text);
    practice.utterance = { ...utterance, until };
    practice.pace = aloud
      ? afterSaying(pace, line.text, now - since)
      : { ...pace, isAloud: false };
  }
}

export function hush(practice: Practice): void {
  cutOff(practice);
  practice.utterance = { ...practice.utterance, line: null, until: practice.now };
  practice.script = [];
  practice.caption = null;
  request(practice, { type: 'hush' });
}
