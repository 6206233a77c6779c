import { palettes } from './palettes';

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((digits) => {
    const level = parseInt(digits, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

const on = (inks, grounds) =>
  inks.flatMap((ink) => grounds.map((ground) => [ink, ground]));

describe.each(Object.entries(palettes))(
  'the %s palette meets WCAG AA',
  (_name, palette) => {
    const contrast = (...names) => {
      const levels = names.map((name) => luminance(palette[name]) + 0.05);
      return Math.max(...levels) / Math.min(...levels);
    };

    it.each([
      ...on(
        ['ink', 'softInk', 'primary', 'danger'],
        ['page', 'card', 'tint', 'pressed', 'dangerTint'],
      ),
      ['onPrimary', 'primary'],
      ['onDanger', 'danger'],
    ])('for %s text on %s', (ink, ground) => {
      expect(contrast(ink, ground)).toBeGreaterThanOrEqual(4.5);
    });

    it.each(['page', 'card'])("for a control's outline on %s", (ground) => {
      expect(contrast('outline', ground)).toBeGreaterThanOrEqual(3);
    });
  },
);
