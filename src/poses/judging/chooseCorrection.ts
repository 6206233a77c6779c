import type { Body } from '../body/body';
import type { PoseDefinition, PoseView } from '../definition';
import { fitRules, type RuleCheck } from './fitRules';
import { castPoints } from './casting';
import type { Casting, Correction } from './judgement';
import { pointOf } from '../body/geometry';

const TURN: Record<PoseView, string> = { front: 'Face the phone', side: 'Turn side-on' };

/** The one thing to say about a frame that doesn't match. `failing` comes worst first. */
export function chooseCorrection(
  pose: PoseDefinition,
  body: Body,
  casting: Casting,
  failing: RuleCheck[],
): Correction | null {
  if (pose.side && pose.halves === 'named' && fitRules(pose, body, 'mirrored').matched) {
    return { text: 'Switch sides', joint: null };
  }
  const view = body.view;
  if (view && view !== pose.view) {
    return { text: TURN[pose.view], joint: null };
  }

  const [cue, ...others] = failing.map(({ cueId }) =>
    pose.cues.find(({ id }) => id === cueId),
  );
  if (!cue) {
    return null;
  }
  const { both } = cue;
  const { text } =
    both && others.some((other) => other?.both?.id === both.id) ? both : cue;
  return { text, joint: pointOf(castPoints(body, casting), cue.joint).name };
}
