import type { Body } from '../body/body';
import { pointOf } from '../body/geometry';
import { TWIN } from '../body/mirror';
import { castPoint, type Casting } from './casting';
import { fails, type RuleCheck } from './checkRules';
import type { Correction, Judgement } from './judgement';

/** A joint is off if any rule fails at it, or if it is the one being corrected. */
export function markJoints(
  body: Body,
  casting: Casting,
  checks: RuleCheck[],
  correction: Correction | null,
): Judgement['joints'] {
  const joints: Judgement['joints'] = {};
  for (const check of checks) {
    const { rule, twin, onBothHalves } = check;
    const { name } = castPoint(body, casting, rule.joint, twin);
    const isOnMidline = rule.joint in body.midline;
    joints[name] = fails(check) ? 'off' : (joints[name] ?? 'good');

    const other = pointOf(body.points, TWIN[name]);
    if ((isOnMidline || rule.bothHalves) && other.sight === 'seen') {
      const isOff = fails(check) && (isOnMidline || onBothHalves);
      joints[other.name] = isOff ? 'off' : (joints[other.name] ?? 'good');
    }
  }
  if (correction?.joint) {
    joints[correction.joint] = 'off';
  }
  return joints;
}
