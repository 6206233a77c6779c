import type { PoseFrame } from '../../vision/poseFrame';
import type { Halves, PoseDefinition } from '../definition';
import { fitRules, type Fit } from './fitRules';
import type { Reading } from './judgement';

interface Choice {
  readings: Reading[];
  merit: (fit: Fit) => number;
  /** How much more merit a reading needs to take over from the last frame's. */
  margin: number;
}

/** Outweighs any strain, so a reading that matches always wins. */
const MATCH_MERIT = 1000;
/** A joint that isn't seen counts like a rule missed by twice its tolerance. */
const UNSEEN_STRAIN = 2;

const CHOICES: Record<Halves, Choice> = {
  named: { readings: ['asWritten'], merit: () => 0, margin: 0 },
  nearer: {
    readings: ['asWritten', 'mirrored'],
    merit: ({ confidence, unseen }) => confidence - unseen.length,
    margin: 0.1,
  },
  either: {
    readings: ['asWritten', 'mirrored', 'armsMirrored', 'legsMirrored'],
    merit: ({ matched, checks, unseen }) =>
      (matched ? MATCH_MERIT : 0) -
      unseen.length * UNSEEN_STRAIN -
      checks.reduce((sum, { strain }) => sum + strain, 0),
    margin: 1,
  },
};

/** The reading of the body that the pose is judged on. */
export function chooseFit(pose: PoseDefinition, frame: PoseFrame, last?: Reading): Fit {
  const { readings, merit, margin } = CHOICES[pose.halves];
  const worth = (fit: Fit) => merit(fit) + (fit.reading === last ? margin : 0);
  return readings
    .map((reading) => fitRules(pose, frame, reading))
    .reduce((best, fit) => (worth(fit) > worth(best) ? fit : best));
}
