import type { SpokenLine } from '../../dev/simulatePractice';

const seconds = (ms: number) => (ms / 1000).toFixed(1).padStart(6);

export function printTranscript(title: string, lines: SpokenLine[]): void {
  console.log(`\n${title}`);
  for (const { at, until, text, cutOff } of lines) {
    console.log(`${seconds(at)} ${seconds(until)}  ${text}${cutOff ? ' [cut off]' : ''}`);
  }
}
