import Speech, { type VoiceProps } from '@mhpdev/react-native-speech';
import { Platform } from 'react-native';
import { chooseVoice } from '../chooseVoice';

/** The user's own accent first. Engines list their voices in no fixed order. */
function byAccent(voices: VoiceProps[]): VoiceProps[] {
  const accents = ['en-US', 'en-GB', Intl.DateTimeFormat().resolvedOptions().locale];
  const rank = ({ language }: VoiceProps) => accents.lastIndexOf(language);
  return [...voices].sort(
    (a, b) => rank(b) - rank(a) || (a.identifier < b.identifier ? -1 : 1),
  );
}

/**
 * Resolves with whether there is a voice that we may use. With no engine, Android takes
 * seven seconds to reject, and a second call while its engine starts can deadlock it.
 */
export async function prepareSpeech(): Promise<boolean> {
  const voices = byAccent(await Speech.getAvailableVoices());
  const choice = chooseVoice(
    voices.map((voice) => ({ ...voice, offline: voice.offline ?? ('unknown' as const) })),
  );
  if (choice === 'none') {
    return false;
  }
  const voice = choice === 'default' ? undefined : choice;
  Speech.configure({
    ducking: true,
    language: voice?.language ?? 'en',
    // Every iOS voice is on the device, and some are jokes, so there the system picks.
    voice: Platform.OS === 'android' ? voice?.identifier : undefined,
  });
  return true;
}
