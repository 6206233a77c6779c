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

/** A pose that was never held has no score to show or to average. */
export const wasHeld = (result: PoseResult): boolean => result.heldSec > 0;

export function averageScore(results: PoseResult[]): number | null {
  const held = results.filter(wasHeld);
  if (held.length === 0) {
    return null;
  }
  return Math.round(held.reduce((sum, result) => sum + result.score, 0) / held.length);
}
