import { useMemo, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider, ThemeProvider, useTheme } from 'react-native-paper';
import { PaletteContext, palettes, usePalette } from '.';

/** Follows the system's light or dark theme. */
export function AppTheme({ children }: { children: ReactNode }) {
  const dark = useColorScheme() === 'dark';
  return (
    <PaletteContext value={dark ? palettes.dark : palettes.light}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      {/* Given a theme, PaperProvider would stop honouring reduced motion. */}
      <PaperProvider>
        <PaperColours>{children}</PaperColours>
      </PaperProvider>
    </PaletteContext>
  );
}

function PaperColours({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const base = useTheme();
  const theme = useMemo(
    () => ({
      ...base,
      colors: {
        ...base.colors,
        primary: palette.primary,
        onSurface: palette.ink,
        onSurfaceVariant: palette.softInk,
        outline: palette.outline,
        outlineVariant: palette.divider,
        error: palette.danger,
        backdrop: palette.backdrop,
      },
    }),
    [base, palette],
  );
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
