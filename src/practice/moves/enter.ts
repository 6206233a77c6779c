import type { Practice, PracticeState } from '../state';
import { EXPLAIN_MS } from '../timing';

export function enter(practice: Practice, state: PracticeState): void {
  practice.state = state;
  practice.stateSince = practice.now;
  practice.pauseReason = null;
  practice.lapse = null;
  practice.advisedAt = null;
}

export function beginWaiting(practice: Practice, state: 'framing' | 'seeking'): void {
  enter(practice, state);
  practice.explainAt = practice.now + EXPLAIN_MS;
}
