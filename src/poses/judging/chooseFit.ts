import type { Body } from '../body/body';
import type { PoseDefinition } from '../definition';
import { castingsOf, type Casting } from './casting';
import type { Checked } from './checkRules';
import { allPass, fitPose, type Fit } from './fitPose';

/** Outweighs any strain, so a casting that matches always wins. */
const MATCH_MERIT = 1000;
/** A joint that isn't seen counts like a rule missed by twice its tolerance. */
const UNSEEN_STRAIN = 2;
/** How much more merit a casting needs to take over from the last frame's. */
const LOYALTY = 1;

const strainOf = ({ checks, unseen }: Checked) =>
  checks.reduce((sum, { strain }) => sum + strain, unseen.length * UNSEEN_STRAIN);

const meritOf = ({ full, gentle }: Fit) =>
  [full, gentle].filter(allPass).length * MATCH_MERIT -
  full.reduce((sum, part) => sum + strainOf(part), 0);

/** The casting that suits the body best, so that doubt goes in the user's favour. */
export function chooseFit(pose: PoseDefinition, body: Body, last?: Casting): Fit {
  const castings = castingsOf(pose, body);
  const kept = castings.find(
    ({ roles, forward }) => roles === last?.roles && forward === last.forward,
  );
  const keptFit = kept && fitPose(pose, body, kept);
  if (keptFit && allPass(keptFit.full)) {
    return keptFit;
  }
  return castings
    .map((casting) =>
      casting === keptFit?.casting ? keptFit : fitPose(pose, body, casting),
    )
    .map((fit) => ({ fit, merit: meritOf(fit) + (fit === keptFit ? LOYALTY : 0) }))
    .reduce((best, next) => (next.merit > best.merit ? next : best)).fit;
}
