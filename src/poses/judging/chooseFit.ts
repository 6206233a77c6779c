import type { Body } from '../body/body';
import type { Halves, PoseDefinition } from '../definition';
import { fitRules, type Fit } from './fitRules';
import type { Casting } from './judgement';

interface Choice {
  castings: Casting[];
  merit: (fit: Fit) => number;
  /** How much more merit a casting needs to take over from the last frame's. */
  margin: number;
}

/** Outweighs any strain, so a casting that matches always wins. */
const MATCH_MERIT = 1000;
/** A joint that isn't seen counts like a rule missed by twice its tolerance. */
const UNSEEN_STRAIN = 2;

const CHOICES: Record<Halves, Choice> = {
  named: { castings: ['asWritten'], merit: () => 0, margin: 0 },
  nearer: {
    castings: ['asWritten', 'mirrored'],
    merit: ({ confidence, unseen }) => confidence - unseen.length,
    margin: 0.1,
  },
  either: {
    castings: ['asWritten', 'mirrored', 'armsMirrored', 'legsMirrored'],
    merit: ({ matched, checks, unseen }) =>
      (matched ? MATCH_MERIT : 0) -
      unseen.length * UNSEEN_STRAIN -
      checks.reduce((sum, { strain }) => sum + strain, 0),
    margin: 1,
  },
};

/** The casting of the body that the pose is judged on. */
export function chooseFit(pose: PoseDefinition, body: Body, last?: Casting): Fit {
  const { castings, merit, margin } = CHOICES[pose.halves];
  const worth = (fit: Fit) => merit(fit) + (fit.casting === last ? margin : 0);
  return castings
    .map((casting) => fitRules(pose, body, casting))
    .reduce((best, fit) => (worth(fit) > worth(best) ? fit : best));
}
