import type { Body } from '../body/body';
import type { PoseDefinition } from '../definition';
import { fails, type RuleCheck } from './checkRules';
import type { Fit } from './fitPose';
import { isOutOfStance, wayInCue } from './placingCue';

/** A strain beyond the reach of someone who only wobbles at a rule's limit. */
const PLAINLY_OUT = 1.15;

const failsPlainly = (check: RuleCheck) => fails(check) && check.strain > PLAINLY_OUT;

/** As against in the pose with a fault, such as a chest that has only drifted round. */
export function isOutOfPose(pose: PoseDefinition, body: Body, { gentle }: Fit): boolean {
  const lost = gentle.filter(
    ({ checks, unseen }) => unseen.length > 0 || checks.some(failsPlainly),
  );
  const needed = lost.flatMap(({ checks }) =>
    checks.filter(failsPlainly).map(({ cueId }) => cueId),
  );
  const hasTurned = body.view !== null && body.view !== pose.view;
  const hasLegsTogether =
    lost.some(({ unseen }) => unseen.length > 0) && wayInCue(pose, body) !== null;
  return (
    isOutOfStance(pose, body) ||
    hasLegsTogether ||
    (hasTurned && lost.length > 1) ||
    pose.outWhen.some((ids) => ids.every((id) => needed.includes(id)))
  );
}
