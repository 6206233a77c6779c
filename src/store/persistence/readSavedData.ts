import type { KeyValueStorage } from '../../services/services';
import {
  byId,
  FORMAT_VERSION,
  keyPrefix,
  type Kind,
  type Page,
  type RecordOf,
} from './format';
import { isRecord } from './recordChecks';

export type Fault = 'unreadable' | 'damaged' | 'newer';

export interface SavedData {
  /** Every intact record, those from damaged pages included. */
  records: { [K in Kind]: RecordOf[K][] };
  keys: readonly string[];
  /** The pages that were read whole. No other stored value may be written over. */
  pages: Page[];
  /** What the user hasn't yet agreed to go on without. */
  faults: { kind: Kind; fault: Fault }[];
}

export const NOTHING_READ: SavedData = {
  records: { settings: [], sessions: [], logs: [], setAside: [] },
  keys: [],
  pages: [],
  faults: [
    { kind: 'sessions', fault: 'unreadable' },
    { kind: 'logs', fault: 'unreadable' },
    { kind: 'settings', fault: 'unreadable' },
  ],
};

function parsePage<K extends Kind>(
  kind: K,
  json: string | null,
): { records: RecordOf[K][]; fault: Fault | null } {
  if (json === null) {
    return { records: [], fault: 'unreadable' };
  }
  try {
    const page: { version: number; records: unknown[] } = JSON.parse(json);
    if (page.version !== FORMAT_VERSION) {
      return { records: [], fault: page.version > FORMAT_VERSION ? 'newer' : 'damaged' };
    }
    const records = page.records.filter(isRecord[kind]);
    // Or the first change would wait for Immer to freeze the whole history, deeply.
    records.forEach(Object.freeze);
    return { records, fault: records.length < page.records.length ? 'damaged' : null };
  } catch {
    return { records: [], fault: 'damaged' };
  }
}

/** Never writes and never rejects, so it is safe to try again at any time. */
export async function readSavedData(storage: KeyValueStorage): Promise<SavedData> {
  const keys = await storage.getAllKeys().catch(() => null);
  if (!keys) {
    return NOTHING_READ;
  }
  const pages: Page[] = [];
  const faults: SavedData['faults'] = [];
  const setAside: RecordOf['setAside'][] = [];

  const read = async <K extends Kind>(kind: K, agreed: RecordOf['setAside'][]) => {
    const ofKind = keys.filter((key) => key.startsWith(keyPrefix(kind))).sort();
    const found = await Promise.all(
      // Any earlier settings were set aside, and have since been chosen afresh.
      (kind === 'settings' ? ofKind.slice(-1) : ofKind).map(async (key) => ({
        key,
        ...parsePage(kind, await storage.getItem(key).catch(() => null)),
      })),
    );
    const rescued: RecordOf[K][] = [];
    const whole: RecordOf[K][] = [];
    for (const { key, records, fault } of found) {
      if (!fault) {
        pages.push({ key, records });
        whole.push(...records);
        continue;
      }
      setAside.push({ id: key });
      if (!agreed.some(({ id }) => id === key)) {
        faults.push({ kind, fault });
        rescued.push(...records);
      }
    }
    // A record that was rescued before may have been edited since.
    return [...byId([...rescued, ...whole]).values()];
  };

  const agreed = await read('setAside', []);
  const sessions = await read('sessions', agreed);
  const logs = await read('logs', agreed);
  const settings = await read('settings', agreed);
  sessions.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  logs.sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt));
  return { records: { settings, sessions, logs, setAside }, keys, pages, faults };
}
