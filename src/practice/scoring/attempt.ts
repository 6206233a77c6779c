import type { Judgement } from '../../poses/judging/judgement';
import type { Line } from '../lines';
import type { PlanStep } from '../plan';
import type { PoseResult } from '../practiceLog';
import type { Look } from '../seeing/look';

/** One go at a pose. A pause doesn't end it. */
export interface Attempt {
  beganAt: number;
  soughtMs: number;
  heldMs: number;
  gentleMs: number;
  /** Held since the hold last began, and the most that this has been. */
  unbrokenMs: number;
  longestMs: number;
  heldFrames: number;
  precisionSum: number;
  gentleIsOpen: boolean;
  /** The form being held, or else aimed for. */
  form: Judgement['form'];
  /** What was left of the way in when the latest hold began. */
  unsaid: readonly Line[];
  /** The ids of the tips given, in order. */
  tips: readonly string[];
  /** False once the breath or gaze line is said, or a caution has run into the hold. */
  breathIsOwed: boolean;
  /** By id, what each cue has cost since it was first given. */
  cueCostMs: Readonly<Record<string, number>>;
}

/** A second that only lowers the score costs less than one that doesn't count. */
const TIP_COST = 0.5;

export const createAttempt = (beganAt: number, gentleIsOpen: boolean): Attempt => ({
  beganAt,
  soughtMs: 0,
  heldMs: 0,
  gentleMs: 0,
  unbrokenMs: 0,
  longestMs: 0,
  heldFrames: 0,
  precisionSum: 0,
  gentleIsOpen,
  form: gentleIsOpen ? 'gentle' : 'full',
  unsaid: [],
  tips: [],
  breathIsOwed: true,
  cueCostMs: {},
});

export const credit = (attempt: Attempt, judgement: Judgement, ms: number): Attempt => ({
  ...attempt,
  heldMs: attempt.heldMs + ms,
  gentleMs: attempt.gentleMs + (judgement.form === 'gentle' ? ms : 0),
  unbrokenMs: attempt.unbrokenMs + ms,
  longestMs: Math.max(attempt.longestMs, attempt.unbrokenMs + ms),
  heldFrames: attempt.heldFrames + 1,
  precisionSum: attempt.precisionSum + judgement.precision,
});

export const wasCued = (attempt: Attempt, cueId: string): boolean =>
  cueId in attempt.cueCostMs;

/** Charges a look's time to each fault in it whose cue is on screen, or has been. */
export function charge(attempt: Attempt, look: Look, shownId?: string): Attempt {
  const cueCostMs = { ...attempt.cueCostMs };
  for (const { id } of look.trouble ? [look.trouble] : look.tips) {
    if (id === shownId || wasCued(attempt, id)) {
      cueCostMs[id] = (cueCostMs[id] ?? 0) + look.ms * (look.trouble ? 1 : TIP_COST);
    }
  }
  return { ...attempt, cueCostMs };
}

export function resultOf(
  { pose, targetSec }: PlanStep,
  attempt: Attempt,
  status: PoseResult['status'],
): PoseResult {
  const seconds = (ms: number) => Math.min(targetSec, Math.floor(ms / 100) / 10);
  const heldSec = seconds(attempt.heldMs);
  const costOf = (id: string) => attempt.cueCostMs[id] ?? 0;
  const [costliest] = pose.cues
    .filter(({ id }) => costOf(id) > 0)
    .sort((a, b) => costOf(b.id) - costOf(a.id));

  const result = {
    poseId: pose.id,
    targetSec,
    heldSec,
    score: 0,
    status,
    ...(costliest && { cueId: costliest.id }),
  };
  return heldSec === 0
    ? result
    : {
        ...result,
        score: Math.round((100 * attempt.precisionSum) / attempt.heldFrames),
        ...(attempt.gentleMs > attempt.heldMs / 2 && { gentle: true }),
        ...(pose.kind === 'balance' && { longestHoldSec: seconds(attempt.longestMs) }),
      };
}
