import { distance } from 'fastest-levenshtein';

export interface Likeness {
  /** Letters that are wrong, missing, spare or exchanged with a neighbour. */
  slips: number;
  /** How much of the name has been typed. */
  letters: number;
}

/** How nearly a name starts with what was typed, or null if that takes too many slips. */
export function likenessOf(
  typed: string,
  name: string,
  allowedSlips: number,
): Likeness | null {
  // With the first letter wrong and another too, it is a different word.
  const maxSlips = typed[0] === name[0] ? allowedSlips : Math.min(allowedSlips, 1);
  const text = `${name}pose`;
  // Most names stop here: no slip puts two strings of one length more than 2 apart.
  if (distance(typed, text.slice(0, typed.length)) > 2 * maxSlips) {
    return null;
  }
  const unswapped = withFirstSwapUndone(typed, text);
  let best: Likeness | null = null;
  for (let spare = -maxSlips; spare <= maxSlips; spare++) {
    const start = text.slice(0, typed.length + spare);
    const slips = Math.min(distance(typed, start), 1 + distance(unswapped, start));
    if (slips <= (best?.slips ?? maxSlips)) {
      best = { slips, letters: Math.min(start.length, name.length) };
    }
  }
  return best;
}

/** Levenshtein's distance takes 'chiar' for two slips. */
function withFirstSwapUndone(typed: string, text: string): string {
  const at = typed.split('').findIndex((letter, index) => letter !== text[index]);
  return typed.slice(0, at) + typed.slice(at).replace(/(.)(.)/, '$2$1');
}
