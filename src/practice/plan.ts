import type { PoseDefinition } from '../poses/definition';
import { findPose } from '../poses/library';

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

export function makePlan(items: PlanItem[], speed: number): Plan {
  const steps = items.flatMap(({ poseId, durationOverrideSec }) => {
    const pose = findPose(poseId);
    return pose
      ? { pose, targetSec: targetSecFor(pose, durationOverrideSec, speed) }
      : [];
  });
  return { steps, transitionSec: Math.round(TRANSITION_SEC / speed) };
}

export function plannedMinutes({ steps, transitionSec }: Plan): number {
  const holdSec = steps.reduce((sum, step) => sum + step.targetSec, 0);
  return Math.ceil((holdSec + Math.max(0, steps.length - 1) * transitionSec) / 60);
}
