import type { PoseDefinition } from '../poses/definition';
import type { Correction, Judgement } from '../poses/judging/judgement';
import { measureBody } from '../poses/body/measureBody';
import { judgePose } from '../poses/judging/judgePose';
import type { PoseFrame } from '../vision/poseFrame';
import { MAX_FRAME_GAP_MS, OUT_OF_VIEW_MS, STEADY_MS } from './timing';

const DIM_CONFIDENCE = 0.3;
/** Long enough to outvote a 300 ms jump to a passer-by. */
const VOTE_MS = 800;

/** It lasts as long as frames bear it out, however much time has passed since. */
interface Streak {
  value: boolean;
  since: number;
  until: number;
}

/** What the camera has shown of the current pose, and for how long. */
export interface Sight {
  /** Null while no frames arrive. */
  judgement: Judgement | null;
  matched: Streak;
  seen: Streak;
  dim: Streak;
  /** When the body was given up as out of view; null once it is steadily back. */
  lostAt: number | null;
  recentCorrections: { text: string; at: number }[];
}

const extend = (streak: Streak, value: boolean, now: number): Streak => ({
  value,
  since: streak.value === value ? streak.since : now,
  until: now,
});

export const hasBeen = (streak: Streak, value: boolean, forMs: number) =>
  streak.value === value && streak.until - streak.since >= forMs;

export function freshSight(now: number): Sight {
  const notYet = { value: false, since: now, until: now };
  return {
    judgement: null,
    matched: notYet,
    seen: notYet,
    dim: notYet,
    lostAt: null,
    recentCorrections: [],
  };
}

export function observe(sight: Sight, pose: PoseDefinition, frame: PoseFrame): Sight {
  const now = frame.timestampMs;
  const judgement = judgePose(pose, measureBody(frame), { previous: sight.judgement });
  const confidence =
    frame.keypoints.reduce((sum, point) => sum + point.confidence, 0) /
    frame.keypoints.length;
  const seen = extend(sight.seen, judgement.unseen.length === 0, now);

  let { lostAt } = sight;
  if (hasBeen(seen, true, STEADY_MS)) {
    lostAt = null;
  } else if (!seen.value && now - seen.since > OUT_OF_VIEW_MS) {
    lostAt ??= now;
  }

  const recentCorrections = sight.recentCorrections.filter(
    ({ at }) => now - at < VOTE_MS,
  );
  if (judgement.correction) {
    recentCorrections.push({ text: judgement.correction.text, at: now });
  }

  return {
    judgement,
    matched: extend(sight.matched, judgement.matched, now),
    seen,
    dim: extend(sight.dim, confidence < DIM_CONFIDENCE, now),
    lostAt,
    recentCorrections,
  };
}

/** Once frames stop, nothing that the last one showed is taken to be still true. */
export function expire(sight: Sight, frameAt: number, now: number): Sight {
  if (now - frameAt <= MAX_FRAME_GAP_MS) {
    return sight;
  }
  const broken = (streak: Streak) => ({ ...extend(streak, false, frameAt), until: now });
  return {
    ...sight,
    judgement: null,
    matched: broken(sight.matched),
    seen: broken(sight.seen),
  };
}

/** The latest frame's correction, unless recent frames outvote it or limbs are hidden. */
export function trustedCorrection({
  judgement,
  recentCorrections,
}: Sight): Correction | null {
  const correction = judgement?.correction;
  // Standing the wrong way round hides limbs, so only that advice survives them.
  if (!correction || (correction.joint && judgement.unseen.length > 0)) {
    return null;
  }
  const votes = (text: string) =>
    recentCorrections.filter((vote) => vote.text === text).length;
  const ours = votes(correction.text);
  return recentCorrections.every(
    ({ text }) => text === correction.text || votes(text) <= ours,
  )
    ? correction
    : null;
}
