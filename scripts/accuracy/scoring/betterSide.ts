import type { SpokenLine } from '../../../dev/simulatePractice';
import type { Run } from '../replay';

export interface Stretch {
  labelledMs: number;
  creditedMs: number;
  /** The corrections and tips that were the last word at some time in it. */
  cues: SpokenLine[];
}

function measureStretch({ moments, lines }: Run, fromMs: number, toMs: number) {
  const totals = { labelledMs: 0, creditedMs: 0, preciseMs: 0 };
  let before = { atMs: 0, heldMs: 0 };
  for (const moment of moments) {
    const overlapMs = Math.min(toMs, moment.atMs) - Math.max(fromMs, before.atMs);
    if (overlapMs > 0) {
      const counted = (moment.heldMs - before.heldMs) / (moment.atMs - before.atMs);
      totals.labelledMs += overlapMs;
      totals.creditedMs += overlapMs * counted;
      totals.preciseMs += overlapMs * moment.precision;
    }
    before = moment;
  }
  const cues = lines.filter(
    ({ kind, at }, index) =>
      (kind === 'correction' || kind === 'tip') &&
      at <= toMs &&
      (lines[index + 1]?.at ?? Infinity) > fromMs,
  );
  return { ...totals, cues };
}

/** A stretch of time on one side: the one held for longer, or else the more precise. */
export function betterSide(runs: Run[], fromMs = 0, toMs = Infinity): Stretch {
  return runs
    .map((run) => measureStretch(run, fromMs, toMs))
    .reduce((a, b) =>
      (Math.round(b.creditedMs - a.creditedMs) || b.preciseMs - a.preciseMs) > 0 ? b : a,
    );
}
