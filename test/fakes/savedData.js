import { RECORDS_PER_PAGE } from '../../src/store/persistence/format';
import { readSavedData, savedState } from '../../src/store/persistence/readSavedData';
import { DEFAULT_SETTINGS } from '../../src/store/slices/settings';
import { createFakeStorage } from './storage';

const FIRST_DAY_MS = Date.parse('2018-01-01T12:00:00.000Z');
const DAY_MS = 86_400_000;
const onDay = (day, plusMs = 0) =>
  new Date(FIRST_DAY_MS + day * DAY_MS + plusMs).toISOString();

/** Each pose is an id, or part of a SessionItem. */
export const aSession = (name, poses = ['mountain']) => ({
  id: `session-${name}`,
  name,
  items: poses.map((pose) => ({
    durationOverrideSec: null,
    enabled: true,
    ...(typeof pose === 'string' ? { poseId: pose } : pose),
  })),
  createdAt: onDay(0),
  updatedAt: onDay(0),
});

export const aResult = (fields) => ({
  poseId: 'mountain',
  targetSec: 30,
  heldSec: 30,
  score: 80,
  status: 'completed',
  ...fields,
});

/** Five minutes of practice, `day` days after 1 January 2018. */
export const aLog = (day, fields) => ({
  id: `log-${day}`,
  sessionId: null,
  sessionName: `Practice ${day}`,
  startedAt: onDay(day),
  endedAt: onDay(day, 300_000),
  speed: 1,
  results: [aResult()],
  ...fields,
});

export const times = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

const aPage = (version, name, records) => [
  `plumbline:${name}`,
  JSON.stringify({ version, records }),
];

const pagesOf = (version, kind, records, perPage) =>
  times(Math.ceil(records.length / perPage), (n) =>
    aPage(
      version,
      `${kind}:${FIRST_DAY_MS + n}`,
      records.slice(n * perPage, (n + 1) * perPage),
    ),
  );

/**
 * The stored values of someone who has accepted the safety notice.
 * @param {{ sessions?: object[], logs?: object[], settings?: object }} data
 */
export const storedValues = ({ sessions = [], logs = [], settings } = {}) =>
  Object.fromEntries([
    ...pagesOf(2, 'sessions', sessions, RECORDS_PER_PAGE.sessions),
    ...pagesOf(2, 'logs', logs, RECORDS_PER_PAGE.logs),
    ...Object.entries({ safetyAcceptedAt: onDay(0), ...settings }).map(([name, value]) =>
      aPage(2, `settings:${name}`, [{ [name]: value }]),
    ),
  ]);

/** The same, as format 1 stored them. */
export const format1Values = ({ sessions = [], logs = [], settings } = {}) =>
  Object.fromEntries([
    ...pagesOf(1, 'sessions', sessions, 50),
    ...pagesOf(1, 'logs', logs, 50),
    aPage(1, `settings:${FIRST_DAY_MS}`, [
      { ...DEFAULT_SETTINGS, safetyAcceptedAt: onDay(0), ...settings },
    ]),
  ]);

export const storageWith = (data) => createFakeStorage(storedValues(data));

/** What the next launch would find. */
export const readSaved = async (storage) =>
  savedState((await readSavedData(storage)).pages);
