import type { PointName } from './body/body';

export interface Angle {
  joint: PointName;
  /** 'plumb' is a virtual point straight above the joint. */
  from: PointName | 'plumb';
  to: PointName;
  /**
   * With a sign the angle runs right round the circle, so that a sag and a pike differ:
   * 1 turns the way that the body faces, and -1 the other way.
   */
  sign?: 1 | -1;
  /** It names the left half, and is measured on each half that is plainly seen. */
  bothHalves?: boolean;
}

/** In the order of correction. A tip counts in the score and never stops the timer. */
export const RULE_KINDS = ['safety', 'shape', 'depth', 'tip'] as const;

export interface AngleRule extends Angle {
  kind: (typeof RULE_KINDS)[number];
  targetDeg: number;
  toleranceDeg: number;
  cueId: string;
  /** Said instead of `cueId` when the angle is over the target. */
  overCueId?: string;
  /** For what good form can hide: the rule applies only while its points are seen. */
  ifSeen?: boolean;
}

/** One thing that a teacher looks at, such as the arms. */
export interface Part {
  /** Each is a set of rules that pass together. Corrections lead to the first. */
  ways: AngleRule[][];
  /** Empty where the gentle form changes nothing. */
  gentleWays: AngleRule[][];
}
