import { advance } from '../src/practice/advance';
import { beginPose, startCamera } from '../src/practice/moves';
import type { Plan } from '../src/practice/plan';
import { createPractice, currentStep, type PracticeEvent } from '../src/practice/state';
import { speakingMs } from './speakingMs';

export interface SpokenLine {
  /** For a correction or a tip, the cue's id. */
  id: string;
  kind: 'correction' | 'tip' | 'other';
  text: string;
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
        const cue = currentStep(practice).pose.cues.find((each) => each.text === text);
        speaking = {
          lineId,
          line: {
            id: cue?.id ?? text,
            kind: cue ? 'correction' : 'other',
            text,
            at: now,
            until: now + lineMs(text),
            cutOff: false,
          },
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

  (from === 'seeking' ? beginPose : startCamera)(practice);
  return { send, lines, current: () => practice };
}
