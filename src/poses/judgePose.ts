import { SEEN_CONFIDENCE, type KeypointName, type PoseFrame } from '../vision/poseFrame';
import { chooseFit } from './chooseFit';
import type { PoseDefinition, PoseView } from './definition';
import { fitRules, type RuleCheck } from './fitRules';
import { pointOf } from './geometry';
import type { Correction, Judgement } from './judgement';
import { TWIN } from './mirror';
import { viewOf } from './viewOf';

const SWITCH_SIDES: Correction = { text: 'Switch sides', joint: null };
const TURN: Record<PoseView, Correction> = {
  front: { text: 'Face the phone', joint: null },
  side: { text: 'Turn side-on', joint: null },
};

/** `previous` is the last frame's judgement of the same pose, and keeps this one steady. */
export function judgePose(
  pose: PoseDefinition,
  frame: PoseFrame,
  previous: Judgement | null,
): Judgement {
  const { reading, matched, checks, unseen } = chooseFit(pose, frame, previous?.reading);
  const joints: Judgement['joints'] = {};
  let worst: RuleCheck | undefined;
  for (const check of checks) {
    joints[check.joint] = check.strain > 1 ? 'off' : (joints[check.joint] ?? 'good');
    if (check.strain > (worst?.strain ?? 1)) {
      worst = check;
    }
  }

  return {
    matched,
    // On the way into a pose, a limb behind its twin is no reason to move the phone.
    unseen: worst ? unseen.filter((name) => !isBehindTwin(frame, name)) : unseen,
    precision:
      checks.filter(({ strain }) => strain <= 0.5).length /
      Math.max(checks.length, pose.rules.length),
    correction: worst ? correctionFor(pose, frame, worst) : null,
    joints,
    reading,
  };
}

const isBehindTwin = (frame: PoseFrame, name: KeypointName): boolean =>
  pointOf(frame.keypoints, TWIN[name]).confidence >= SEEN_CONFIDENCE &&
  viewOf(frame) === 'side';

function correctionFor(
  pose: PoseDefinition,
  frame: PoseFrame,
  { cueId, joint }: RuleCheck,
): Correction | null {
  if (pose.side && pose.halves === 'named' && fitRules(pose, frame, 'mirrored').matched) {
    return SWITCH_SIDES;
  }
  const view = viewOf(frame);
  if (view && view !== pose.view) {
    return TURN[pose.view];
  }
  const cue = pose.cues.find(({ id }) => id === cueId);
  return cue ? { text: cue.text, joint } : null;
}
