import type { PoseCue } from '../cues/cue';
import type { Angle, AngleRule } from '../rule';

/** What to say when the angle is under the target, or over it. One cue serves for both. */
type Advice = { under: PoseCue; over: PoseCue } | PoseCue;

export interface WrittenRule {
  rule: AngleRule;
  cues: PoseCue[];
}

type WrittenWay = WrittenRule | WrittenRule[];

/** A rule, several that pass together, or a choice of those. An empty list leaves it free. */
export type WrittenPart = WrittenWay | { anyOf: WrittenWay[] };

const ruleOf =
  (kind: AngleRule['kind']) =>
  (
    angle: Angle,
    targetDeg: number,
    toleranceDeg: number,
    advice: Advice,
  ): WrittenRule => {
    const { under, over } = 'id' in advice ? { under: advice, over: advice } : advice;
    const ifSeen = kind === 'tip';
    return {
      rule: {
        ...angle,
        kind,
        targetDeg,
        toleranceDeg,
        cueId: under.id,
        overCueId: over.id,
        ifSeen,
      },
      cues: [under, over],
    };
  };

export const safety = ruleOf('safety');
export const shape = ruleOf('shape');
/** How far to bend, fold or reach: what a gentle form may ease. */
export const depth = ruleOf('depth');
export const tip = ruleOf('tip');

/** For a limb that good form can hide. */
export const whenSeen = ({ rule, cues }: WrittenRule): WrittenRule => ({
  rule: { ...rule, ifSeen: true },
  cues,
});

/** The first is asked for, and the others are accepted. */
export const anyOf = (...ways: WrittenWay[]): WrittenPart => ({ anyOf: ways });

export const waysOf = (part: WrittenPart): WrittenRule[][] =>
  ('anyOf' in part ? part.anyOf : [part]).map((way) => [way].flat());
