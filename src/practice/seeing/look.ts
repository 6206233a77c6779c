import type { Body } from '../../poses/body/body';
import { measureBody } from '../../poses/body/measureBody';
import type { Cue } from '../../poses/cues/cue';
import { isMovingOn } from '../../poses/gesture/isMovingOn';
import type { Judgement } from '../../poses/judging/judgement';
import { judgePose } from '../../poses/judging/judgePose';
import type { PoseFrame } from '../../vision/poseFrame';
import { LINES, type Line } from '../lines';
import { currentStep, isSkipOffered, type Practice } from '../state';
import { MAX_FRAME_GAP_MS } from '../timing';
import { framingOf, type Framing } from './framing';
import { ifLevelled } from './tilt';

/** What one frame shows, and what could be said about it. */
export interface Look {
  at: number;
  /** How much of the pose's time it stands for: that since the frame before. */
  ms: number;
  body: Body;
  judgement: Judgement;
  /** Null when every joint that the pose needs is seen. */
  framing: Framing | null;
  /** Why this frame doesn't count, if there is anything to say. */
  trouble: Line | null;
  tips: Cue[];
  /** It shows the gesture, and the offer stood. */
  asksToSkip: boolean;
}

/** `levelled` holds the judgements that a level phone might have made. */
function correctionLine({ correction }: Judgement, levelled: Judgement[]): Line | null {
  if (!correction) {
    return null;
  }
  const { id, text, joint } = correction;
  const rollExplainsIt = levelled.some(
    ({ matched, joints }) => matched || (joint && joints[joint] !== 'off'),
  );
  return rollExplainsIt ? LINES.level : { id, kind: 'correction', text, joint };
}

function msCovered({ lastFrame, attempt, stateSince, now }: Practice): number {
  const gapMs = now - (lastFrame?.timestampMs ?? stateSince);
  return gapMs > MAX_FRAME_GAP_MS ? 0 : Math.min(gapMs, now - (attempt?.beganAt ?? now));
}

/** `frame` is the one that follows the practice's `lastFrame`. */
export function lookAt(practice: Practice, frame: PoseFrame): Look {
  const { now, attempt, sight, tilt } = practice;
  const judge = (body: Body) =>
    judgePose(currentStep(practice).pose, body, {
      gentleIsOpen: attempt?.gentleIsOpen ?? false,
      previous: sight.judgement,
    });
  const body = measureBody(frame);
  const judgement = judge(body);
  const hasCue = judgement.correction !== null || judgement.tips.length > 0;
  const levelled = hasCue ? ifLevelled(body, tilt).map(judge) : [];
  const framing = framingOf(practice, body, judgement.unseen);

  return {
    at: now,
    ms: msCovered(practice),
    body,
    judgement,
    framing,
    trouble: framing?.line ?? correctionLine(judgement, levelled),
    tips: judgement.tips.filter((tip) =>
      levelled.every(
        ({ matched, tips }) => !matched || tips.some(({ id }) => id === tip.id),
      ),
    ),
    asksToSkip: isSkipOffered(practice) && isMovingOn(body),
  };
}
