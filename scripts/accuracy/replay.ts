import { simulatePractice, type SpokenLine } from '../../dev/simulatePractice';
import { measureBody } from '../../src/poses/body/measureBody';
import type { PoseDefinition } from '../../src/poses/definition';
import { isMovingOn } from '../../src/poses/gesture/isMovingOn';
import { POSES } from '../../src/poses/library';
import { displayOf } from '../../src/practice/display';
import { createRateCap } from '../../src/services/phone/createRateCap';
import type { PoseFrame } from '../../src/vision/poseFrame';
import type { Viewer } from './keypoints/track';

/** How things stood after one frame. */
export interface Moment {
  atMs: number;
  heldMs: number;
  precision: number;
  showsGesture: boolean;
}

/** What the app's engine made of a clip or a trace, on one side of its pose. */
export interface Run {
  moments: Moment[];
  lines: SpokenLine[];
}

const endlessHold = (pose: PoseDefinition) => ({
  steps: [{ pose, targetSec: Infinity }],
  transitionSec: 0,
});

/** The engine from seeking on, which steers the camera as it does on a phone. */
export function startRun(pose: PoseDefinition): Viewer & { run: Run } {
  const { send, current, lines } = simulatePractice(endlessHold(pose), {
    from: 'seeking',
  });
  const isDue = createRateCap();
  const moments: Moment[] = [];
  return {
    run: { moments, lines },
    ask(timestampMs) {
      const { inferencesPerSec, steadyHold } = displayOf(current());
      if (!isDue(timestampMs, inferencesPerSec)) {
        return 'drop';
      }
      return steadyHold ? 'trackSteadyHold' : 'track';
    },
    see(frame) {
      send({ type: 'frame', frame }, frame.timestampMs);
      const { attempt, sight } = current();
      moments.push({
        atMs: frame.timestampMs,
        heldMs: attempt?.heldMs ?? 0,
        precision: sight.judgement?.precision ?? 0,
        showsGesture: isMovingOn(measureBody(frame)),
      });
    },
  };
}

/** Gives the engine every one of these frames. */
export function replay(pose: PoseDefinition, frames: PoseFrame[]): Run {
  const { see, run } = startRun(pose);
  frames.forEach(see);
  return run;
}

/** Whether Camera setup would say "Ready" to these frames, for any pose. */
export const reachesReady = (frames: PoseFrame[]): boolean =>
  // Most rooms show nobody at all, and needn't be played to every pose.
  frames.some(({ keypoints }) => keypoints.some(({ confidence }) => confidence !== 0)) &&
  POSES.some((pose) => {
    const { send, current } = simulatePractice(endlessHold(pose));
    return frames.some((frame) => {
      send({ type: 'frame', frame }, frame.timestampMs);
      return current().state === 'countIn';
    });
  });
