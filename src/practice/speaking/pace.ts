/** How quickly lines have been going by. Voices and rates differ, so it is learnt. */
export interface Pace {
  /** False when the latest line could only be shown. */
  isAloud: boolean;
  ms: number;
  letters: number;
}

export const USUAL_PACE: Pace = { isAloud: true, ms: 680, letters: 10 };

/** A voice takes about as long to start as to say this many. */
const START_UP_LETTERS = 4;
const GLANCE_MS = 900;
const READING_MS_PER_LETTER = 45;
/** A voice that never reports the end of a line is given up after this many readings. */
const PATIENCE = 4;

export const readingMs = (text: string): number =>
  GLANCE_MS + text.length * READING_MS_PER_LETTER;

export const longestMs = (text: string): number => PATIENCE * readingMs(text);

export const expectedMs = ({ isAloud, ms, letters }: Pace, text: string): number =>
  isAloud ? ((START_UP_LETTERS + text.length) * ms) / letters : readingMs(text);

export const afterSaying = (pace: Pace, text: string, tookMs: number): Pace => ({
  isAloud: true,
  ms: pace.ms + tookMs,
  letters: pace.letters + START_UP_LETTERS + text.length,
});
