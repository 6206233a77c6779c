import type { PracticeLog } from '../../practice/practiceLog';
import type { Session } from '../slices/sessions';
import type { Settings } from '../slices/settings';

/** docs/storage.md describes the format, and what to do when it changes. */
export const FORMAT_VERSION = 2;

/** Logs share pages, since each key costs a read at launch. */
export const RECORDS_PER_PAGE = { sessions: 1, logs: 25, setAside: 1000 };

export interface RecordOf {
  /** One setting, or in format 1 all of them. */
  settings: Partial<Settings>;
  sessions: Session;
  logs: PracticeLog;
  /** A faulty page that the user has gone on without, and how much of it was damaged. */
  setAside: { id: string; damagedLength?: number };
}

export type Kind = keyof RecordOf;

export type Fault = 'unreadable' | 'damaged' | 'newer';

export interface PageAddress {
  name: string;
  /** Goes up when a write is left unanswered. Only a page's highest revision is read. */
  revision: number;
  /** The keys of its lower revisions. */
  staleKeys: string[];
}

export interface PageContents<T> {
  records: T[];
  /** What is left of the records that can't be opened. */
  damaged: unknown[];
  /** What was wrong with the page at launch. */
  fault: Fault | null;
  /** The format that it was in at launch, unless it had to be read a record at a time. */
  version?: unknown;
}

/** One stored value. A record is never moved or copied, so each edit is one atomic write. */
export interface Page<T = object> extends PageAddress, PageContents<T> {
  /** It has changes that aren't known to be stored. */
  isOwed?: boolean;
  isAwaitingAnswer?: boolean;
}

export type Pages = { [K in Kind]: Page<RecordOf[K]>[] };

export const recordsOn = <T>(pages: Page<T>[]): T[] =>
  pages.flatMap((page) => page.records);

export const newPage = <T>(address: PageAddress, records: T[]): Page<T> => ({
  ...address,
  records,
  damaged: [],
  fault: null,
  isOwed: true,
});

export function changePage<T>(page: Page<T>, change: Partial<PageContents<T>>): void {
  Object.assign(page, change, { isOwed: true });
}
