import type { KeypointName } from '../vision/poseFrame';
import { LINES } from './lines';
import type { PlanStep } from './plan';
import { isSkipOffered, lostLine, wantsLandscape } from './speakNext';
import { isSpeaking } from './speech';
import {
  currentPosition,
  currentStep,
  hasBegun,
  msInState,
  msLeftToHold,
  type Practice,
  type PracticeState,
} from './state';
import { COUNT_IN_MS } from './timing';

const INFERENCES_PER_SEC = { judging: 15, steadyHold: 10, betweenPoses: 6, emptyRoom: 5 };

/**
 * All that the screen shows, bar the skeleton. The values are coarse on purpose: in a
 * steady hold only `secondsLeft` changes, so the screen renders once a second.
 */
export interface Display {
  state: PracticeState;
  hasBegun: boolean;
  step: PlanStep;
  position: number;
  poseCount: number;
  secondsLeft: number;
  /** Seconds until the pose begins, during the count-in or a transition. */
  startsInSec: number | null;
  /** The timer is running. */
  counting: boolean;
  /** It has run for long enough that the camera may look less hard. */
  steadyHold: boolean;
  /** The form that the target figure shows. */
  form: 'full' | 'gentle';
  cue: string;
  /** The cue is advice given while the timer runs on. */
  cueIsTip: boolean;
  /** Shown under the cue during Camera setup. */
  setupHint: string | null;
  outOfView: boolean;
  skipOffered: boolean;
  /** Why the practice paused by itself. */
  pauseReason: 'stalled' | 'empty' | null;
  /** Width over height; null before the first frame. */
  frameAspect: number | null;
  inferencesPerSec: number;
}

function cueOf(practice: Practice): string {
  const { state, caption, line, sight } = practice;
  if (state === 'holding') {
    return isSpeaking(practice) && line.text === LINES.fiveMore ? line.text : LINES.hold;
  }
  const backInView = caption?.text === lostLine(practice) && sight.lostAt === null;
  if (caption && !backInView) {
    return caption.text;
  }
  return state === 'seeking' ? 'Come into the pose' : 'Stand where I can see all of you';
}

function startsInSec(practice: Practice): number | null {
  const { state, plan } = practice;
  if (state !== 'countIn' && state !== 'transition') {
    return null;
  }
  const waitMs = state === 'countIn' ? COUNT_IN_MS : plan.transitionSec * 1000;
  return Math.ceil((waitMs - msInState(practice)) / 1000);
}

const isSteadyHold = (practice: Practice) =>
  practice.state === 'holding' && msInState(practice) >= 1000;

/** The joint that the cue on screen is about. */
export const ringedJoint = ({ caption, sight }: Practice): KeypointName | null =>
  caption?.joint && sight.judgement?.joints[caption.joint] === 'off'
    ? caption.joint
    : null;

function inferencesPerSec(practice: Practice): number {
  const { state, sight } = practice;
  if (isSteadyHold(practice)) {
    return INFERENCES_PER_SEC.steadyHold;
  }
  if (state === 'transition') {
    return INFERENCES_PER_SEC.betweenPoses;
  }
  const roomIsEmpty = sight.lostAt !== null && sight.dim.value;
  return roomIsEmpty ? INFERENCES_PER_SEC.emptyRoom : INFERENCES_PER_SEC.judging;
}

export function displayOf(practice: Practice): Display {
  const { state, plan, lastFrame, sight } = practice;
  return {
    state,
    hasBegun: hasBegun(practice),
    step: currentStep(practice),
    position: currentPosition(practice),
    poseCount: plan.steps.length,
    secondsLeft: Math.ceil(msLeftToHold(practice) / 1000),
    startsInSec: startsInSec(practice),
    counting: state === 'holding',
    steadyHold: isSteadyHold(practice),
    form: 'full',
    cue: cueOf(practice),
    cueIsTip: false,
    setupHint:
      wantsLandscape(practice) && cueOf(practice) !== LINES.landscape
        ? LINES.landscape
        : null,
    outOfView: state === 'seeking' && sight.lostAt !== null,
    skipOffered: isSkipOffered(practice),
    pauseReason: practice.cameraStalled ? 'stalled' : null,
    frameAspect: lastFrame && lastFrame.width / lastFrame.height,
    inferencesPerSec: inferencesPerSec(practice),
  };
}
