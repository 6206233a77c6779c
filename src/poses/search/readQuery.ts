import { asDigit, bySound, wordsOf } from './spelling';

/** Words that could go with any pose. */
const FILLERS = wordsOf(
  'a the of and yoga pose poses posture position asan asana stretch exercise left right',
);
const FEWEST_LETTERS = { oneSlip: 3, twoSlips: 7 };
/** Plough, Garland, Crow and Lotus are each a letter from a pose of ours, but no slips. */
const OTHER_POSES = /^(hal|mal|bak|padm)asan/;
/** Nor are these everyday words. */
const OTHER_WORDS = wordsOf(
  'beat boot bout coat goat chain choir chili chill free true stiff stuff blank flank plane plans plant prank fridge cancer danger lounge plunge fountain maintain goodness reserve medication invented',
);
/** Bounds the work that a long paste can cause. */
const MAX = { characters: 80, words: 10 };

export interface Word {
  plain: string;
  bySound: string;
  maxSlips: number;
}

function maxSlipsIn(word: string): number {
  if (
    word.length < FEWEST_LETTERS.oneSlip ||
    OTHER_POSES.test(word) ||
    OTHER_WORDS.includes(word)
  ) {
    return 0;
  }
  // An ending that all names share earns no second slip.
  return word.replace(/asan.*|pose$/, '').length < FEWEST_LETTERS.twoSlips ? 1 : 2;
}

const toWord = (plain: string): Word => ({
  plain,
  bySound: bySound(plain),
  maxSlips: maxSlipsIn(plain),
});

const startsFiller = (word: string) => FILLERS.some((filler) => filler.startsWith(word));

export function readQuery(query: string) {
  const typed = wordsOf(query.trim().slice(0, MAX.characters))
    .slice(0, MAX.words)
    .map(asDigit);
  const telling = typed
    .filter((word) => !FILLERS.includes(word))
    // The list shouldn't change while a filler is being typed.
    .filter((word, at) => at === 0 || !startsFiller(word))
    // 'Planking' and 'lunges' lose their endings.
    .map((word) => word.replace(/(.{3}[^s])(ing|es)$/, '$1'));
  // Word by word, and run together, since spaces may be anywhere or nowhere.
  const readings = typed.length > 1 ? [telling, [typed.join('')]] : [telling];
  return {
    readings: telling.length > 0 ? readings.map((words) => words.map(toWord)) : [],
    isOnlyFillers: typed.length > 0 ? telling.every(startsFiller) : query.trim() === '',
  };
}
