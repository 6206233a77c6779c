import type { PoseDefinition } from '../../src/poses/definition';
import { POSES } from '../../src/poses/library';
import { advance } from '../../src/practice/advance';
import { startCamera } from '../../src/practice/moves';
import { createPractice, type Practice } from '../../src/practice/state';
import type { PoseFrame } from '../../src/vision/poseFrame';

/** The app's engine after each frame, on a hold that never ends. */
export function replay(
  pose: PoseDefinition,
  frames: PoseFrame[],
  firstMove: (practice: Practice) => void,
): Practice[] {
  const plan = { steps: [{ pose, targetSec: Infinity }], transitionSec: 0 };
  let practice = createPractice(plan, 0);
  firstMove(practice);
  return frames.map((frame) => {
    practice = advance(practice, { type: 'frame', frame }, frame.timestampMs);
    return practice;
  });
}

/** Whether camera setup would say "Ready" to these frames, for any pose. */
export const reachesReady = (frames: PoseFrame[]): boolean =>
  POSES.some((pose) =>
    replay(pose, frames, startCamera).some(({ state }) => state === 'countIn'),
  );
