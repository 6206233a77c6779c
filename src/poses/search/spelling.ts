/** A capital I is often typed as an l or a 1. */
const NUMBERS = [
  /^(i|one|first|1st)$/,
  /^(ii|ll|11|two|second|2nd)$/,
  /^(iii|lll|111|three|third|3rd)$/,
];

/** In lower case, with no accents or punctuation. */
export const wordsOf = (text: string): string[] =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’ʼ`]/g, '')
    .split(/[^a-z\d]+|(\d+(?:st|nd|rd)?|ii+\b)/)
    .filter(Boolean);

export const asDigit = (word: string): string =>
  String(NUMBERS.findIndex((number) => number.test(word)) + 1 || word);

const SAME_SOUND: Record<string, string> = {
  b: 'v',
  w: 'v',
  f: 'p',
  z: 'j',
  x: 'ks',
  e: 'i',
  y: 'i',
  o: 'u',
};

/** Evens out the ways in which Sanskrit is spelt: Vrksasana, Vrikshasana, Vrukshaasana. */
export const bySound = (sanskrit: string): string =>
  sanskrit
    .replace(/([^aeiou])h/g, '$1')
    .replace(/[ao][uw](?![aeiou])/g, 'o')
    .replace(/[bwfzxeyo]/g, (letter) => SAME_SOUND[letter]!)
    .replace(/(.)\1+/g, '$1')
    .replace(/([mv]r)[iu]/g, '$1');
