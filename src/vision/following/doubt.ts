import { distance, gapAt, samePlacePx, twinOf } from '../geometry';
import type { Reading } from '../inference';
import { SEEN_CONFIDENCE, type Point } from '../poseFrame';
import type { Joint } from '../reading/readLandmarks';
import { reaches } from '../reading/trust';
import type { Track } from '../state';

/** The support under which a joint… */
const SUPPORT = {
  /** …is hidden until a second look bears it out. */
  guess: 0.35,
  /** …earns a second look, and is hidden if that puts it elsewhere. */
  doubtful: 0.5,
  /** …stays hidden, so that it doesn't flicker. */
  stillDoubtful: 0.6,
};
/** What a reading's worst doubt, and each of its flaws, take from its merit. */
const COST = { perDoubt: 0.3, perFlaw: 0.02 };
/** A reading that falls this far short of another disputes nothing in it. */
const LESS_SURE = { clarity: 0.08, support: 0.05 };

/** Where a joint was at a second look, and whether that look put it there too. */
export interface Verdict extends Point {
  agreed: boolean;
}

/** How far a joint that the model claims to see falls short of `support`. */
function shortfall({ landmarks }: Reading, index: number, support: number): number {
  'worklet';
  return landmarks.joints[index]!.confidence >= SEEN_CONFIDENCE
    ? Math.max(support - landmarks.support[index]!, 0)
    : 0;
}

/** A verdict stands until its joint moves. */
function standingOf(track: Track, index: number) {
  'worklet';
  const verdict = track.verdicts[index];
  if (
    !verdict ||
    distance(verdict, track.landmarks.joints[index]!) > samePlacePx(track.landmarks)
  ) {
    return 'unchecked';
  }
  return verdict.agreed ? 'agreed' : 'disputed';
}

export function hasDoubts(track: Track, standing: 'unchecked' | 'disputed'): boolean {
  'worklet';
  return track.landmarks.joints.some(
    (_, index) =>
      shortfall(track, index, SUPPORT.doubtful) > 0 &&
      standingOf(track, index) === standing,
  );
}

/** Of two readings of one body, the one with more merit is believed. */
export function meritOf(reading: Reading): number {
  'worklet';
  const { joints, clarity, flaws } = reading.landmarks;
  const doubts = joints.map((_, index) => shortfall(reading, index, SUPPORT.doubtful));
  return clarity - COST.perDoubt * Math.max(...doubts) - COST.perFlaw * flaws;
}

/** Holds the track against another reading. A joint that any look bears out stands. */
export function crossCheck(track: Track, other: Reading): Track {
  'worklet';
  const { joints, support } = track.landmarks;
  const verdicts = joints.map(({ x, y }, index) => {
    if (
      standingOf(track, index) === 'agreed' ||
      gapAt(index, joints, other.landmarks.joints) <= samePlacePx(track.landmarks)
    ) {
      return { x, y, agreed: true };
    }
    const isDisputed =
      shortfall(track, index, SUPPORT.doubtful) > 0 &&
      reaches(other, track.landmarks.clarity - LESS_SURE.clarity) &&
      other.landmarks.support[index]! > support[index]! - LESS_SURE.support;
    return isDisputed ? { x, y, agreed: false } : (track.verdicts[index] ?? null);
  });
  return { ...track, verdicts };
}

/** The track's joints. A guess keeps its place, but has no confidence. */
export function hideGuesses(track: Track): Joint[] {
  'worklet';
  const { joints } = track.landmarks;
  return joints.map((joint, index) => {
    const standing = standingOf(track, index);
    // Side-on, a mirrored look mostly disputes the near limb by mistaking it for the far.
    const isOneOfTwo = joints[twinOf(index)]!.confidence >= SEEN_CONFIDENCE;
    const needed =
      standing === 'disputed' && isOneOfTwo ? SUPPORT.stillDoubtful : SUPPORT.guess;
    return standing !== 'agreed' && shortfall(track, index, needed) > 0
      ? { x: joint.x, y: joint.y, confidence: 0 }
      : joint;
  });
}
