import {
  SEEN_CONFIDENCE,
  type KeypointName,
  type PoseFrame,
} from '../../vision/poseFrame';
import { chooseCorrection } from './chooseCorrection';
import { chooseFit } from './chooseFit';
import type { PoseDefinition } from '../definition';
import { failures } from './fitRules';
import { pointOf } from '../body/geometry';
import type { Judgement } from './judgement';
import { TWIN } from '../body/mirror';
import { viewOf } from '../body/viewOf';

function isBehindTwin(frame: PoseFrame, name: KeypointName): boolean {
  const { x, y } = pointOf(frame.keypoints, name);
  return (
    Math.min(x, y) > 0 &&
    Math.max(x, y) < 1 &&
    pointOf(frame.keypoints, TWIN[name]).confidence >= SEEN_CONFIDENCE &&
    viewOf(frame) !== 'front'
  );
}

/** `previous` is the last frame's judgement of the same pose, and keeps this one steady. */
export function judgePose(
  pose: PoseDefinition,
  frame: PoseFrame,
  previous: Judgement | null,
): Judgement {
  const fit = chooseFit(pose, frame, previous?.casting);
  const { casting, matched, checks, unseen } = fit;
  const failing = failures(fit);
  const outOfView = unseen.filter((name) => !isBehindTwin(frame, name));
  const correctable = failing.length > 0 || (!matched && outOfView.length === 0);
  const correction = correctable ? chooseCorrection(pose, frame, failing) : null;
  const precise = checks.filter(({ strain }) => strain <= 0.5);

  const joints: Judgement['joints'] = {};
  checks.forEach(({ joint }) => (joints[joint] = 'good'));
  failing.forEach(({ joint }) => (joints[joint] = 'off'));
  if (correction?.joint) {
    joints[correction.joint] = 'off';
  }

  return {
    matched,
    // On the way into a pose, a limb behind its twin is no reason to move the phone.
    unseen: correction ? outOfView : unseen,
    precision: precise.length / Math.max(checks.length, pose.rules.length),
    correction,
    joints,
    casting,
  };
}
