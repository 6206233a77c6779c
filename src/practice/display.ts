import type { KeypointName } from '../vision/poseFrame';
import { LINES, type Line } from './lines';
import type { PlanStep } from './plan';
import { isMatch } from './seeing/evidence';
import { msEmpty } from './seeing/sight';
import { readingMs } from './speaking/pace';
import { mayCutIn } from './speaking/speech';
import { holdLine } from './speaking/whileHolding';
import { setupLines } from './speaking/whileWaiting';
import {
  currentStep,
  hasBegun,
  isLive,
  isSkipOffered,
  msLeftToHold,
  msUntilPose,
  type PauseReason,
  type Practice,
  type PracticeState,
} from './state';
import { formInUse } from './teaching/gentleForm';
import { OUT_OF_VIEW_MS, SETTLED_MS, STEADY_MS } from './timing';

const INFERENCES_PER_SEC = { judging: 15, steadyHold: 10, betweenPoses: 6, emptyRoom: 5 };

/**
 * All that the screen shows, bar the skeleton. The values are coarse on purpose: in a
 * steady hold only `secondsLeft` changes, so the screen renders once a second.
 */
export interface Display {
  state: PracticeState;
  hasBegun: boolean;
  /** Finished, with nothing left to read. */
  isOver: boolean;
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
  pauseReason: PauseReason | null;
  /** Width over height; null before the first frame. */
  frameAspect: number | null;
  inferencesPerSec: number;
}

function lineOnScreen(practice: Practice): Line {
  const { state, stateSince, caption, now } = practice;
  const { line, since, until } = practice.utterance;
  const isCurrent = since >= stateSince || !mayCutIn(practice);
  if (
    line &&
    isCurrent &&
    line.kind !== 'framing' &&
    now < Math.max(until, since + readingMs(line.text))
  ) {
    return line;
  }
  if (state === 'holding') {
    return caption?.kind === 'tip' ? caption : holdLine(practice);
  }
  return caption ?? (state === 'seeking' ? LINES.waiting : LINES.standInView);
}

/** The joint that the cue on screen is about, for as long as it needs mending. */
export function ringedJoint({ caption, sight }: Practice): KeypointName | null {
  const joint = caption?.joint;
  return joint && (caption.kind === 'tip' || sight.judgement?.joints[joint] === 'off')
    ? joint
    : null;
}

/** On a slow camera, the timer stops a frame before the hold can be known to be lost. */
function isCounting({ state, sight: { looks }, now }: Practice): boolean {
  const match = state === 'holding' && looks.find(isMatch);
  return Boolean(match && (match === looks[0] || now - match.at <= STEADY_MS));
}

const isSteadyHold = (practice: Practice) =>
  practice.state === 'holding' && (practice.attempt?.unbrokenMs ?? 0) >= SETTLED_MS;

function inferencesPerSec(practice: Practice): number {
  if (practice.state === 'transition') {
    return INFERENCES_PER_SEC.betweenPoses;
  }
  if (isSteadyHold(practice)) {
    return INFERENCES_PER_SEC.steadyHold;
  }
  const roomIsEmpty = msEmpty(practice.sight) >= OUT_OF_VIEW_MS;
  return roomIsEmpty ? INFERENCES_PER_SEC.emptyRoom : INFERENCES_PER_SEC.judging;
}

function setupHint(practice: Practice, shown: Line): string | null {
  const hints = isLive(practice.state) ? [] : setupLines(practice);
  return (
    hints
      .filter(({ id }) => id !== shown.id)
      .map(({ text }) => text)
      .join('. ') || null
  );
}

export function displayOf(practice: Practice): Display {
  const { state, plan, position, lastFrame, sight, pace, script } = practice;
  const line = lineOnScreen(practice);
  const startsInMs = msUntilPose(practice);
  return {
    state,
    hasBegun: hasBegun(practice),
    // The last line says only that the practice is complete, and so does the Summary.
    isOver: state === 'finished' && (pace.isAloud || script.length === 0),
    step: currentStep(practice),
    position,
    poseCount: plan.steps.length,
    secondsLeft: Math.ceil(msLeftToHold(practice) / 1000),
    startsInSec: startsInMs && Math.ceil(startsInMs / 1000),
    counting: isCounting(practice),
    steadyHold: isSteadyHold(practice),
    form: formInUse(practice),
    cue: line.text,
    cueIsTip: line.kind === 'tip',
    setupHint: setupHint(practice, line),
    outOfView: state === 'seeking' && sight.lostAt !== null,
    skipOffered: isSkipOffered(practice),
    pauseReason: practice.pauseReason,
    frameAspect: lastFrame && lastFrame.width / lastFrame.height,
    inferencesPerSec: inferencesPerSec(practice),
  };
}
