import type { PoseView } from '../poses/definition';
import type { PoseFrame } from '../vision/poseFrame';
import type { Line } from './lines';
import type { Plan, PlanStep } from './plan';
import type { PoseResult } from './practiceLog';
import type { Attempt } from './scoring/attempt';
import { FRESH_SIGHT, type Sight } from './seeing/sight';
import type { Tilt } from './seeing/tilt';
import { USUAL_PACE, type Pace } from './speaking/pace';
import { COUNT_IN_MS, SKIP_OFFER_MS } from './timing';

export type PracticeState =
  | 'idle'
  | 'framing'
  | 'countIn'
  | 'seeking'
  | 'holding'
  | 'paused'
  | 'transition'
  | 'finished';

export type Control = 'start' | 'pause' | 'resume' | 'skip' | 'previous' | 'stop';

/** Frames stopped coming, or the room stayed empty. */
export type PauseReason = 'stalled' | 'empty';

export type PracticeEvent =
  | { type: Control | 'tick' }
  | { type: 'frame'; frame: PoseFrame }
  | { type: 'turned'; sideways: boolean }
  | { type: 'tilted'; tilt: Tilt | null }
  /** `aloud` is false when the line could only be shown. */
  | { type: 'lineEnded'; turn: number; aloud: boolean };

export type Effect =
  { type: 'speak'; turn: number; line: Line } | { type: 'hush' | 'chime' | 'save' };

/** One saying of a line. */
export interface Utterance {
  turn: number;
  line: Line | null;
  since: number;
  until: number;
}

/**
 * The whole of a practice at one moment. `advance` makes a shallow copy for the other
 * files here to work on, so they may assign these fields but never change what is in one.
 */
export interface Practice {
  readonly plan: Plan;
  now: number;
  state: PracticeState;
  stateSince: number;
  /** Null unless the practice paused by itself. */
  pauseReason: PauseReason | null;
  /** Null unless this spell of seeking began with the loss of a hold. */
  lapse: 'slip' | 'rest' | null;

  /** A finished practice stays on its last position. */
  position: number;
  /** At the current pose. Null until that pose has begun. */
  attempt: Readonly<Attempt> | null;
  /** The best attempt so far at each position that has been left. */
  results: readonly PoseResult[];
  practisedMs: number;

  /** Timed on the engine's clock. Null until a starting camera's first frame. */
  lastFrame: Readonly<PoseFrame> | null;
  /** The phone lies on its side with rotation locked, so a plank would look upright. */
  sideways: boolean;
  tilt: Readonly<Tilt> | null;
  sight: Readonly<Sight>;

  utterance: Readonly<Utterance>;
  pace: Readonly<Pace>;
  /** What is left to say of an announcement. */
  script: readonly Line[];
  /** How the user was last asked to stand to the phone. */
  view: PoseView | null;
  /** By line id, over the whole practice. */
  saidAt: Readonly<Record<string, number>>;
  /** By line id, whether it was cut off when last said. */
  wasCutOff: Readonly<Record<string, boolean>>;
  /** By line id, since the camera or the pose began, or a hold showed them heeded. */
  timesSaid: Readonly<Record<string, number>>;
  /** When the latest advice was given. Null until there is some in this state. */
  advisedAt: number | null;
  /** They have heard "Hold", and nothing since has told them that the timer stopped. */
  knowsItCounts: boolean;
  /** How long the timer has waited, in all, while they thought so. */
  slippedMs: number;
  /** When a wait must next be explained. */
  explainAt: number;
  /** Stays on screen after it has been said. */
  caption: Readonly<Line> | null;

  /** What the latest event asks the outside world to do. */
  effects: readonly Effect[];
}

export function createPractice(plan: Plan, now: number): Practice {
  return {
    plan,
    now,
    state: 'idle',
    stateSince: now,
    pauseReason: null,
    lapse: null,
    position: 0,
    attempt: null,
    results: [],
    practisedMs: 0,
    lastFrame: null,
    sideways: false,
    tilt: null,
    sight: FRESH_SIGHT,
    utterance: { turn: 0, line: null, since: now, until: now },
    pace: USUAL_PACE,
    script: [],
    view: null,
    saidAt: {},
    wasCutOff: {},
    timesSaid: {},
    advisedAt: null,
    knowsItCounts: false,
    slippedMs: 0,
    explainAt: now,
    caption: null,
    effects: [],
  };
}

export function request(practice: Practice, effect: Effect): void {
  practice.effects = [...practice.effects, effect];
}

export function currentStep({ plan, position }: Practice): PlanStep {
  const step = plan.steps[position];
  if (!step) {
    throw new Error('A practice needs at least one pose');
  }
  return step;
}

export function followsOtherSide(practice: Practice): boolean {
  const { pose } = currentStep(practice);
  const before = practice.plan.steps[practice.position - 1]?.pose;
  return before?.name === pose.name && before.side !== pose.side;
}

export const hasBegun = ({ attempt, results }: Practice): boolean =>
  attempt !== null || results.length > 0;

export const isSkipOffered = ({ state, lapse, attempt }: Practice): boolean =>
  state === 'seeking' && (lapse === 'rest' || (attempt?.soughtMs ?? 0) >= SKIP_OFFER_MS);

export const msInState = ({ now, stateSince }: Practice): number => now - stateSince;

export const targetMs = (practice: Practice): number =>
  currentStep(practice).targetSec * 1000;

export const msLeftToHold = (practice: Practice): number =>
  targetMs(practice) - (practice.attempt?.heldMs ?? 0);

/** Null outside the count-in and the gaps between poses. */
export function msUntilPose(practice: Practice): number | null {
  const { state, plan } = practice;
  if (state !== 'countIn' && state !== 'transition') {
    return null;
  }
  const waitMs = state === 'countIn' ? COUNT_IN_MS : plan.transitionSec * 1000;
  return waitMs - msInState(practice);
}

export const isWatching = (state: PracticeState): boolean =>
  state !== 'idle' && state !== 'paused' && state !== 'finished';

export const isLive = (state: PracticeState): boolean =>
  state === 'seeking' || state === 'holding' || state === 'transition';
