import type { PoseResult, PracticeLog } from '../../practice/practiceLog';
import type { Session, SessionItem } from '../slices/sessions';
import type { Settings } from '../slices/settings';
import type { Kind, RecordOf } from './format';

// Plain predicates rather than yup: eight years of practice hold 90,000 results, and
// every one is checked at launch.
type Check = (value: unknown) => boolean;

const text: Check = (value) => typeof value === 'string';
const flag: Check = (value) => typeof value === 'boolean';
const date: Check = (value) => typeof value === 'string' && !isNaN(Date.parse(value));

function between(min: number, max: number): Check {
  return (value) => typeof value === 'number' && value >= min && value <= max;
}

function oneOf(...options: unknown[]): Check {
  return (value) => options.includes(value);
}

function orNull(check: Check): Check {
  return (value) => value === null || check(value);
}

function optional(check: Check): Check {
  return (value) => value === undefined || check(value);
}

function listOf(check: Check): Check {
  return (value) => Array.isArray(value) && value.every(check);
}

function shape<T>(checks: Record<keyof T, Check>) {
  const fields = Object.keys(checks) as (keyof T)[];
  return (value: unknown): value is T =>
    typeof value === 'object' &&
    value !== null &&
    fields.every((field) => checks[field]((value as T)[field]));
}

const rate = between(0.5, 1.5);
const seconds = between(0, Number.MAX_SAFE_INTEGER);

export const isRecord: { [K in Kind]: (value: unknown) => value is RecordOf[K] } = {
  settings: shape<Settings>({
    speed: rate,
    voiceOn: flag,
    voiceRate: rate,
    cameraFacing: oneOf('front', 'back'),
    overlayOn: flag,
    safetyAcceptedAt: orNull(date),
  }),
  sessions: shape<Session>({
    id: text,
    name: text,
    items: listOf(
      shape<SessionItem>({
        poseId: text,
        durationOverrideSec: orNull(seconds),
        enabled: flag,
      }),
    ),
    createdAt: date,
    updatedAt: date,
  }),
  logs: shape<PracticeLog>({
    id: text,
    sessionId: orNull(text),
    sessionName: text,
    startedAt: date,
    endedAt: date,
    speed: rate,
    results: listOf(
      shape<PoseResult>({
        poseId: text,
        targetSec: seconds,
        heldSec: seconds,
        score: between(0, 100),
        status: oneOf('completed', 'skipped', 'stopped'),
        gentle: optional(flag),
        cueId: optional(text),
        longestHoldSec: optional(seconds),
      }),
    ),
    poseCount: optional(between(0, Number.MAX_SAFE_INTEGER)),
    practisedSec: optional(seconds),
  }),
  setAside: shape<RecordOf['setAside']>({ id: text }),
};
