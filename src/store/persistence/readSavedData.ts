import type { KeyValueStorage } from '../../services/services';
import type { AppState } from '../rootReducer';
import { DEFAULT_SETTINGS } from '../slices/settings';
import { recordsOn, type Fault, type Kind, type Pages, type RecordOf } from './format';
import { migrateFormat1 } from './migrateFormat1';
import { keyOf, listPages } from './pageKeys';
import { parsePage } from './pageText';
import { isRecord } from './recordChecks';

export interface SavedData {
  pages: Pages;
  /** False when not even the keys could be read, so that there may be other pages. */
  isListed: boolean;
  /** Every faulty page, to be stored once the user goes on. */
  setAside: RecordOf['setAside'][];
  /** What the user hasn't yet agreed to go on without. */
  faults: { kind: Kind; fault: Fault }[];
}

export type SavedState = Pick<AppState, 'sessions' | 'settings' | 'logs'>;

export const savedState = ({ sessions, logs, settings }: Pages): SavedState => ({
  sessions: recordsOn(sessions),
  logs: recordsOn(logs),
  settings: Object.assign({}, DEFAULT_SETTINGS, ...recordsOn(settings)),
});

export const nothingRead = (): SavedData => ({
  pages: { sessions: [], logs: [], settings: [], setAside: [] },
  isListed: false,
  setAside: [],
  faults: [
    { kind: 'sessions', fault: 'unreadable' },
    { kind: 'logs', fault: 'unreadable' },
    { kind: 'settings', fault: 'unreadable' },
  ],
});

function findFaults(pages: Pages): Pick<SavedData, 'setAside' | 'faults'> {
  const agreements = recordsOn(pages.setAside);
  const setAside: SavedData['setAside'] = [];
  const faults: SavedData['faults'] = [];
  for (const kind of Object.keys(pages) as Kind[]) {
    for (const { name, damaged, fault } of pages[kind]) {
      if (!fault) {
        continue;
      }
      // Further damage to a page that was set aside is asked about again.
      const { length } = JSON.stringify(damaged);
      const agreed = agreements.find(
        ({ id, damagedLength = length }) => id === name && damagedLength === length,
      );
      setAside.push(agreed ?? { id: name, damagedLength: length });
      if (!agreed) {
        faults.push({ kind, fault });
      }
    }
  }
  return { setAside, faults };
}

/** Never writes and never rejects, so it is safe to try again at any time. */
export async function readSavedData(storage: KeyValueStorage): Promise<SavedData> {
  const keys = await storage.getAllKeys().catch(() => null);
  if (!keys) {
    return nothingRead();
  }
  const read = <K extends Kind>(kind: K) =>
    Promise.all(
      listPages(kind, keys).map(async (address) => {
        const text = await storage.getItem(keyOf(address)).catch(() => null);
        const contents = parsePage<RecordOf[K]>(text, isRecord[kind]);
        // Writing a page again is what removes its lower revisions.
        const isOwed = !contents.fault && address.staleKeys.length > 0;
        return { ...address, ...contents, isOwed };
      }),
    );
  const [sessions, logs, settings, setAside] = await Promise.all([
    read('sessions'),
    read('logs'),
    read('settings'),
    read('setAside'),
  ]);
  const pages = { sessions, logs, settings, setAside };
  migrateFormat1(pages);
  return { pages, isListed: true, ...findFaults(pages) };
}
