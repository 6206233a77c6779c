import type { Body, BodyPoint } from '../body/body';
import type { AngleRule } from '../rule';
import type { Casting } from './casting';
import { isHand, measureAngle, type Measure } from './measureAngle';

/** Below this, a limb that is less clear than its twin may be the model's guess. */
const PLAINLY_SEEN = 0.65;

export interface RuleCheck {
  rule: AngleRule;
  /** The error divided by the tolerance: over 1, the rule fails. */
  strain: number;
  cueId: string;
  /** Whether the worse half is the one that the rule doesn't name. */
  twin: boolean;
  /** Whether the better half is past half its tolerance too, and the same way. */
  onBothHalves: boolean;
}

export interface Checked {
  /** One for each rule that could be measured. */
  checks: RuleCheck[];
  /** What has to be seen before the others can be. */
  unseen: BodyPoint[];
  passes: boolean;
}

export const fails = ({ rule, strain }: RuleCheck): boolean =>
  strain > 1 && rule.kind !== 'tip';

export const isPrecise = (strain: number): boolean => strain <= 0.5;

/** Positive over the target, and taken the short way round the circle. */
const signedStrain = ({ targetDeg, toleranceDeg }: AngleRule, { deg }: Measure) =>
  (((deg - targetDeg + 540) % 360) - 180) / toleranceDeg;

const clarity = ({ missing, confidence }: Measure) => confidence - missing.length;

function check(rule: AngleRule, near: Measure, far: Measure): RuleCheck {
  const isFarJudged = far.missing.length === 0 && far.confidence >= PLAINLY_SEEN;
  const nearStrain = signedStrain(rule, near);
  const farStrain = isFarJudged ? signedStrain(rule, far) : 0;
  const farIsWorse = Math.abs(farStrain) > Math.abs(nearStrain);
  const worse = farIsWorse ? farStrain : nearStrain;
  const better = farIsWorse ? nearStrain : farStrain;
  return {
    rule,
    strain: Math.abs(worse),
    cueId: (worse > 0 && rule.overCueId) || rule.cueId,
    twin: (farIsWorse ? far : near).twin,
    onBothHalves: !isPrecise(better * Math.sign(worse)),
  };
}

export function checkRules(rules: AngleRule[], body: Body, casting: Casting): Checked {
  const checks: RuleCheck[] = [];
  const unseen: BodyPoint[] = [];
  for (const rule of rules) {
    const named = measureAngle(body, casting, rule);
    const twin = rule.bothHalves ? measureAngle(body, casting, rule, true) : named;
    const near = clarity(twin) > clarity(named) ? twin : named;
    const far = near === named ? twin : named;
    if (near.missing.length === 0) {
      checks.push(check(rule, near, far));
    }
    if (!rule.ifSeen && far.missing.length > 0) {
      // The body may hide the far limb, but the edge of the picture may not.
      const cutOff = far.missing.filter(({ sight }) => sight === 'outside');
      unseen.push(...[...near.missing, ...cutOff].filter(({ name }) => !isHand(name)));
    }
  }
  return { checks, unseen, passes: unseen.length === 0 && !checks.some(fails) };
}
