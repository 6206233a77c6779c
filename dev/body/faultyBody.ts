import type { PoseDefinition } from '../../src/poses/definition';
import { judgePose } from '../../src/poses/judgePose';
import { bendRule } from './bendRule';
import type { Body, FrameSize } from './body';
import { bodyFrame } from './bodyFrame';

const PAST_TOLERANCE_DEG = 12;

/** The pose with one mistake, which stops the timer and earns a correction. */
export function faultyBody(pose: PoseDefinition, frameSize: FrameSize): Body {
  const body = pose.rules
    .flatMap((rule) =>
      [1, -1].map((sign) =>
        bendRule(pose, rule, sign * (rule.toleranceDeg + PAST_TOLERANCE_DEG), frameSize),
      ),
    )
    .find((bent) => {
      const { correction, unseen } = judgePose(pose, bodyFrame(bent, frameSize, 0), null);
      return correction?.joint && unseen.length === 0;
    });
  if (!body) {
    throw new Error(`No rule of ${pose.id} can be broken`);
  }
  return body;
}
