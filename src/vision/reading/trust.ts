import type { Reading } from '../inference';

const MIN_PRESENCE = 0.5;

/** The clarity that a reading needs for each decision about it. */
export const CLARITY = {
  /** So plain that no special framing is needed. */
  easy: 0.75,
  /** Below this, another try often reads the body better. */
  wellRead: 0.62,
  /** Furniture falls short of this, even with what the finder's score adds. */
  newPerson: 0.64,
  /** To take the track from someone else. */
  rival: 0.53,
  /** Someone already followed gets the benefit of the doubt. */
  stillAPerson: 0.47,
  /** In the finder's rough crop. */
  perhapsARival: 0.4,
  perhapsAPerson: 0.3,
};

export function reaches({ landmarks }: Reading, clarity: number): boolean {
  'worklet';
  return landmarks.presence >= MIN_PRESENCE && landmarks.clarity >= clarity;
}

export function isSurelyAPerson(reading: Reading): boolean {
  'worklet';
  return reaches(reading, CLARITY.stillAPerson);
}

export function isWellRead(reading: Reading): boolean {
  'worklet';
  return reaches(reading, CLARITY.wellRead) && reading.landmarks.flaws === 0;
}
