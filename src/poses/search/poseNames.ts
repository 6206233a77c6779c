import type { LibraryEntry } from '../definition';
import { OTHER_NAMES } from './otherNames';
import { asDigit, bySound, wordsOf } from './spelling';

export interface Name {
  spelling: 'plain' | 'bySound';
  /** The whole name unspaced, and then what is left from each later word. */
  tails: string[];
  /** Whether the pose's row in the library has it, spelt like this. */
  isShown?: boolean;
}

const SANSKRIT = /asana|sthiti/;

const plainName = (words: string[], isShown = false): Name => ({
  spelling: 'plain',
  tails: words.map((_, at) => words.slice(at).join('')),
  isShown,
});

export function poseNames({ id, sides: [pose] }: LibraryEntry): Name[] {
  const shown = [pose.name, pose.sanskritName];
  const others = OTHER_NAMES[id]?.split(',') ?? [];
  const names = [...shown, ...others].map((text) =>
    plainName(wordsOf(text).map(asDigit), shown.includes(text)),
  );
  // This keeps its number as a word, which may be half typed or mistyped.
  const spoken = plainName(wordsOf(pose.spokenName));
  const sounded = names
    .filter(({ tails }) => SANSKRIT.test(tails[0]!))
    .map(({ tails }): Name => ({ spelling: 'bySound', tails: tails.map(bySound) }));
  return [...names, spoken, ...sounded];
}
