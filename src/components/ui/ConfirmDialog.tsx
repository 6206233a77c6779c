import { StyleSheet } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';
import { radius, space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';

interface Props {
  visible: boolean;
  title: string;
  body: string;
  confirmLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

export function ConfirmDialog(props: Props) {
  const palette = usePalette();
  return (
    <Portal>
      <Dialog
        visible={props.visible}
        onDismiss={props.onCancel}
        style={[styles.dialog, { backgroundColor: palette.card }]}
      >
        <Dialog.Content style={styles.content}>
          <AppText variant="heading" role="heading">
            {props.title}
          </AppText>
          <AppText tone="softInk">{props.body}</AppText>
          <Button kind="danger" label={props.confirmLabel} onPress={props.onConfirm} />
          <Button kind="secondary" label="Cancel" onPress={props.onCancel} />
        </Dialog.Content>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { borderRadius: radius.card },
  content: { gap: space.sm },
});
