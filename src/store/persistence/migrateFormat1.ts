import { shallowEqual } from 'react-redux';
import { DEFAULT_SETTINGS } from '../slices/settings';
import { changePage, recordsOn, type Page, type Pages, type RecordOf } from './format';

/**
 * Format 1 copied the neighbours of a misshapen record to another page, and then set
 * theirs aside. The user may since have edited or deleted the copies, so the originals go.
 */
function dropCopiedRecords(pages: Page<{ id: string }>[], setAside: string[]) {
  // A kill could come before the setting aside, and then only the copy shows what was done.
  const seen = new Set<string>();
  const isFirstSighting = ({ id }: { id: string }) => !seen.has(id) && seen.add(id);
  const whole = pages.filter(({ fault }) => !fault);
  const faulty = pages.filter(({ fault }) => fault);
  for (const page of [...faulty, ...whole].reverse()) {
    // A page that is no longer JSON was copied only if it broke afterwards.
    const wasReadable = page.version === 1 || page.records.some(({ id }) => seen.has(id));
    const wasCopied = page.fault && wasReadable && setAside.includes(page.name);
    const records = wasCopied ? [] : page.records.filter(isFirstSighting);
    if (records.length < page.records.length) {
      changePage(page, { records });
    }
  }
}

const holdsNoChoice = (settings: RecordOf['settings']) =>
  shallowEqual({ ...settings, safetyAcceptedAt: null }, DEFAULT_SETTINGS);

/** Format 1 began a new page from the defaults whenever it couldn't read the settings. */
function layerSettings(pages: Pages['settings']) {
  for (const page of pages) {
    page.records = page.records.map((settings) =>
      holdsNoChoice(settings)
        ? { safetyAcceptedAt: settings.safetyAcceptedAt }
        : settings,
    );
    if (page !== pages.at(-1)) {
      // The user has already gone on without it.
      page.fault = null;
    }
  }
}

/** Format 1's records are format 2's as they stand. This mends what its repairs left. */
export function migrateFormat1({ sessions, logs, settings, setAside }: Pages): void {
  const names = recordsOn(setAside)
    .filter(({ damagedLength }) => damagedLength === undefined)
    .map(({ id }) => id);
  dropCopiedRecords(sessions, names);
  dropCopiedRecords(logs, names);
  layerSettings(settings.filter(({ name }) => /\d$/.test(name)));
}
