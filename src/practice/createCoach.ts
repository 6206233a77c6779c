import { createSignal, type Signal } from '../createSignal';
import type { Services } from '../services/services';
import { advance } from './advance';
import type { Plan } from './plan';
import type { PracticeLog } from './practiceLog';
import { outcomeOf } from './scoring/results';
import {
  createPractice,
  hasBegun,
  type Effect,
  type Practice,
  type PracticeEvent,
} from './state';

export interface Coach {
  current(): Practice;
  send(event: PracticeEvent): void;
  subscribe: Signal<Practice>['subscribe'];
}

export interface Logbook {
  heading: Pick<PracticeLog, 'id' | 'sessionId' | 'sessionName' | 'speed'>;
  /** Is handed the whole log afresh after each pose, and at each pause. */
  save(log: PracticeLog): void;
}

/** Runs a practice against a clock, a voice and somewhere to keep its log. */
export function createCoach(
  plan: Plan,
  { voice, now, lightTap }: Pick<Services, 'voice' | 'now' | 'lightTap'>,
  { voiceOn, voiceRate }: { voiceOn: boolean; voiceRate: number },
  logbook: Logbook,
): Coach {
  let practice = createPractice(plan, now());
  let startedAt: string | undefined;
  const changed = createSignal<Practice>();

  const speak = async (text: string) => voiceOn && voice.speak(text, voiceRate);

  function save() {
    if (startedAt) {
      const endedAt = new Date().toISOString();
      logbook.save({ ...logbook.heading, startedAt, endedAt, ...outcomeOf(practice) });
    }
  }

  async function perform(effect: Effect) {
    if (effect.type === 'speak') {
      const aloud = await speak(effect.line.text).catch(() => false);
      send({ type: 'lineEnded', turn: effect.turn, aloud });
    } else if (effect.type === 'save') {
      save();
    } else if (effect.type === 'hush') {
      voice.stop();
    } else {
      voice.chime();
      lightTap();
    }
  }

  function send(event: PracticeEvent) {
    practice = advance(practice, event, now());
    if (hasBegun(practice)) {
      startedAt ??= new Date().toISOString();
    }
    practice.effects.forEach(perform);
    changed.emit(practice);
  }

  return { current: () => practice, send, subscribe: changed.subscribe };
}
