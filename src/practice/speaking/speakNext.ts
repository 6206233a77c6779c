import type { Practice } from '../state';
import { continueScript } from './announcement';
import { isSpeaking } from './speech';
import { speakWhileHolding } from './whileHolding';
import { speakWhileWaiting } from './whileWaiting';

/** Chooses afresh from how things stand now. No advice waits in a queue to go stale. */
export function speakNext(practice: Practice): void {
  const { state, script } = practice;
  if (state === 'holding' && script[0]?.id !== 'name') {
    speakWhileHolding(practice);
  } else if (state === 'framing' || state === 'seeking') {
    speakWhileWaiting(practice);
  } else if (!isSpeaking(practice)) {
    continueScript(practice);
  }
}
