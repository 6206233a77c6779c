/** From 0 to 1, or null when there was nothing to measure. */
export type Share = number | null;

export interface Figure {
  value: Share;
  /** How much it rests on, such as "12.5 s of 2 poses". */
  basis: string;
}

export const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const share = (part: number, whole: number): Share =>
  whole > 0 ? part / whole : null;

export const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

export const mean = (values: number[]): Share => share(sum(values), values.length);

/** The share of these things that pass a test. */
export const shareOf = <Thing>(
  things: Thing[],
  noun: string,
  test: (thing: Thing) => boolean,
): Figure => {
  const { length } = things.filter(test);
  return {
    value: share(length, things.length),
    basis: `${length} of ${counted(things.length, noun)}`,
  };
};

export const percent = (value: Share, digits = 1): string =>
  value === null ? '-' : `${(100 * value).toFixed(digits)}%`;

/** Each different text with how often it occurs, commonest first. */
export function tally(texts: string[]): [text: string, count: number][] {
  const counts = new Map<string, number>();
  texts.forEach((text) => counts.set(text, (counts.get(text) ?? 0) + 1));
  return [...counts].sort((a, b) => b[1] - a[1]);
}
