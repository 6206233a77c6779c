import { advance } from '../src/practice/advance';
import type { Line } from '../src/practice/lines';
import { beginPose } from '../src/practice/moves/hold';
import { startCamera } from '../src/practice/moves/setUp';
import type { Plan } from '../src/practice/plan';
import { createPractice, type PracticeEvent } from '../src/practice/state';
import { speakingMs } from './speakingMs';

/** A correction or a tip has its cue's id. */
export interface SpokenLine extends Line {
  at: number;
  until: number;
  cutOff: boolean;
}

interface Options {
  /** From 'seeking', there is no Camera setup and the first pose isn't announced. */
  from?: 'framing' | 'seeking';
  /** How long the voice takes over a line. */
  lineMs?: (text: string) => number;
}

/** A practice that starts at 0 on simulated time. */
export function simulatePractice(
  plan: Plan,
  { from = 'framing', lineMs = (text) => speakingMs(text, 1) }: Options = {},
) {
  let practice = createPractice(plan, 0);
  let speaking: { turn: number; line: SpokenLine } | null = null;
  const lines: SpokenLine[] = [];

  function apply(event: PracticeEvent, now: number) {
    practice = advance(practice, event, now);
    for (const effect of practice.effects) {
      if (speaking && (effect.type === 'speak' || effect.type === 'hush')) {
        Object.assign(speaking.line, { until: now, cutOff: true });
        speaking = null;
      }
      if (effect.type === 'speak') {
        const { turn, line } = effect;
        const until = now + lineMs(line.text);
        speaking = { turn, line: { ...line, at: now, until, cutOff: false } };
        lines.push(speaking.line);
      }
    }
  }

  function send(event: PracticeEvent, now: number) {
    while (speaking && speaking.line.until <= now) {
      const { turn, line } = speaking;
      speaking = null;
      apply({ type: 'lineEnded', turn, aloud: true }, line.until);
    }
    apply(event, now);
  }

  (from === 'seeking' ? beginPose : startCamera)(practice);
  return { send, lines, current: () => practice };
}
