import { changePage, newPage, type Page, type Pages } from './format';
import { listPages } from './pageKeys';
import type { SavedData } from './readSavedData';

/** A session that is only unread or too new isn't among these, since it may yet open. */
const erasablePages = ({ sessions, logs }: Pages): Page[] => [
  ...sessions.filter(({ damaged }) => damaged.length > 0),
  ...logs.filter(({ damaged, fault }) => damaged.length > 0 || fault),
];

/** Whether "Clear all" has anything to erase beyond the practices in History. */
export const hasSetAside = ({ pages, isListed }: SavedData): boolean =>
  !isListed || erasablePages(pages).length > 0;

export function eraseSetAside(pages: Pages): void {
  erasablePages(pages).forEach((page) => changePage(page, { damaged: [] }));
}

export function eraseUnlistedLogs({ logs }: Pages, keys: readonly string[]): void {
  const known = new Set(logs.map(({ name }) => name));
  const unlisted = listPages('logs', keys).filter(({ name }) => !known.has(name));
  logs.unshift(...unlisted.map((address) => newPage(address, [])));
}
