import { likenessOf, type Likeness } from './likenessOf';
import type { Name } from './poseNames';
import type { Word } from './readQuery';

/** A slip costs 1, as does a spelling by sound. */
const STRAY_WORD = { cost: 100, slips: 0, letters: 0 };
/** With fewer letters to each slip, everyday words would pass for names. */
const LETTERS_PER_SLIP = { wholeName: 4, partOfName: 5 };
/** This much of a name excuses a stray word. 'Standing Split' is no forward fold. */
const TELLING_LETTERS = 9;
/** 'Tadasan' is the whole of Tadasana. */
const WHOLE_SHARE = 0.85;

type Fit = Likeness & { cost: number };

const cheaper = (a: Fit, b: Fit) => (b.cost < a.cost ? b : a);

const total = (fits: Fit[], key: keyof Fit) =>
  fits.reduce((sum, fit) => sum + fit[key], 0);

function fitOf(word: Word, { spelling, tails }: Name): Fit {
  let best = STRAY_WORD;
  for (const tail of tails) {
    const likeness = likenessOf(word[spelling], tail, word.maxSlips);
    if (likeness) {
      const cost = likeness.slips + Number(spelling === 'bySound');
      best = cheaper(best, { ...likeness, cost });
    }
  }
  return best;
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

  const letters = total(best, 'letters');
  const excusesSlips =
    letters >=
    total(best, 'slips') * LETTERS_PER_SLIP[hasWholeName ? 'wholeName' : 'partOfName'];
  const excusesStrays =
    !best.includes(STRAY_WORD) || hasWholeName || letters >= TELLING_LETTERS;
  return excusesSlips && excusesStrays
    ? { cost: total(best, 'cost'), hasWholeName }
    : null;
}
