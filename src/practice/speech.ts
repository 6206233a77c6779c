import type { Correction } from '../poses/judging/judgement';
import { LINES } from './lines';
import type { Practice } from './state';
import {
  AFTER_INSTRUCTION_MS,
  BETWEEN_CORRECTIONS_MS,
  LONGEST_REMINDER_MS,
  NO_REPEAT_MS,
  REMINDER_STEP_MS,
} from './timing';

const GLANCE_MS = 900;
const READING_MS_PER_LETTER = 45;
/** A voice that never reports the end of a line is given up after this many readings. */
const PATIENCE = 4;

const readingMs = (text: string) => GLANCE_MS + text.length * READING_MS_PER_LETTER;

export const isSpeaking = ({ line, now }: Practice): boolean => now < line.until;

export const wasSaid = (practice: Practice, text: string, since = -Infinity): boolean => {
  const at = practice.saidAt[text];
  return at !== undefined && at >= since;
};

/** Says a line over any other, unless it was only just said. Every line comes by here. */
export function say(practice: Practice, text: string): boolean {
  const { now } = practice;
  if (wasSaid(practice, text, now - NO_REPEAT_MS)) {
    return false;
  }
  const id = practice.line.id + 1;
  practice.line = { id, text, since: now, until: now + PATIENCE * readingMs(text) };
  practice.saidAt = { ...practice.saidAt, [text]: now };
  practice.caption = { id: text, text, joint: null, kind: 'placing' };
  practice.effects = [...practice.effects, { type: 'speak', lineId: id, text }];
  return true;
}

/** Gives a correction once there has been time to act on the one before. */
export function advise(practice: Practice, advice: Correction): void {
  const { lastAdvice, line, now } = practice;
  const times = lastAdvice?.text === advice.text ? lastAdvice.times : 0;
  const waitMs =
    times > 0
      ? Math.min(times * REMINDER_STEP_MS, LONGEST_REMINDER_MS)
      : BETWEEN_CORRECTIONS_MS;
  const justLostHold = line.text === LINES.hold || line.text === LINES.fiveMore;
  const rested = justLostHold || now - line.until >= AFTER_INSTRUCTION_MS;
  const due = !lastAdvice || now - lastAdvice.at >= waitMs;
  if (rested && due && say(practice, advice.text)) {
    practice.lastAdvice = { text: advice.text, at: now, times: times + 1 };
    practice.caption = advice;
  }
}

export function endLine(practice: Practice, lineId: number, aloud: boolean): void {
  const { line, now } = practice;
  if (line.id === lineId && isSpeaking(practice)) {
    practice.line = { ...line, until: aloud ? now : line.since + readingMs(line.text) };
  }
}

export function hush(practice: Practice): void {
  practice.line = { ...practice.line, until: practice.now };
  practice.script = [];
  practice.caption = null;
  practice.effects = [...practice.effects, { type: 'hush' }];
}
