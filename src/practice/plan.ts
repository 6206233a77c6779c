import type { PoseDefinition } from '../poses/definition';
import { findPose } from '../poses/library';
import { wasHeld, type PracticeLog } from './practiceLog';

const MIN_TARGET_SEC = 5;
const MAX_TARGET_SEC = 600;
const TRANSITION_SEC = 8;

export interface PlanItem {
  poseId: string;
  durationOverrideSec: number | null;
}

export interface PlanStep {
  pose: PoseDefinition;
  targetSec: number;
  /** Whether the pose's last hold in History was gentle. */
  wasGentle?: boolean;
}

export interface Plan {
  steps: PlanStep[];
  transitionSec: number;
}

export function targetSecFor(
  pose: PoseDefinition,
  durationOverrideSec: number | null,
  speed: number,
): number {
  const seconds = Math.round((durationOverrideSec ?? pose.idealDurationSec) / speed);
  return Math.min(MAX_TARGET_SEC, Math.max(MIN_TARGET_SEC, seconds));
}

/** `history` comes oldest first. */
export function makePlan(
  items: PlanItem[],
  speed: number,
  history: PracticeLog[] = [],
): Plan {
  const wasGentle = new Map<string, boolean | undefined>();
  for (const { results } of history) {
    results
      .filter(wasHeld)
      .forEach(({ poseId, gentle }) => wasGentle.set(poseId, gentle));
  }
  const steps = items.flatMap(({ poseId, durationOverrideSec }) => {
    const pose = findPose(poseId);
    return pose
      ? {
          pose,
          targetSec: targetSecFor(pose, durationOverrideSec, speed),
          wasGentle: wasGentle.get(poseId),
        }
      : [];
  });
  return { steps, transitionSec: Math.round(TRANSITION_SEC / speed) };
}

export function plannedMinutes({ steps, transitionSec }: Plan): number {
  const holdSec = steps.reduce((sum, step) => sum + step.targetSec, 0);
  return Math.ceil((holdSec + Math.max(0, steps.length - 1) * transitionSec) / 60);
}
