import { boneLength, distance, HIP, KNEE, SHOULDER } from '../geometry';
import type { Point } from '../poseFrame';

/** In trunks: 70% of a bone's usual length. A shorter one is misread, or seen end-on. */
const SHORT_BONE = { arm: 0.36, leg: 0.5 };

/**
 * How well each joint is borne out, from 0 to 1: its heat, less if its bone is stunted.
 * Only elbows, wrists, knees and ankles are questioned. The rest are seldom wrong.
 */
export function supportOf(joints: (Point & { heat: number })[]): number[] {
  'worklet';
  const trunk = boneLength(joints, SHOULDER, HIP);
  return joints.map((joint, index) => {
    const isLeg = index >= KNEE;
    if (!isLeg && (index <= SHOULDER + 1 || index >= HIP)) {
      return 1;
    }
    const short = trunk * (isLeg ? SHORT_BONE.leg : SHORT_BONE.arm);
    const bone = distance(joint, joints[index - 2]!);
    return bone < short ? (joint.heat * bone) / short : joint.heat;
  });
}
