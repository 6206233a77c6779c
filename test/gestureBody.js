import { poseBody } from '../dev/body';
import { buildOutline } from '../src/poses/drawing/buildOutline';

const ON_CROWN = { front: [-50, 52], side: [58, -48] };
const LEGS = {
  front: {
    standing: { leftLeg: [-179, 180], rightLeg: [179, 180] },
    sitting: { leftLeg: [-105, 100], rightLeg: [105, -100] },
  },
  side: {
    standing: { leftLeg: [180, 180], rightLeg: [178, 182] },
    sitting: { leftLeg: [80, 100], rightLeg: [78, 102] },
  },
};

/** Someone who asks to move on, with their left hand. Any of their bones can be changed. */
export function gestureBody(
  frameSize,
  { view = 'front', stance = 'standing', ...bones } = {},
) {
  const figure = {
    trunk: 0,
    head: 0,
    leftArm: ON_CROWN[view],
    rightArm: [168, 160],
    ...LEGS[view][stance],
    ...bones,
  };
  return poseBody({ outline: buildOutline({ figure, view, side: null }) }, frameSize);
}
