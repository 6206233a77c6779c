import type { Body, BodyPoint, PointName } from '../body/body';
import { bearingDeg, turnDeg } from '../body/geometry';
import type { Angle } from '../rule';
import { castPoint, type Casting } from './casting';

const LIMB_ENDING_AT: Partial<Record<PointName, [root: PointName, middle: PointName]>> = {
  left_wrist: ['left_shoulder', 'left_elbow'],
  right_wrist: ['right_shoulder', 'right_elbow'],
  left_ankle: ['left_hip', 'left_knee'],
  right_ankle: ['right_hip', 'right_knee'],
};

/** Hands are easily hidden, and a small room cuts them off, so none is ever required. */
export const isHand = (name: PointName): boolean =>
  name === 'left_wrist' || name === 'right_wrist';

/** One angle on one half of the body. */
export interface Measure {
  /** Meaningless unless `missing` is empty. */
  deg: number;
  missing: BodyPoint[];
  confidence: number;
  /** True on the half that the angle doesn't name. */
  twin: boolean;
}

/** A limb whose end is lost still points where its upper half does. */
function endPoint(
  body: Body,
  casting: Casting,
  joint: PointName,
  name: PointName,
  twin: boolean,
) {
  const end = castPoint(body, casting, name, twin);
  const limb = LIMB_ENDING_AT[name];
  if (limb?.[0] !== joint) {
    return end;
  }
  const middle = castPoint(body, casting, limb[1], twin);
  const isLost = end.sight === 'outside' || (end.sight === 'hidden' && isHand(name));
  // The model may put a sure foot on a hand, at the end of a leg that it can't see.
  return isLost
    ? middle
    : { ...end, confidence: Math.min(end.confidence, middle.confidence) };
}

export function measureAngle(
  body: Body,
  casting: Casting,
  angle: Angle,
  twin = false,
): Measure {
  const joint = castPoint(body, casting, angle.joint, twin);
  const to = endPoint(body, casting, angle.joint, angle.to, twin);
  const from =
    angle.from === 'plumb'
      ? joint
      : endPoint(body, casting, angle.joint, angle.from, twin);
  const clockwiseDeg =
    angle.from === 'plumb' ? bearingDeg(joint, to) : turnDeg(from, joint, to);
  const isSeen = from.sight === 'seen' && joint.sight === 'seen' && to.sight === 'seen';
  return {
    deg: angle.sign
      ? clockwiseDeg * angle.sign * casting.forward
      : Math.abs(clockwiseDeg),
    missing: isSeen ? [] : [from, joint, to].filter(({ sight }) => sight !== 'seen'),
    confidence: Math.min(from.confidence, joint.confidence, to.confidence),
    twin,
  };
}
