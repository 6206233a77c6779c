import { shallowEqual } from 'react-redux';
import type { KeyValueStorage } from '../../services/services';
import { byId, FORMAT_VERSION, keyPrefix, RECORDS_PER_PAGE, type Kind } from './format';
import type { SavedData } from './readSavedData';

/** Keeps the pages of one kind of record up to date. Calls must not overlap. */
export function createPageWriter(storage: KeyValueStorage, kind: Kind, saved: SavedData) {
  const prefix = keyPrefix(kind);
  const pages = saved.pages
    .filter((page) => page.key.startsWith(prefix))
    .map((page) => ({ ...page, stored: true }));
  // The clock keeps new pages off old keys even when the keys couldn't be listed.
  let pageNumber = Math.max(
    Date.now(),
    ...saved.keys.map((key) => Number(key.replace(prefix, '')) || 0),
  );

  function pageWithRoom() {
    const last = pages.at(-1);
    if (last && last.records.length < RECORDS_PER_PAGE) {
      return last;
    }
    const key = prefix + ++pageNumber;
    const page: (typeof pages)[number] = { key, records: [], stored: false };
    pages.push(page);
    return page;
  }

  function layOut(records: object[]) {
    const unplaced = byId(records);
    for (const page of pages) {
      const ids = [...byId(page.records).keys()];
      const current = ids.flatMap((id) => unplaced.get(id) ?? []);
      ids.forEach((id) => unplaced.delete(id));
      page.stored &&= shallowEqual(current, page.records);
      page.records = current;
    }
    for (const record of unplaced.values()) {
      const page = pageWithRoom();
      page.records.push(record);
      page.stored = false;
    }
  }

  return {
    /** Writes the pages that have changed, and any whose last write failed. */
    async write(records: object[]): Promise<void> {
      layOut(records);
      for (const page of pages.filter(({ stored }) => !stored)) {
        if (page.records.length > 0) {
          const value = { version: FORMAT_VERSION, records: page.records };
          await storage.setItem(page.key, JSON.stringify(value));
        } else {
          await storage.removeItem(page.key);
        }
        page.stored = true;
      }
    },

    /** Removes the pages that were set aside or never seen. */
    async eraseUnread(): Promise<void> {
      for (const key of await storage.getAllKeys()) {
        if (key.startsWith(prefix) && !pages.some((page) => page.key === key)) {
          await storage.removeItem(key);
        }
      }
    },
  };
}
