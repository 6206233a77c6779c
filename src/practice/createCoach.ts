import { createSignal, type Signal } from '../createSignal';
import type { Services } from '../services/services';
import { advance } from './advance';
import type { Plan } from './plan';
import { createPractice, type Effect, type Practice, type PracticeEvent } from './state';

export interface Coach {
  current(): Practice;
  send(event: PracticeEvent): void;
  subscribe: Signal<Practice>['subscribe'];
}

/** Runs a practice against a clock and a voice. */
export function createCoach(
  plan: Plan,
  { voice, now, lightTap }: Pick<Services, 'voice' | 'now' | 'lightTap'>,
  { voiceOn, voiceRate }: { voiceOn: boolean; voiceRate: number },
): Coach {
  let practice = createPractice(plan, now());
  const changed = createSignal<Practice>();

  async function perform(effect: Effect) {
    if (effect.type === 'speak') {
      const aloud = await (voiceOn && voice.speak(effect.text, voiceRate));
      send({ type: 'lineEnded', lineId: effect.lineId, aloud });
    } else if (effect.type === 'hush') {
      voice.stop();
    } else {
      voice.chime();
      lightTap();
    }
  }

  function send(event: PracticeEvent) {
    practice = advance(practice, event, now());
    practice.effects.forEach(perform);
    changed.emit(practice);
  }

  return { current: () => practice, send, subscribe: changed.subscribe };
}
