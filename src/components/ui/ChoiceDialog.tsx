import { useEffect, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radius, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

export interface DialogProps {
  visible: boolean;
  title: string;
  body: string;
  onCancel: () => void;
}

/** Its children are the choices, as buttons. */
export function ChoiceDialog({
  visible,
  title,
  body,
  onCancel,
  children,
}: DialogProps & { children: ReactNode }) {
  const palette = usePalette();
  useEffect(() => {
    if (visible) {
      Keyboard.dismiss();
    }
  }, [visible]);

  return (
    <Portal>
      <Dialog
        visible={visible}
        onDismiss={onCancel}
        style={[styles.dialog, { backgroundColor: palette.card }]}
      >
        <ScrollView
          role="dialog"
          aria-label={title}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <View style={styles.words}>
            <AppText variant="heading" role="heading">
              {title}
            </AppText>
            <AppText tone="softInk">{body}</AppText>
          </View>
          {children}
          <Button kind="quiet" label="Cancel" onPress={onCancel} />
        </ScrollView>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '92%',
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: radius.card,
  },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  words: { gap: space.sm, marginBottom: space.md },
});
