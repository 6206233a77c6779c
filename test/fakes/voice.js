import { speakingMs } from '../../dev/speakingMs';

/** Records its lines in `heard`, and takes as long over each as a real voice would. */
export function createFakeVoice() {
  const heard = [];
  return {
    heard,
    speak: jest.fn((text, rate) => {
      heard.push(text);
      return new Promise((resolve) => setTimeout(resolve, speakingMs(text, rate), true));
    }),
    stop: jest.fn(),
    chime: jest.fn(),
  };
}
