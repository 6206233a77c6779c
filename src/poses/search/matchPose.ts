import { likenessOf, type Likeness } from './likenessOf';
import type { Name } from './poseNames';
import type { Word } from './readQuery';

/** How much of a name excuses a slip. With less, everyday words would pass for names. */
const LETTERS_FOR_SLIP = { inShownName: 4, inShownWord: 5, elsewhere: 7, eachFurther: 4 };
/** With fewer, 'see' and 'wash' sound like Sanskrit. */
const LETTERS_FOR_SOUND = 4;
/** This much of a name excuses a stray word. 'Standing Split' is no forward fold. */
const TELLING_LETTERS = 9;
/** 'Tadasan' is the whole of Tadasana. */
const WHOLE_SHARE = 0.85;

interface Fit extends Likeness {
  /** A slip costs 1, and a spelling by sound half as much. */
  cost: number;
  lettersForSlip: number;
}

const STRAY_WORD: Fit = { cost: 100, slips: 0, letters: 0, lettersForSlip: 0 };

const cheaper = (a: Fit, b: Fit) => (b.cost < a.cost ? b : a);

const total = (fits: Fit[], key: keyof Fit) =>
  fits.reduce((sum, fit) => sum + fit[key], 0);

function placeOf(letters: number, tail: string, { tails, isShown }: Name) {
  const endsWord = [...tails, ''].includes(tail.slice(letters));
  if (!isShown || !endsWord) {
    return 'elsewhere';
  }
  return letters === tails[0]!.length ? 'inShownName' : 'inShownWord';
}

function fitOf(word: Word, name: Name): Fit {
  const isBySound = name.spelling === 'bySound';
  let best = STRAY_WORD;
  for (const tail of name.tails) {
    const likeness = likenessOf(word[name.spelling], tail, word.maxSlips);
    if (likeness && (!isBySound || likeness.letters >= LETTERS_FOR_SOUND)) {
      best = cheaper(best, {
        ...likeness,
        cost: likeness.slips + (isBySound ? 0.5 : 0),
        lettersForSlip: LETTERS_FOR_SLIP[placeOf(likeness.letters, tail, name)],
      });
    }
  }
  return best;
}

function excusesSlips(fits: Fit[]): boolean {
  const furtherSlips = total(fits, 'slips') - 1;
  const letters = total(fits, 'letters') - furtherSlips * LETTERS_FOR_SLIP.eachFurther;
  return fits.every(
    ({ slips, lettersForSlip }) => slips === 0 || letters >= lettersForSlip,
  );
}

/** How well the words, in any order, fit a pose's names. Null if it could be chance. */
export function matchPose(words: Word[], names: Name[]) {
  let best = words.map(() => STRAY_WORD);
  let hasWholeName = false;
  for (const name of names) {
    const fits = words.map((word) => fitOf(word, name));
    best = best.map((fit, at) => cheaper(fit, fits[at]!));
    hasWholeName ||= total(fits, 'letters') >= WHOLE_SHARE * name.tails[0]!.length;
  }

  const excusesStrays =
    !best.includes(STRAY_WORD) ||
    hasWholeName ||
    total(best, 'letters') >= TELLING_LETTERS;
  return excusesSlips(best) && excusesStrays
    ? { cost: total(best, 'cost'), hasWholeName }
    : null;
}
