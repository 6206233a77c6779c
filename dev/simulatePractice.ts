import { advance } from '../src/practice/advance';
import type { Plan } from '../src/practice/plan';
import { createPractice, type PracticeEvent } from '../src/practice/state';
import { speakingMs } from './speakingMs';

export interface SpokenLine {
  text: string;
  at: number;
  until: number;
  cutOff: boolean;
}

/** A started practice on simulated time, whose voice takes `lineMs` over each line. */
export function simulatePractice(
  plan: Plan,
  lineMs = (text: string) => speakingMs(text, 1),
) {
  let practice = createPractice(plan, 0);
  let speaking: { lineId: number; line: SpokenLine } | null = null;
  const lines: SpokenLine[] = [];

  function apply(event: PracticeEvent, now: number) {
    practice = advance(practice, event, now);
    for (const effect of practice.effects) {
      if (speaking && effect.type !== 'chime') {
        Object.assign(speaking.line, { until: now, cutOff: true });
        speaking = null;
      }
      if (effect.type === 'speak') {
        const { text, lineId } = effect;
        speaking = {
          lineId,
          line: { text, at: now, until: now + lineMs(text), cutOff: false },
        };
        lines.push(speaking.line);
      }
    }
  }

  function send(event: PracticeEvent, now: number) {
    while (speaking && speaking.line.until <= now) {
      const { lineId, line } = speaking;
      speaking = null;
      apply({ type: 'lineEnded', lineId, aloud: true }, line.until);
    }
    apply(event, now);
  }

  send({ type: 'start' }, 0);
  return { send, lines, current: () => practice };
}
