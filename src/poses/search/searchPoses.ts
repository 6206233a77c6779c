import type { LibraryEntry } from '../definition';
import { LIBRARY } from '../library';

const NUMERALS = new Map([
  ['i', '1'],
  ['ii', '2'],
  ['iii', '3'],
]);

/** As in "Tree Pose" and "Downward-Facing Dog". */
const OPTIONAL_WORDS = ['pose', 'facing'];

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

/** Sanskrit names are split in more than one way. */
const unspaced = (name: string): string => withDigits(wordsOf(name)).join('');

/** Sanskrit is spelt as it is written or as it sounds: Vrksasana or Vrikshasana. */
const asWritten = (sanskrit: string): string => sanskrit.replace(/([cs])h|(r)i/g, '$1$2');

/** The entries whose English or Sanskrit name holds every word of the query. */
export function searchPoses(query: string): LibraryEntry[] {
  const words = withDigits(wordsOf(query)).filter(
    // The list shouldn't empty while an optional word is being typed.
    (word, index) => index === 0 || !OPTIONAL_WORDS.some((each) => each.startsWith(word)),
  );
  return LIBRARY.filter(({ sides: [pose] }) => {
    const english = `${unspaced(pose.name)} ${unspaced(pose.spokenName)}`;
    const sanskrit = asWritten(unspaced(pose.sanskritName));
    return words.every(
      (word) => english.includes(word) || sanskrit.includes(asWritten(word)),
    );
  });
}
