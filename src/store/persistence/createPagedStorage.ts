import type { KeyValueStorage } from '../../services/services';
import type { AppState } from '../rootReducer';
import { DEFAULT_SETTINGS } from '../slices/settings';
import { createPageWriter } from './createPageWriter';
import type { SavedData } from './readSavedData';

type PersistedState = Pick<AppState, 'sessions' | 'settings' | 'logs'>;

/**
 * The storage engine under redux-persist. It starts from data that has already been
 * read, because redux-persist answers any failed read by saving its defaults.
 */
export function createPagedStorage(
  storage: KeyValueStorage,
  saved: SavedData,
  onSettled: (succeeded: boolean) => void,
) {
  const { records } = saved;
  const logs = createPageWriter(storage, 'logs', saved);
  const sessions = createPageWriter(storage, 'sessions', saved);
  const settings = createPageWriter(storage, 'settings', saved);
  const setAside = createPageWriter(storage, 'setAside', saved);
  let latest: PersistedState = {
    sessions: records.sessions,
    settings: records.settings[0] ?? DEFAULT_SETTINGS,
    logs: records.logs,
  };
  let mustEraseUnreadLogs = false;
  let queue = Promise.resolve(true);

  async function writeLatest() {
    // Logs first: on a full disk, clearing them makes room for the rest.
    await logs.write(latest.logs);
    if (mustEraseUnreadLogs) {
      await logs.eraseUnread();
      mustEraseUnreadLogs = false;
    }
    await sessions.write(latest.sessions);
    // Untouched defaults would outrank settings that couldn't be read this time.
    await settings.write(latest.settings === DEFAULT_SETTINGS ? [] : [latest.settings]);
    // Last, so that a page is passed over only once its intact records are safe.
    await setAside.write(records.setAside);
  }

  /** Resolves with whether everything handed to `setItem` so far is now stored. */
  function save(): Promise<boolean> {
    queue = queue.then(writeLatest).then(
      () => true,
      () => false,
    );
    void queue.then(onSettled);
    return queue;
  }

  return {
    getItem: async () => latest,
    setItem(_key: string, state: PersistedState) {
      latest = state;
      return save();
    },
    removeItem: () => Promise.reject(new Error('The store is never purged')),
    save,
    eraseUnreadLogsOnNextSave() {
      mustEraseUnreadLogs = true;
    },
  };
}
