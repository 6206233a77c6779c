import type { PracticeLog } from '../../practice/practiceLog';
import type { Session } from '../slices/sessions';
import type { Settings } from '../slices/settings';

/** docs/storage.md describes the format, and what to do when it changes. */
export const FORMAT_VERSION = 1;

/** Fifty of the longest logs come to about 0.2 MB. Android can't read back over 2 MB. */
export const RECORDS_PER_PAGE = 50;

export interface RecordOf {
  settings: Settings;
  sessions: Session;
  logs: PracticeLog;
  /** The key of a faulty page that the user has chosen to go on without. */
  setAside: { id: string };
}

export type Kind = keyof RecordOf;

/** One stored value. A record never changes page, so each edit is one atomic write. */
export interface Page<T extends object = object> {
  key: string;
  records: T[];
}

export const keyPrefix = (kind: Kind): string => `plumbline:${kind}:`;

/** The one settings record needs no id. */
export const byId = <T extends object>(records: T[]): Map<unknown, T> =>
  new Map(records.map((record) => ['id' in record ? record.id : null, record]));
