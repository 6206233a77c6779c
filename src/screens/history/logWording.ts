import {
  completedCount,
  plannedCount,
  type PracticeLog,
} from '../../practice/practiceLog';

/** '45 s', '5 min', '5 min 10 s' or '1 h 5 min'. */
export function duration(totalSec: number): string {
  const seconds = Math.round(totalSec);
  const parts = {
    h: Math.floor(seconds / 3600),
    min: Math.floor(seconds / 60) % 60,
    s: seconds < 3600 ? seconds % 60 : 0,
  };
  const shown = Object.entries(parts).filter(([, count]) => count > 0);
  return shown.map(([unit, count]) => `${count} ${unit}`).join(' ') || '0 s';
}

/** Never rounded up to its target, nor down to nothing beside a score. */
export const secondsHeld = (seconds: number): number =>
  Math.floor(seconds) || Number(seconds.toFixed(1));

/** '1 of 5', or '1' when the log doesn't say how many were planned. */
export function completedShare(log: PracticeLog): string {
  const planned = plannedCount(log);
  return `${completedCount(log)}${planned === null ? '' : ` of ${planned}`}`;
}

export const spokenScore = (score: number | null): string =>
  score === null ? 'no score' : `score ${score}`;
