import type { LibraryEntry } from './definition';
import { LIBRARY } from './library';

const NUMERALS = new Map([
  ['i', '1'],
  ['ii', '2'],
  ['iii', '3'],
]);

const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .split(/[\s.,()-]+|(\d+)/)
    .filter(Boolean);

/** On its own, 'i' is only a letter. */
const withDigits = (words: string[]): string[] =>
  words.join() === 'i' ? words : words.map((word) => NUMERALS.get(word) ?? word);

/** Unspaced, since Sanskrit names are split in more than one way. */
const searchText = ({ variants: [pose] }: LibraryEntry): string =>
  [pose.name, pose.spokenName, pose.sanskritName]
    .map((name) => withDigits(wordsOf(name)).join(''))
    .join(' ');

/** The entries whose English or Sanskrit name holds every word of the query. */
export function searchPoses(query: string): LibraryEntry[] {
  const words = withDigits(wordsOf(query)).filter(
    // People add "pose" to any name, and the list shouldn't empty while they type it.
    (word, index) => index === 0 || !'pose'.startsWith(word),
  );
  return LIBRARY.filter((entry) => {
    const text = searchText(entry);
    return words.every((word) => text.includes(word));
  });
}
