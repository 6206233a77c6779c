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

/** Nothing waits for this, and the next launch finds any that are left. */
function removeStaleKeys(storage: KeyValueStorage, { staleKeys }: Page): void {
  staleKeys.forEach((key) => void succeeds(() => storage.removeItem(key)));
}

/** Stores a page, and notes on it how that went. Never rejects, but may never resolve. */
export async function writePage(storage: KeyValueStorage, page: Page): Promise<void> {
  if (page.isAwaitingAnswer) {
    // That write may land at any time, so it is left a key that no longer counts.
    page.staleKeys.push(keyOf(page));
    page.revision++;
  }
  const { revision, records, damaged } = page;
  const isEmpty = records.length === 0 && damaged.length === 0;
  if (isEmpty) {
    // These go first, or a full store would have no room to record the deletion.
    removeStaleKeys(storage, page);
  }
  page.isAwaitingAnswer = true;
  const isStored = await succeeds(() =>
    // A later revision stays even when it is empty, to outrank the earlier ones.
    isEmpty && revision === 0
      ? storage.removeItem(keyOf(page))
      : storage.setItem(keyOf(page), printPage(page)),
  );
  if (page.revision === revision) {
    page.isAwaitingAnswer = false;
    page.isOwed = !isStored || page.records !== records || page.damaged !== damaged;
  }
  if (!page.isOwed) {
    removeStaleKeys(storage, page);
  }
}
