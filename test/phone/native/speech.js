const NO_ENGINE_REJECTS_AFTER_MS = 7000;

/** What the speech library's native side holds, for a test to read and set. */
export const speech = {};

export function resetSpeech(os) {
  const voice = { identifier: 'first', language: 'en-GB' };
  Object.assign(speech, {
    hasEngine: true,
    startsLines: true,
    voices: [os === 'android' ? { ...voice, offline: true } : voice],
    options: { rate: 0.5, ducking: false, language: 'de-DE' },
    queue: [],
    said: [],
    calls: 0,
    callsOpen: 0,
    callsOverlapped: false,
    listeners: {},
  });
}

const emit = (event, { id }) => speech.listeners[event]?.({ id });

function startNext() {
  const [line] = speech.queue;
  if (line && speech.startsLines) {
    speech.said.push(line);
    emit('onStart', line);
  }
}

export function endLine(event = 'onFinish') {
  emit(event, speech.queue.shift());
  startNext();
}

/** Events sent during a call reach JavaScript before its answer does. */
async function call(operation) {
  speech.calls += 1;
  speech.callsOverlapped ||= speech.callsOpen > 0;
  speech.callsOpen += 1;
  try {
    await new Promise((resolve, reject) =>
      speech.hasEngine ? resolve() : setTimeout(reject, NO_ENGINE_REJECTS_AFTER_MS),
    );
    return operation();
  } finally {
    speech.callsOpen -= 1;
  }
}

export const RNSpeech = {
  getConstants: () => ({}),
  getAvailableVoices: () => call(() => speech.voices),
  configure: (options) => Object.assign(speech.options, options),
  speakWithOptions: (text, options) =>
    call(() => {
      const id = `line ${speech.calls}`;
      if (speech.queue.push({ id, text, ...speech.options, ...options }) === 1) {
        startNext();
      }
      return id;
    }),
  stop: () =>
    call(() => {
      const [line] = speech.queue.splice(0);
      return line && emit('onStopped', line);
    }),
  ...Object.fromEntries(
    ['onStart', 'onFinish', 'onStopped', 'onError'].map((event) => [
      event,
      (listener) => (speech.listeners[event] = listener),
    ]),
  ),
};
