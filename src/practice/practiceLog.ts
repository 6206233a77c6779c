export interface PoseResult {
  poseId: string;
  targetSec: number;
  heldSec: number;
  /** From 0 to 100. A pose that was never held stores 0: see `wasHeld`. */
  score: number;
  status: 'completed' | 'skipped' | 'stopped';
  /** True when most of the time held was in the gentle form. */
  gentle?: boolean;
  /** The cue that cost most, among the pose's `cues`. */
  cueId?: string;
  /** For a balance: the longest that it was held without a break. */
  longestHoldSec?: number;
}

export interface PracticeLog {
  id: string;
  sessionId: string | null;
  sessionName: string;
  startedAt: string;
  endedAt: string;
  speed: number;
  results: PoseResult[];
  /** How many poses were planned, reached or not. Logs from format 1 lack it. */
  poseCount?: number;
  /** The time practised, without pauses. Logs from format 1 lack it. */
  practisedSec?: number;
}

/** A pose that was never held has no score to show. */
export const wasHeld = (result: PoseResult): boolean => result.heldSec > 0;

/** Each pose counts for as long as it was held. */
export function averageScore(results: PoseResult[]): number | null {
  const heldSec = results.reduce((sum, result) => sum + result.heldSec, 0);
  const points = results.reduce((sum, result) => sum + result.score * result.heldSec, 0);
  return heldSec > 0 ? Math.round(points / heldSec) : null;
}

export const completedCount = ({ results }: PracticeLog): number =>
  results.filter(({ status }) => status === 'completed').length;

/** Null for a stopped practice from format 1, which left out the poses not reached. */
export const plannedCount = ({ poseCount, results }: PracticeLog): number | null =>
  poseCount ??
  (results.some(({ status }) => status === 'stopped') ? null : results.length);

/** From start to end, pauses included. The phone's clock can be put back in between. */
export const elapsedSec = ({ startedAt, endedAt }: PracticeLog): number =>
  Math.max(0, (Date.parse(endedAt) - Date.parse(startedAt)) / 1000);
