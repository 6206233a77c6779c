import type { SpokenLine } from '../../dev/simulatePractice';

/** Prints when each line starts and ends, in seconds from `zeroMs`. */
export function printTranscript(
  title: string,
  lines: SpokenLine[],
  zeroMs: number,
): void {
  const seconds = (ms: number) => ((ms - zeroMs) / 1000).toFixed(1).padStart(6);
  console.log(`\n${title}`);
  for (const { at, until, text, cutOff } of lines) {
    console.log(`${seconds(at)} ${seconds(until)}  ${text}${cutOff ? ' [cut off]' : ''}`);
  }
}
