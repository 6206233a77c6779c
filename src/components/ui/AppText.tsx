import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_TEXT_SCALE, type, usePalette, type Palette } from '../../theme';

interface Props extends TextProps {
  variant?: keyof typeof type;
  tone?: keyof Palette;
}

export function AppText({ variant = 'body', tone = 'ink', style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      style={[type[variant], styles.text, { color: palette[tone] }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, one long word would otherwise stretch its row.
  text: { minWidth: 0 },
});
