import type { PoseFrame } from '../../vision/poseFrame';
import type { PoseDefinition, PoseView } from '../definition';
import { fitRules, type RuleCheck } from './fitRules';
import { jointNamedIn } from './jointNamedIn';
import type { Correction } from './judgement';
import { mirrorWords } from '../body/mirror';
import { viewOf } from '../body/viewOf';

const TURN: Record<PoseView, string> = { front: 'Face the phone', side: 'Turn side-on' };
const ONE_LIMB = /your (?:left|right) (arm|leg)/;

/** The one thing to say about a frame that doesn't match. `failing` comes worst first. */
export function chooseCorrection(
  pose: PoseDefinition,
  frame: PoseFrame,
  failing: RuleCheck[],
): Correction | null {
  if (pose.side && pose.halves === 'named' && fitRules(pose, frame, 'mirrored').matched) {
    return { text: 'Switch sides', joint: null };
  }
  const view = viewOf(frame);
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
    joint: jointNamedIn(text, worst.joint, frame),
  };
}
