interface VoiceDescription {
  /** A language tag, such as en-GB. */
  language: string;
  offline: boolean | 'unknown';
}

const ENGLISH = /^eng?([-_]|$)/i;

/**
 * Picks the first English voice known to be offline, or else the first that doesn't say.
 * With neither, the engine's own default is safe only if it lists no network voice.
 */
export function chooseVoice<T extends VoiceDescription>(
  voices: readonly T[],
): T | 'default' | 'none' {
  const english = voices.filter(({ language }) => ENGLISH.test(language));
  return (
    english.find(({ offline }) => offline === true) ??
    english.find(({ offline }) => offline === 'unknown') ??
    (voices.some(({ offline }) => offline === false) ? 'none' : 'default')
  );
}
