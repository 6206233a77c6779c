import type { KeypointName } from '../../vision/poseFrame';
import type { Body } from '../body/body';
import type { AngleRule, PoseDefinition } from '../definition';
import { measureAngle, pointOf } from '../body/geometry';
import type { Casting } from './judgement';
import { castPoints } from './casting';

export interface RuleCheck {
  rule: AngleRule;
  /** The person's own joint, whichever part it played. */
  joint: KeypointName;
  /** The error divided by the tolerance: over 1, the rule fails. */
  strain: number;
  cueId: string;
}

export interface Fit {
  casting: Casting;
  matched: boolean;
  /** One for each rule whose keypoints are seen. */
  checks: RuleCheck[];
  unseen: KeypointName[];
  /** The mean over the required keypoints. */
  confidence: number;
}

export const cueIdFor = (rule: AngleRule, errorDeg: number): string =>
  (errorDeg > 0 && rule.overCueId) || rule.cueId;

/** Holds one casting of the body against a pose's rules. */
export function fitRules(pose: PoseDefinition, body: Body, casting: Casting): Fit {
  const points = castPoints(body, casting);
  const isSeen = (name: KeypointName | 'plumb') =>
    name === 'plumb' || pointOf(points, name).sight === 'seen';

  const checks = [...pose.rules, ...pose.rulesIfSeen]
    .filter(({ from, joint, to }) => isSeen(from) && isSeen(joint) && isSeen(to))
    .map((rule) => {
      const errorDeg = measureAngle(points, rule) - rule.targetDeg;
      return {
        rule,
        joint: pointOf(points, rule.joint).name,
        strain: Math.abs(errorDeg) / rule.toleranceDeg,
        cueId: cueIdFor(rule, errorDeg),
      };
    });
  const required = pose.requiredKeypoints.map((name) => pointOf(points, name));
  const unseen = required.filter(({ sight }) => sight !== 'seen').map(({ name }) => name);

  return {
    casting,
    matched: unseen.length === 0 && checks.every(({ strain }) => strain <= 1),
    checks,
    unseen,
    confidence:
      required.reduce((sum, point) => sum + point.confidence, 0) / required.length,
  };
}

/** The rules that are seen to fail, worst first. */
export const failures = ({ checks }: Fit): RuleCheck[] =>
  checks.filter(({ strain }) => strain > 1).sort((a, b) => b.strain - a.strain);
