import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import { MAX_TEXT_SCALE, radius, type, usePalette } from '../../theme';

export function Field({ style, ...input }: ComponentProps<typeof TextInput>) {
  const palette = usePalette();
  return (
    <TextInput
      mode="outlined"
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      // In landscape, Android would otherwise cover the whole form with its own editor.
      disableFullscreenUI
      outlineStyle={styles.outline}
      style={[styles.input, { backgroundColor: palette.card }, style]}
      {...input}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: radius.control },
  input: { fontSize: type.body.fontSize },
});
