import type { KeyValueStorage } from '../../services/services';
import type { Page } from './format';
import { keyOf } from './pageKeys';
import { printPage } from './pageText';

export async function succeeds(call: () => Promise<unknown>): Promise<boolean> {
  try {
    await call();
    return true;
  } catch {
    return false;
  }
}

/** Stores a page, and notes on it how that went. Never rejects, but may never resolve. */
export async function writePage(storage: KeyValueStorage, page: Page): Promise<void> {
  if (page.isAwaitingAnswer) {
    // That write may land at any time, so it is left a key that no longer counts.
    page.staleKeys.push(keyOf(page));
    page.revision++;
  }
  const { revision, records, damaged } = page;
  // A later revision stays even when it is empty, to outrank the earlier ones.
  const isNeeded = records.length > 0 || damaged.length > 0 || revision > 0;
  page.isAwaitingAnswer = true;
  const isStored = await succeeds(() =>
    isNeeded
      ? storage.setItem(keyOf(page), printPage(page))
      : storage.removeItem(keyOf(page)),
  );
  if (page.revision === revision) {
    page.isAwaitingAnswer = false;
    page.isOwed = !isStored || page.records !== records || page.damaged !== damaged;
  }
  if (!page.isOwed) {
    // Nothing waits for these, and the next launch finds any that are left.
    page.staleKeys.forEach((key) => void succeeds(() => storage.removeItem(key)));
  }
}
