import { Button } from './Button';
import { ChoiceDialog, type DialogProps } from './ChoiceDialog';

interface Props extends DialogProps {
  confirmLabel: string;
  onConfirm: () => void;
}

export function ConfirmDialog({ confirmLabel, onConfirm, ...dialog }: Props) {
  return (
    <ChoiceDialog {...dialog}>
      <Button kind="danger" label={confirmLabel} onPress={onConfirm} />
    </ChoiceDialog>
  );
}
