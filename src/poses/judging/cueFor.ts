import type { Body } from '../body/body';
import type { PoseCue } from '../cues/cue';
import type { PoseDefinition } from '../definition';
import { castPoint, type Casting } from './casting';
import type { RuleCheck } from './checkRules';
import { measureAngle } from './measureAngle';

/** The words for one rule's error, and the person's own joint to ring. */
export function cueFor(
  { cues }: PoseDefinition,
  body: Body,
  casting: Casting,
  { rule, cueId, twin, onBothHalves }: RuleCheck,
): PoseCue {
  const written = cues.find(({ id }) => id === cueId)!;
  const { detour, oneSided } = written;

  let cue = oneSided && !onBothHalves ? oneSided[twin ? 'right' : 'left'] : written;
  if (detour) {
    const { deg, missing } = measureAngle(body, casting, detour.angle, twin);
    cue = missing.length === 0 && deg < detour.underDeg ? detour.cue : cue;
  }
  const ringed = cue.joint && castPoint(body, casting, cue.joint, twin);
  const { name } =
    ringed?.sight === 'seen' ? ringed : castPoint(body, casting, rule.joint, twin);
  return { id: cue.id, text: cue.text, purpose: cue.purpose, joint: name };
}
