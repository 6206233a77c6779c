const START_UP_MS = 250;
/** About 160 words a minute, which is where system voices sit. */
const MS_PER_LETTER = 68;

/** Roughly how long a speech engine takes over a line. */
export const speakingMs = (text: string, rate: number): number =>
  START_UP_MS + (text.length * MS_PER_LETTER) / rate;
