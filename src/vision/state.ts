import type { Likeness } from './choosing/likeness';
import type { Mat } from './choosing/mat';
import type { Rival } from './choosing/rival';
import type { Crop, Placement } from './crop';
import type { Verdict } from './following/doubt';
import type { HeldPose } from './following/obstruction';
import type { Reading, Scene, Step } from './inference';
import type { Joint } from './reading/readLandmarks';

/** The person being followed, as last read. */
export interface Track extends Reading {
  lastSureMs: number;
  /** A crop that this body asks for, and in which it has been lost. */
  badCrop: Crop | null;
  /** What the last second look made of each joint. */
  verdicts: (Verdict | null)[];
}

/** All that is kept from frame to frame. It is plain data, changed in place. */
export interface Tracker {
  sampling: Scene['sampling'];
  track: Track | null;
  /** The user as last seen for sure. It outlasts the track. */
  user: Likeness | null;
  /** The same from the last few seconds, oldest first. */
  earlier: Likeness[];
  held: HeldPose | null;
  mat: Mat;
  rival: Rival | null;
  /** Bodies lately read and not chosen. They wait their turn behind any others. */
  passedOver: Placement[];
  /** How many there have been for the user, and for a rival. */
  searches: number;
  lookouts: number;
  searchedAtMs: number;
  /** How many second looks may be taken now. */
  secondLooks: number;
  framesLost: number;
  lastFrame: { joints: Joint[]; atMs: number } | null;
}

/** The frame in hand. Each stage ends with another stage or with `finish`. */
export interface Moment extends Scene {
  tracker: Tracker;
  nowMs: number;
  /** Since the frame before. */
  elapsedMs: number;
  steadyHold: boolean;
  finish: () => Step;
}

export function startTrack({ nowMs }: Moment, { crop, landmarks }: Reading): Track {
  'worklet';
  return { crop, landmarks, lastSureMs: nowMs, badCrop: null, verdicts: [] };
}

export function forgetUser(tracker: Tracker): void {
  'worklet';
  tracker.user = null;
  tracker.earlier = [];
  tracker.held = null;
}
