import type { Body } from '../body/body';
import type { PoseDefinition } from '../definition';
import type { RuleCheck } from './checkRules';
import { cueFor } from './cueFor';
import { allPass, type Fit } from './fitPose';
import type { Correction } from './judgement';
import { placingCue, wayInCue } from './placingCue';

/** The one thing to say about a body that doesn't match. */
export function chooseCorrection(
  pose: PoseDefinition,
  body: Body,
  fit: Fit,
  worst: RuleCheck | undefined,
  isInView: boolean,
): Correction | null {
  if (!worst && !isInView) {
    return null;
  }
  // Standing the wrong way round hides limbs, so only this advice survives them.
  const placing = allPass(fit.gentle) ? null : placingCue(pose, body);
  if (placing || !worst) {
    const cue = placing ?? wayInCue(pose, body);
    return cue && { ...cue, kind: 'placing' };
  }
  if (!isInView) {
    return null;
  }
  const { id, text, joint } = cueFor(pose, body, fit.casting, worst);
  return { id, text, joint, kind: worst.rule.kind === 'depth' ? 'depth' : 'safety' };
}
