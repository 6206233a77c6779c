import type { PoseResult, PracticeLog } from '../../practice/practiceLog';
import type { Session, SessionItem } from '../slices/sessions';
import type { Settings } from '../slices/settings';
import type { Kind, RecordOf } from './format';

// Plain predicates rather than yup, since every record is checked at launch.
type Check = (value: unknown) => boolean;

const isObject = (value: unknown): value is object =>
  typeof value === 'object' && value !== null;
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
    isObject(value) && fields.every((field) => checks[field]((value as T)[field]));
}

const rate = between(0.5, 1.5);
const percent = between(0, 100);
const amount = between(0, Number.MAX_SAFE_INTEGER);

const SETTING_CHECKS: Record<string, Check> = {
  speed: rate,
  voiceOn: flag,
  voiceRate: rate,
  cameraFacing: oneOf('front', 'back'),
  overlayOn: flag,
  safetyAcceptedAt: orNull(date),
} satisfies Record<keyof Settings, Check>;

/** Eight years of practice hold 90,000 results, and `shape` is too slow for so many. */
function isResult(value: unknown): boolean {
  const result = (value ?? {}) as Record<keyof PoseResult, unknown>;
  const { status, gentle = false, cueId = '', longestHoldSec = 0 } = result;
  return (
    text(result.poseId) &&
    amount(result.targetSec) &&
    amount(result.heldSec) &&
    percent(result.score) &&
    (status === 'completed' || status === 'skipped' || status === 'stopped') &&
    flag(gentle) &&
    text(cueId) &&
    amount(longestHoldSec)
  );
}

export const isRecord: { [K in Kind]: (value: unknown) => value is RecordOf[K] } = {
  settings: (value): value is Partial<Settings> =>
    isObject(value) &&
    Object.entries(value).every(([name, setting]) => SETTING_CHECKS[name]?.(setting)),
  sessions: shape<Session>({
    id: text,
    name: text,
    items: listOf(
      shape<SessionItem>({
        poseId: text,
        durationOverrideSec: orNull(amount),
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
    results: listOf(isResult),
    poseCount: optional(amount),
    practisedSec: optional(amount),
  }),
  setAside: shape<RecordOf['setAside']>({ id: text, damagedLength: optional(amount) }),
};
