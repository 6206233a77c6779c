import { anyWay, arm, elbow, handToHip, shoulder } from '../../authoring/angles';
import { anyOf, depth } from '../../authoring/rules';
import { arms } from '../../cues/arms';
import type { Side } from '../../definition';

export const handsAtHeart = [
  depth(shoulder('both'), 25, 30, arms.handsToHeart),
  depth(elbow('both'), 55, 30, arms.handsToHeart),
];

export const armStraightUp = (side: Side) =>
  depth(anyWay(arm(side)), 3, 28, arms.reachUp(side));

/** For a top arm that tires, or that a tight shoulder keeps short of upright. */
export const topHandOnHip = (side: Side) =>
  anyOf(
    depth(handToHip(side), 8, 26, arms.handOnHip(side)),
    depth(anyWay(arm(side)), 35, 30, arms.handOnHip(side)),
  );
