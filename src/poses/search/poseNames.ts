import type { LibraryEntry } from '../definition';
import { OTHER_NAMES } from './otherNames';
import { asDigit, bySound, wordsOf } from './spelling';

export interface Name {
  spelling: 'plain' | 'bySound';
  /** The whole name unspaced, and then what is left from each later word. */
  tails: string[];
}

/** The first two are the names that the library shows. */
export function poseNames({ id, sides: [pose] }: LibraryEntry): Name[] {
  const others = OTHER_NAMES[id]?.split(',') ?? [];
  const names = [pose.name, pose.sanskritName, ...others].map((name) =>
    tailsOf(wordsOf(name).map(asDigit)),
  );
  const sanskrit = names.filter(([whole]) => whole?.includes('asana'));
  // This keeps its number as a word, which may be half typed or mistyped.
  const spoken = tailsOf(wordsOf(pose.spokenName));
  return [
    ...[...names, spoken].map((tails): Name => ({ spelling: 'plain', tails })),
    ...sanskrit.map((tails): Name => ({
      spelling: 'bySound',
      tails: tails.map(bySound),
    })),
  ];
}

const tailsOf = (words: string[]) => words.map((_, at) => words.slice(at).join(''));
