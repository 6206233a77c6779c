import Speech from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import type { Voice } from '../services';
import { playChime } from './playChime';
import { prepareSpeech } from './prepareSpeech';

// Android drops a line without a word when its engine dies, so each line has deadlines.
const START_WITHIN_MS = 3000;
/** About twice what speech takes at the normal rate. */
const END_WITHIN_MS_PER_CHARACTER = 150;

interface Line {
  id?: string;
  onStart(): void;
  onEnd(spoken: boolean): void;
}

/** Android takes a multiple of normal. On iOS normal is 0.5, and the scale is steep. */
const toEngineRate = (rate: number) =>
  Platform.OS === 'ios' ? 0.5 + (rate - 1) * 0.16 : rate;

/** The library queues what it is given, so we give it one line, and one call, at a time. */
export function createVoice(): Voice {
  let engine: 'starting' | 'ready' | 'missing';
  let current: Line | undefined;
  let lastStep: Promise<unknown> = Promise.resolve();

  async function startEngine() {
    engine = 'starting';
    engine = (await prepareSpeech().catch(() => false)) ? 'ready' : 'missing';
  }

  function inTurn(step: () => unknown) {
    lastStep = lastStep.then(step).catch(() => current?.onEnd(false));
  }

  function cutOff(spoken: boolean) {
    if (current) {
      current.onEnd(spoken);
      inTurn(() => Speech.stop());
    }
  }

  function say(text: string, rate: number, resolve: (spoken: boolean) => void) {
    let deadline = setTimeout(() => cutOff(false), START_WITHIN_MS);
    const line: Line = {
      onStart: () => {
        clearTimeout(deadline);
        const lengthMs = (text.length * END_WITHIN_MS_PER_CHARACTER) / rate;
        deadline = setTimeout(() => cutOff(true), START_WITHIN_MS + lengthMs);
      },
      onEnd: (spoken) => {
        clearTimeout(deadline);
        current = undefined;
        resolve(spoken);
      },
    };
    current = line;
    inTurn(async () => {
      if (current === line) {
        line.id = await Speech.speak(text, { rate: toEngineRate(rate) });
      }
    });
  }

  // An event can overtake the answer that carries its line's id, so it takes a turn too.
  const tell = (id: string, news: (line: Line) => void) =>
    inTurn(() => current?.id === id && news(current));
  Speech.onStart(({ id }) => tell(id, (line) => line.onStart()));
  Speech.onFinish(({ id }) => tell(id, (line) => line.onEnd(true)));
  Speech.onStopped(({ id }) => tell(id, (line) => line.onEnd(true)));
  Speech.onError(({ id }) => tell(id, (line) => line.onEnd(false)));
  void startEngine();

  return {
    speak: async (text, rate) => {
      if (engine === 'missing') {
        // The user may have installed a voice since.
        void startEngine();
      }
      cutOff(true);
      return engine === 'ready' && new Promise((resolve) => say(text, rate, resolve));
    },
    stop: () => cutOff(true),
    chime: () => playChime(() => current !== undefined),
  };
}
