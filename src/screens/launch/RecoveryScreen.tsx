import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';
import type { Fault, Kind } from '../../store/persistence/format';
import type { SavedData } from '../../store/persistence/readSavedData';

const PARTS: Record<Kind, string> = {
  sessions: 'sessions',
  logs: 'history',
  settings: 'settings',
  setAside: 'earlier repairs',
};

const CAUSES: Record<Fault, string> = {
  unreadable: "The phone's storage didn't answer.",
  damaged: 'Part of it is damaged.',
  newer: 'Part of it needs a newer version of Plumbline.',
};

interface Props {
  faults: SavedData['faults'];
  onRetry: () => void;
  onContinue: () => void;
}

export function RecoveryScreen({ faults, onRetry, onContinue }: Props) {
  const parts = [...new Set(faults.map(({ kind }) => PARTS[kind]))].join(', ');
  const causes = [...new Set(faults.map(({ fault }) => CAUSES[fault]))].join(' ');
  return (
    <Screen
      footer={
        <>
          <Button label="Try again" onPress={onRetry} />
          <Button kind="quiet" label="Set aside and continue" onPress={onContinue} />
        </>
      }
    >
      <Message
        icon="warning"
        title="Couldn't open all your data"
        body={`${causes}\nAffected: ${parts}.\n\nNothing has been changed. If you continue, what can't be opened is set aside on this phone, and you keep the rest.`}
      />
    </Screen>
  );
}
