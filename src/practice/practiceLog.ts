export interface PoseResult {
  poseId: string;
  targetSec: number;
  heldSec: number;
  /** From 0 to 100. A pose that was never held stores 0: see `wasHeld`. */
  score: number;
  status: 'completed' | 'skipped' | 'stopped';
}

export interface PracticeLog {
  id: string;
  sessionId: string | null;
  sessionName: string;
  startedAt: string;
  endedAt: string;
  speed: number;
  results: PoseResult[];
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
