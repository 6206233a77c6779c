/** From 0 to 1, or null when there was nothing to measure. */
export type Share = number | null;

export const share = (part: number, whole: number): Share =>
  whole > 0 ? part / whole : null;

export const sum = (values: number[]): number => values.reduce((a, b) => a + b, 0);

export const percent = (value: Share, digits = 1): string =>
  value === null ? '-' : `${(100 * value).toFixed(digits)}%`;

/** Each different text with how often it occurs, commonest first. */
export function tally(texts: string[]): [text: string, count: number][] {
  const counts = new Map<string, number>();
  texts.forEach((text) => counts.set(text, (counts.get(text) ?? 0) + 1));
  return [...counts].sort((a, b) => b[1] - a[1]);
}
