import {
  FORMAT_VERSION,
  keyPrefix,
  RECORDS_PER_PAGE,
} from '../../src/store/persistence/format';
import { readSavedData } from '../../src/store/persistence/readSavedData';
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

/**
 * The stored values of someone who has accepted the safety notice.
 * @param {{ sessions?: object[], logs?: object[], settings?: object }} data
 */
export function storedValues({ sessions = [], logs = [], settings } = {}) {
  const accepted = { ...DEFAULT_SETTINGS, safetyAcceptedAt: onDay(0), ...settings };
  const values = {};
  for (const [kind, records] of Object.entries({
    sessions,
    logs,
    settings: [accepted],
  })) {
    for (let start = 0; start < records.length; start += RECORDS_PER_PAGE) {
      values[keyPrefix(kind) + (FIRST_DAY_MS + start)] = JSON.stringify({
        version: FORMAT_VERSION,
        records: records.slice(start, start + RECORDS_PER_PAGE),
      });
    }
  }
  return values;
}

export const storageWith = (data) => createFakeStorage(storedValues(data));

/** What the next launch would find. */
export async function readSaved(storage) {
  const { sessions, logs, settings } = (await readSavedData(storage)).records;
  return { sessions, logs, settings: settings[0] };
}
