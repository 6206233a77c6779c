import type { PoseDefinition } from '../../src/poses/definition';
import { KEYPOINT_NAMES } from '../../src/vision/poseFrame';
import {
  blend,
  faultyBody,
  poseBody,
  standingBody,
  type Posture,
  type FrameSize,
} from '../body';

const WALK_MS = 1800;
const MOVE_MS = 1200;
/** How long it takes to hear a line out before acting on it. */
const LISTEN_MS = 1500;
const STEPS = 4;
/** How high a foot lifts in a step, as a share of the frame's height. */
const STEP_HEIGHT = 0.025;

/** What the practitioner can read on the phone. */
export interface PhoneScreen {
  /** The pose that has been announced, with its place in the session. */
  turn: { pose: PoseDefinition; position: number } | null;
  /** The words on screen while the timer waits for the pose; otherwise null. */
  cue: string | null;
}

type Shape = (size: FrameSize) => Posture;

function walkingIn(size: FrameSize, share: number): Posture {
  const stride = Math.sin(share * STEPS * Math.PI);
  const lifted = stride > 0 ? /left_(knee|ankle)/ : /right_(knee|ankle)/;
  const lift = Math.abs(stride) * STEP_HEIGHT * size.height;
  return standingBody(size).map(({ x, y }, index) => ({
    x: x + (1 - share) * 0.7 * size.width,
    y: lifted.test(KEYPOINT_NAMES[index] ?? '') ? y - lift : y,
  }));
}

/** Walks in, gets each pose wrong, waits to be corrected, and then holds it. */
export function createPractitioner(arrivedAt: number) {
  let position: number | null = null;
  let corrected = false;
  /** Each shape is reached in `MOVE_MS`, starting at its time. */
  let moves: { shape: Shape; at: number }[] = [];

  const bodyAt = (now: number, size: FrameSize) =>
    moves.reduce(
      (body, { shape, at }) => blend(body, shape(size), (now - at) / MOVE_MS),
      standingBody(size),
    );

  return (now: number, size: FrameSize, { turn, cue }: PhoneScreen): Posture => {
    if (now - arrivedAt < WALK_MS) {
      return walkingIn(size, (now - arrivedAt) / WALK_MS);
    }
    if (turn && turn.position !== position) {
      position = turn.position;
      corrected = false;
      moves = [
        ...moves.slice(-1),
        { shape: standingBody, at: now },
        { shape: (frame) => faultyBody(turn.pose, frame), at: now + LISTEN_MS },
      ];
    } else if (!corrected && turn?.pose.cues.some(({ text }) => text === cue)) {
      corrected = true;
      moves.push({ shape: (frame) => poseBody(turn.pose, frame), at: now + LISTEN_MS });
    }
    return bodyAt(now, size);
  };
}
