import type { PoseFrame } from '../vision/poseFrame';
import { charge, credit } from './scoring/attempt';
import { hasHeld, isSeen } from './seeing/evidence';
import { lookAt } from './seeing/look';
import { observe } from './seeing/sight';
import { wouldNag } from './speaking/speech';
import type { Practice } from './state';
import { followForm } from './teaching/gentleForm';
import { isResting } from './teaching/rest';
import { EXPLAIN_MS, HEEDED_MS } from './timing';

/** Runs the timer on, in the form that the latest frame shows. */
export function countTime(practice: Practice, ms: number): void {
  const { attempt, sight, now } = practice;
  if (!attempt || !sight.judgement) {
    return;
  }
  practice.attempt = credit(attempt, sight.judgement, ms);
  practice.explainAt = now + EXPLAIN_MS;
  if (attempt.unbrokenMs < HEEDED_MS && practice.attempt.unbrokenMs >= HEEDED_MS) {
    // What was said has been heeded, so it wouldn't be nagging to say it again.
    practice.timesSaid = {};
  }
}

/** Once they are back in view, any further wait needs a reason of its own. */
function dropStaleFraming(practice: Practice): void {
  const { caption, sight, explainAt, now } = practice;
  if (caption?.kind === 'framing' && hasHeld(sight.looks, isSeen)) {
    practice.caption = null;
    if (!wouldNag(practice, caption)) {
      practice.explainAt = Math.min(explainAt, now + EXPLAIN_MS);
    }
  }
}

export function takeFrame(practice: Practice, frame: PoseFrame): void {
  const { attempt, caption, state, now } = practice;
  const keypoints = practice.sideways
    ? frame.keypoints.map((point) => ({ ...point, confidence: 0 }))
    : frame.keypoints;
  const timed = { ...frame, keypoints, timestampMs: now };
  const look = lookAt(practice, timed);
  practice.lastFrame = timed;
  practice.sight = observe(practice.sight, look);

  dropStaleFraming(practice);
  if (attempt && !isResting(practice)) {
    practice.attempt = charge(attempt, look, caption?.id);
  }
  if (state === 'holding' && look.judgement.matched) {
    countTime(practice, look.ms);
    followForm(practice);
  }
}
