import type { Body } from '../body/body';
import type { PoseDefinition, PoseView } from '../definition';
import { fitRules, type RuleCheck } from './fitRules';
import { jointNamedIn } from './jointNamedIn';
import type { Correction } from './judgement';
import { mirrorWords } from '../body/mirror';

const TURN: Record<PoseView, string> = { front: 'Face the phone', side: 'Turn side-on' };
const ONE_LIMB = /your (?:left|right) (arm|leg)/;

/** The one thing to say about a frame that doesn't match. `failing` comes worst first. */
export function chooseCorrection(
  pose: PoseDefinition,
  body: Body,
  failing: RuleCheck[],
): Correction | null {
  if (pose.side && pose.halves === 'named' && fitRules(pose, body, 'mirrored').matched) {
    return { text: 'Switch sides', joint: null };
  }
  const view = body.view;
  if (view && view !== pose.view) {
    return { text: TURN[pose.view], joint: null };
  }

  const [worst] = failing;
  const [text, ...otherTexts] = failing.map(
    ({ cueId }) => pose.cues.find(({ id }) => id === cueId)?.text,
  );
  if (!worst || !text) {
    return null;
  }
  const onBothSides = otherTexts.includes(mirrorWords(text));
  return {
    text: onBothSides ? text.replace(ONE_LIMB, 'both $1s') : text,
    joint: jointNamedIn(text, worst.joint, body),
  };
}
