import type { PoseResult } from '../practiceLog';
import { currentStep, type Practice } from '../state';
import { createAttempt, resultOf } from './attempt';

/**
 * The longer hold wins, then the full form, then the score, and then the later. A pose
 * that was never completed is marked by how it was last left.
 */
function better(earlier: PoseResult, later: PoseResult): PoseResult {
  const lead =
    earlier.heldSec - later.heldSec ||
    Number(!earlier.gentle) - Number(!later.gentle) ||
    earlier.score - later.score;
  const status = earlier.status === 'completed' ? earlier.status : later.status;
  return lead > 0 ? { ...earlier, status } : later;
}

/** The results, were the current pose left now. */
export function resultsWith(
  practice: Practice,
  status: PoseResult['status'],
): PoseResult[] {
  const { position, now } = practice;
  const attempt = practice.attempt ?? createAttempt(now, false);
  const result = resultOf(currentStep(practice), attempt, status);
  const results = [...practice.results];
  results[position] = better(results[position] ?? result, result);
  return results;
}

/** What Stop would log now, so that a save is true even if nothing follows it. */
export const outcomeOf = (practice: Practice) => ({
  results: practice.attempt ? resultsWith(practice, 'stopped') : [...practice.results],
  poseCount: practice.plan.steps.length,
  practisedSec: Math.round(practice.practisedMs / 1000),
});
