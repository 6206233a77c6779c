import type { Body } from '../body/body';
import type { FormName, PoseDefinition } from '../definition';
import type { AngleRule } from '../rule';
import type { Casting } from './casting';
import { checkRules, fails, isPrecise, type Checked } from './checkRules';

/** How each of a pose's parts fares in each form, in one casting. */
export interface Fit extends Record<FormName, Checked[]> {
  casting: Casting;
}

export const allPass = (parts: Checked[]): boolean => parts.every(({ passes }) => passes);

const isExact = ({ passes, checks }: Checked) =>
  passes && checks.length > 0 && checks.every(({ strain }) => isPrecise(strain));

/** The way that fits best, or else the first, which is the one to correct towards. */
function checkWays(
  [asked = [], ...accepted]: AngleRule[][],
  body: Body,
  casting: Casting,
): Checked {
  const first = checkRules(asked, body, casting);
  if (isExact(first)) {
    return first;
  }
  const all = [first, ...accepted.map((rules) => checkRules(rules, body, casting))];
  return all.find(isExact) ?? all.find(({ passes }) => passes) ?? first;
}

/** When one arm has sunk out of the full form, the other isn't the one to ring. */
function blameLike(full: Checked, eased: Checked): Checked {
  const fault = eased.passes ? undefined : full.checks.find(fails);
  if (!fault?.rule.bothHalves) {
    return eased;
  }
  const { twin, onBothHalves } = fault;
  const checks = eased.checks.map((check) =>
    check.rule.bothHalves ? { ...check, twin, onBothHalves } : check,
  );
  return { ...eased, checks };
}

/** In the gentle form, any part may still be done in full. */
export function fitPose({ parts }: PoseDefinition, body: Body, casting: Casting): Fit {
  const fit: Fit = { casting, full: [], gentle: [] };
  for (const { ways, gentleWays } of parts) {
    const full = checkWays(ways, body, casting);
    const mayEase = gentleWays.length > 0 && !isExact(full);
    const eased = mayEase ? checkWays(gentleWays, body, casting) : full;
    fit.full.push(full);
    fit.gentle.push(!full.passes || isExact(eased) ? blameLike(full, eased) : full);
  }
  return fit;
}
