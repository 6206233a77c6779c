import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { usePalette } from '../../theme';

/** Fills what the keyboard leaves of the window, which edge to edge never shrinks. */
export function AboveKeyboard({ children }: { children: ReactNode }) {
  const palette = usePalette();
  // Left enabled, it keeps a gap as tall as Android's system bars once the keyboard goes.
  const [keyboardOpen, setKeyboardOpen] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardWillShow', () => setKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidShow', () => setKeyboardOpen(true)),
      Keyboard.addListener('keyboardDidHide', () => setKeyboardOpen(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={keyboardOpen}
      style={[StyleSheet.absoluteFill, { backgroundColor: palette.page }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
