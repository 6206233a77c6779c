import type { SpokenLine } from '../../dev/simulatePractice';

const seconds = (ms: number) => (ms / 1000).toFixed(1).padStart(6);

/** Prints the second at which each line starts and ends, with a paragraph for each pose. */
export function printTranscript(title: string, lines: SpokenLine[]): void {
  console.log(`\n# ${title}`);
  for (const { id, at, until, text, cutOff } of lines) {
    const gap = id === 'name' ? '\n' : '';
    console.log(
      `${gap}${seconds(at)} ${seconds(until)}  ${text}${cutOff ? ' [cut off]' : ''}`,
    );
  }
}
