import { LINES } from '../lines';
import { fitWarning } from '../seeing/room';
import { FRESH_SIGHT } from '../seeing/sight';
import { announcement } from '../speaking/announcement';
import { hush, say, timesSaid } from '../speaking/speech';
import type { Practice } from '../state';
import { beginWaiting, enter } from './enter';

export function startCamera(practice: Practice): void {
  practice.lastFrame = null;
  practice.view = null;
  practice.sight = FRESH_SIGHT;
  practice.timesSaid = {};
  beginFraming(practice);
}

export function beginFraming(practice: Practice): void {
  beginWaiting(practice, 'framing');
  hush(practice);
}

/** A pose that won't fit is named first, once. "Ready" follows whatever they do about it. */
export function beginCountIn(practice: Practice): void {
  const warning = fitWarning(practice);
  if (warning && timesSaid(practice, warning) === 0) {
    say(practice, warning);
  } else {
    enter(practice, 'countIn');
    say(practice, LINES.ready);
    practice.script = announcement(practice);
  }
}
