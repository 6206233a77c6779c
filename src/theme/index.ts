import { createContext, useContext } from 'react';
import type { TextStyle } from 'react-native';
import { palettes, type Palette } from './palettes';

export { palettes, stage, type Palette } from './palettes';

export const space = {
  xs: 4,
  sm: 8,
  inset: 12,
  md: 16,
  lg: 24,
  xl: 32,
  xxl: 48,
} as const;

export const radius = { small: 10, control: 16, card: 24 } as const;

export const size = {
  target: 48,
  button: 56,
  primary: 64,
  tile: 56,
  row: 72,
  column: 680,
} as const;

export const MAX_TEXT_SCALE = 1.6;

/** For the picture beside something that is switched off. Its words keep their contrast. */
export const OFF_OPACITY = 0.45;

export const type = {
  title: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 22, lineHeight: 28, fontWeight: '600' },
  button: { fontSize: 20, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 18, lineHeight: 26, fontWeight: '400' },
  strong: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  caption: { fontSize: 15, lineHeight: 20, fontWeight: '400' },
  label: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  // The navigator would choose a font of its own.
  tab: { fontSize: 14, lineHeight: 22, fontWeight: '600', fontFamily: 'System' },
  cue: { fontSize: 32, lineHeight: 36, fontWeight: '700', letterSpacing: -0.4 },
  number: {
    fontSize: 56,
    lineHeight: 62,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
  },
} satisfies Record<string, TextStyle>;

export const PaletteContext = createContext<Palette>(palettes.light);

export const usePalette = (): Palette => useContext(PaletteContext);
