import type { KeypointName } from '../../vision/poseFrame';
import type { Body } from '../body/body';
import { chooseCorrection } from './chooseCorrection';
import { chooseFit } from './chooseFit';
import type { PoseDefinition } from '../definition';
import { failures } from './fitRules';
import { pointOf } from '../body/geometry';
import type { Judgement } from './judgement';
import { TWIN } from '../body/mirror';

function isBehindTwin(body: Body, name: KeypointName): boolean {
  return (
    pointOf(body.points, name).sight === 'hidden' &&
    pointOf(body.points, TWIN[name]).sight === 'seen' &&
    body.view !== 'front'
  );
}

/** `previous` is the last frame's judgement of the same pose, and keeps this one steady. */
export function judgePose(
  pose: PoseDefinition,
  body: Body,
  previous: Judgement | null,
): Judgement {
  const fit = chooseFit(pose, body, previous?.casting);
  const { casting, matched, checks, unseen } = fit;
  const failing = failures(fit);
  const outOfView = unseen.filter((name) => !isBehindTwin(body, name));
  const correctable = failing.length > 0 || (!matched && outOfView.length === 0);
  const correction = correctable ? chooseCorrection(pose, body, casting, failing) : null;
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
