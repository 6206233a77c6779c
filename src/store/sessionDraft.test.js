import { durationError, fromDraft, nameError } from './sessionDraft';

describe('a session name', () => {
  it.each(['', '   ', '\u00A0\t\n', '\u200B'])('is needed: %j', (name) => {
    expect(nameError(name, [])).toBe('Enter a name');
  });

  it.each(['a', 'e\u0301', 'ü', '瑜', '🧘', '🧘🏽‍♀️', '👨‍👩‍👧‍👦', '🇮🇳', '🏴󠁧󠁢󠁷󠁬󠁳󠁿', '1️⃣', '👩🏻‍❤️‍💋‍👨🏿'])(
    'may have 40 of %s, but not 41',
    (character) => {
      expect(nameError(` ${character.repeat(40)} `, [])).toBeNull();
      expect(nameError(character.repeat(41), [])).toBe('Use 40 characters or fewer');
    },
  );

  it("can't be one letter under thousands of accents", () => {
    expect(nameError(`a${'\u0301'.repeat(5000)}`, [])).toMatch(/40 characters/);
  });

  it.each([
    ['Morning', ' mORNING '],
    ['Café', 'CAFE\u0301'],
    ['Slow flow', 'Slow\u00A0 flow'],
    ['Straße', 'STRASSE'],
    ['Yin', 'Ｙｉｎ'],
  ])('%j clashes with %j', (name, typed) => {
    expect(nameError(typed, [{ id: 'a', name }])).toMatch(/already have/);
  });

  it('may be kept by each of two sessions that share it, and taken by no third', () => {
    const sessions = [
      { id: 'a', name: 'Morning' },
      { id: 'b', name: 'morning' },
      { id: 'c', name: 'Evening' },
    ];
    expect(nameError('Morning', sessions, 'a')).toBeNull();
    expect(nameError('Morning', sessions, 'b')).toBeNull();
    expect(nameError('Morning', sessions, 'c')).toMatch(/already have/);
  });

  it.each(['Cafe', '__proto__', '<b>${path}</b>', '007'])(
    'stays as typed: %j',
    (name) => {
      expect(nameError(name, [{ name: 'Café' }])).toBeNull();
      expect(fromDraft({ name, items: [] }).name).toBe(name);
    },
  );
});

describe('a hold time', () => {
  it.each([
    ['', null],
    ['  ', null],
    ['10', 10],
    [' 45 ', 45],
    ['045', 45],
    ['４５', 45],
    ['300', 300],
  ])('reads %j as %j', (duration, seconds) => {
    expect(durationError(duration)).toBeNull();
    expect(
      fromDraft({ name: '', items: [{ duration }] }).items[0].durationOverrideSec,
    ).toBe(seconds);
  });

  it.each(['0', '9', '301', '-20', '45.5', '45,0', '4 5', '1e2', '0x20', '45s', '1:30'])(
    'refuses %j',
    (duration) => {
      expect(durationError(duration)).toBe('Enter a whole number from 10 to 300');
    },
  );
});
