import type { KeyValueStorage } from '../../services/services';
import { createPlacer } from './createPlacer';
import { createSettingsPlacer } from './createSettingsPlacer';
import type { Page } from './format';
import { savedState, type SavedData, type SavedState } from './readSavedData';
import { eraseSetAside, eraseUnlistedLogs } from './setAside';
import { succeeds, writePage } from './writePage';

/** A call that hasn't answered by now counts as failed, until it does answer. */
const TIME_LIMIT_MS = 5000;

/**
 * The storage engine under redux-persist. It takes over pages that have already been
 * read, because redux-persist answers any failed read by saving its defaults.
 */
export function createPagedStorage(
  storage: KeyValueStorage,
  saved: SavedData,
  onSettled: (succeeded: boolean) => void,
) {
  const { pages, isListed, setAside } = saved;
  let latest = savedState(pages);
  const placeSettings = createSettingsPlacer(saved, latest.settings);
  const placeSessions = createPlacer('sessions', pages.sessions);
  const placeLogs = createPlacer('logs', pages.logs);
  createPlacer('setAside', pages.setAside)(setAside);
  let isAskedToErase = false;
  let mustListLogs = false;
  let lastSave = Promise.resolve(true);
  let isSaveWaiting = false;

  const owedPages = () =>
    Object.values<Page[]>(pages).flatMap((list) => list.filter((page) => page.isOwed));
  const isSaved = () => !mustListLogs && owedPages().length === 0;

  function withinTimeLimit(work: Promise<unknown>): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => {
        resolve();
        void work.then(() => isSaved() && onSettled(true));
      }, TIME_LIMIT_MS);
      void work.then(() => resolve(clearTimeout(timer)));
    });
  }

  const write = (owed: Page[]) =>
    withinTimeLimit(Promise.all(owed.map((page) => writePage(storage, page))));

  async function listLogs() {
    eraseUnlistedLogs(pages, await storage.getAllKeys());
    mustListLogs = false;
  }

  async function writeLatest(): Promise<boolean> {
    isSaveWaiting = false;
    placeSessions(latest.sessions);
    placeLogs(latest.logs);
    placeSettings(latest.settings);
    if (isAskedToErase) {
      isAskedToErase = false;
      mustListLogs = !isListed;
      eraseSetAside(pages);
    }
    if (mustListLogs) {
      await withinTimeLimit(succeeds(listLogs));
    }
    const owed = owedPages();
    await write(owed);
    if (owed.some((page) => !page.isOwed)) {
      // In a full store, one that worked may have made room for those that were refused.
      await write(owed.filter((page) => page.isOwed && !page.isAwaitingAnswer));
    }
    const succeeded = isSaved();
    onSettled(succeeded);
    return succeeded;
  }

  /** Resolves with whether everything handed to `setItem` so far is now stored. */
  function save(): Promise<boolean> {
    if (!isSaveWaiting) {
      isSaveWaiting = true;
      lastSave = lastSave.then(writeLatest);
    }
    return lastSave;
  }

  return {
    getItem: async () => latest,
    async setItem(_key: string, state: SavedState) {
      latest = state;
      void save();
    },
    removeItem: () => Promise.reject(new Error('The store is never purged')),
    save,
    eraseSetAsideOnNextSave() {
      isAskedToErase = true;
    },
  };
}
