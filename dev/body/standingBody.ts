import { buildOutline } from '../../src/poses/drawing/buildOutline';
import type { Posture, FrameSize } from './posture';
import { poseBody } from './poseBody';

const outline = buildOutline({
  view: 'front',
  side: null,
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-172, -177],
    rightArm: [172, 177],
    leftLeg: [-179, 180],
    rightLeg: [179, 180],
  },
});

/** Someone standing at ease, facing the phone. */
export const standingBody = (frameSize: FrameSize): Posture =>
  poseBody({ outline }, frameSize);
