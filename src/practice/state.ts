import type { Correction } from '../poses/judging/judgement';
import type { PoseFrame } from '../vision/poseFrame';
import type { Plan, PlanStep } from './plan';
import type { PoseResult } from './practiceLog';
import { freshSight, type Sight } from './sight';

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

/** How far the phone is from upright and from level. Neither has a sign. */
export interface Tilt {
  leanDeg: number;
  rollDeg: number;
}

export type PracticeEvent =
  | { type: Control | 'tick' }
  | { type: 'frame'; frame: PoseFrame }
  | { type: 'turned'; sideways: boolean }
  | { type: 'tilted'; tilt: Tilt | null }
  /** `aloud` is false when the line could only be shown. */
  | { type: 'lineEnded'; lineId: number; aloud: boolean };

export type Effect =
  { type: 'speak'; lineId: number; text: string } | { type: 'hush' | 'chime' };

export interface Attempt {
  beganAt: number;
  heldMs: number;
  heldFrames: number;
  precisionSum: number;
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
  /** One for each position passed, so its length is the current position. */
  results: readonly PoseResult[];
  /** At the current pose. Null before the first has begun, and once finished. */
  attempt: Readonly<Attempt> | null;

  /** Timed on the engine's clock. Null until a starting camera's first frame. */
  lastFrame: Readonly<PoseFrame> | null;
  cameraStalled: boolean;
  /** The phone lies on its side with rotation locked, so a plank would look upright. */
  sideways: boolean;
  tilt: Readonly<Tilt> | null;
  sight: Readonly<Sight>;

  line: Readonly<{ id: number; text: string; since: number; until: number }>;
  /** What is left to say of an announcement. */
  script: readonly string[];
  saidAt: Readonly<Record<string, number>>;
  lastAdvice: Readonly<{ text: string; at: number; times: number }> | null;
  /** Stays on screen after its line has been said. */
  caption: Readonly<Correction> | null;

  /** What the latest event asks the outside world to do. */
  effects: readonly Effect[];
}

export function createPractice(plan: Plan, now: number): Practice {
  return {
    plan,
    now,
    state: 'idle',
    stateSince: now,
    results: [],
    attempt: null,
    lastFrame: null,
    cameraStalled: false,
    sideways: false,
    tilt: null,
    sight: freshSight(now),
    line: { id: 0, text: '', since: now, until: now },
    script: [],
    saidAt: {},
    lastAdvice: null,
    caption: null,
    effects: [],
  };
}

/** A finished practice stays on its last position. */
export const currentPosition = ({ plan, results }: Practice): number =>
  Math.min(results.length, plan.steps.length - 1);

export function currentStep(practice: Practice): PlanStep {
  const step = practice.plan.steps[currentPosition(practice)];
  if (!step) {
    throw new Error('A practice needs at least one pose');
  }
  return step;
}

export const hasBegun = ({ attempt, results }: Practice): boolean =>
  attempt !== null || results.length > 0;

export const msInState = ({ now, stateSince }: Practice): number => now - stateSince;

export const msLeftToHold = (practice: Practice): number =>
  currentStep(practice).targetSec * 1000 - (practice.attempt?.heldMs ?? 0);

export const isWatching = (state: PracticeState): boolean =>
  state !== 'idle' && state !== 'paused' && state !== 'finished';

export const isLive = (state: PracticeState): boolean =>
  state === 'seeking' || state === 'holding' || state === 'transition';
