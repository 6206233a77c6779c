import { chooseVoice } from '../../src/services/chooseVoice';
import type { Voice } from '../../src/services/services';

const chime = new Audio(require('../../assets/chime.wav'));

const listVoices = () =>
  speechSynthesis
    .getVoices()
    .map((voice) => ({ voice, language: voice.lang, offline: voice.localService }));

// Chromium starts to load its voices at the first request, and answers that with none.
listVoices();

export const webVoice: Voice = {
  speak: (text, rate) =>
    new Promise((resolve) => {
      speechSynthesis.cancel();
      const choice = chooseVoice(listVoices());
      // Browsers say which voices are local, and an unnamed default may not be.
      if (typeof choice === 'string') {
        resolve(false);
        return;
      }
      const line = new SpeechSynthesisUtterance(text);
      line.voice = choice.voice;
      line.lang = choice.language;
      line.rate = rate;
      line.onend = () => resolve(true);
      line.onerror = ({ error }) =>
        resolve(error === 'interrupted' || error === 'canceled');
      speechSynthesis.speak(line);
    }),
  stop: () => speechSynthesis.cancel(),
  chime: () => void chime.play(),
};
