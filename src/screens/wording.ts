import type { PracticeLog } from '../practice/practiceLog';

export const poseCount = (count: number): string =>
  `${count} ${count === 1 ? 'pose' : 'poses'}`;

/** '45 s', '5 min' or '5 min 10 s'. */
export function practiceDuration({ startedAt, endedAt }: PracticeLog): string {
  // The phone's clock can be put back during a practice.
  const totalSec = Math.max(
    0,
    Math.round((Date.parse(endedAt) - Date.parse(startedAt)) / 1000),
  );
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  if (minutes === 0) {
    return `${seconds} s`;
  }
  return seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}
