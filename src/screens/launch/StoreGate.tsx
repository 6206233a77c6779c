import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Provider } from 'react-redux';
import { useServices } from '../../services/services';
import { openStore, type AppStore } from '../../store/openStore';
import {
  nothingRead,
  readSavedData,
  type SavedData,
} from '../../store/persistence/readSavedData';
import { usePalette } from '../../theme';
import { RecoveryScreen } from './RecoveryScreen';

/** After this long the user is offered a way out, while the read carries on. */
const SLOW_READ_MS = 10_000;

/** Shows its children once the saved data is open, or the user has chosen to go on. */
export function StoreGate({ children }: { children: ReactNode }) {
  const palette = usePalette();
  const { storage } = useServices();
  const [attempt, setAttempt] = useState(0);
  const [faulty, setFaulty] = useState<SavedData | null>(null);
  const [store, setStore] = useState<AppStore | null>(null);

  useEffect(() => {
    if (store) {
      return;
    }
    let current = true;
    const timer = setTimeout(() => setFaulty(nothingRead()), SLOW_READ_MS);
    void readSavedData(storage).then(async (saved) => {
      clearTimeout(timer);
      if (current && saved.faults.length > 0) {
        setFaulty(saved);
      } else if (current) {
        setStore(await openStore(storage, saved));
      }
    });
    return () => {
      current = false;
      clearTimeout(timer);
    };
  }, [storage, attempt, store]);

  if (store) {
    return <Provider store={store}>{children}</Provider>;
  }
  if (faulty) {
    const retry = () => {
      setFaulty(null);
      setAttempt(attempt + 1);
    };
    return (
      <RecoveryScreen
        faults={faulty.faults}
        onRetry={retry}
        onContinue={async () => setStore(await openStore(storage, faulty))}
      />
    );
  }
  return (
    <ActivityIndicator
      aria-label="Opening Plumbline"
      size="large"
      color={palette.primary}
      style={StyleSheet.absoluteFill}
    />
  );
}
