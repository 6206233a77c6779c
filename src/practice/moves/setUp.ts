import { LINES } from '../lines';
import { fitWarning } from '../seeing/room';
import { FRESH_SIGHT } from '../seeing/sight';
import { isRolled } from '../seeing/tilt';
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

/** What would spoil a pose is named first, once. "Ready" follows whatever they do. */
export function beginCountIn(practice: Practice): void {
  const warning = [isRolled(practice.tilt) && LINES.level, fitWarning(practice)].find(
    (line) => line && timesSaid(practice, line) === 0,
  );
  if (warning) {
    say(practice, warning);
  } else {
    enter(practice, 'countIn');
    say(practice, LINES.ready);
    practice.script = announcement(practice);
  }
}
