import type { Body } from '../body/body';
import { distance } from '../../vision/geometry';
import { pointOf, turnDeg } from '../body/geometry';
import { trunkLength } from '../body/midlineOf';
import { TWIN } from '../body/mirror';

/** One hand, since both would be a Tree with bent arms, and one good shoulder is enough. */
export const MOVE_ON_GESTURE = 'put one hand on top of your head';

// As shares of the trunk's length. A hand on the crown puts the wrist 0.4 from the ears.
const MAX_WRIST_TO_HEAD = 0.6;
const MIN_WRIST_ABOVE_EARS = 0.05;
const MIN_CHEST_ABOVE_PELVIS = 0.85;
const MAX_FOOT_LIFT = 0.25;
/** Side-on, raised arms that spread towards the phone also end near the head. */
const MAX_ELBOW_DEG = 95;

/** Whether someone who sits or stands has one hand on their head, and the other down. */
export function isMovingOn({ points, midline, view }: Body): boolean {
  const { head, chest, pelvis } = midline;
  const trunk = trunkLength(midline);
  const footLift = pointOf(points, 'left_ankle').y - pointOf(points, 'right_ankle').y;
  // Side-on, the model takes a hidden arm to be doing what the near one does.
  const excusesHiddenArm = view === 'side' && Math.abs(footLift) < MAX_FOOT_LIFT * trunk;

  return (['left', 'right'] as const).some((side) => {
    const elbow = pointOf(points, `${side}_elbow`);
    const wrist = pointOf(points, `${side}_wrist`);
    const otherWrist = pointOf(points, TWIN[wrist.name]);
    const shoulder = pointOf(points, `${side}_shoulder`);
    return (
      [head, chest, pelvis, elbow, wrist].every(({ sight }) => sight === 'seen') &&
      pelvis.y - chest.y > MIN_CHEST_ABOVE_PELVIS * trunk &&
      distance(wrist, head) < MAX_WRIST_TO_HEAD * trunk &&
      head.y - wrist.y > MIN_WRIST_ABOVE_EARS * trunk &&
      Math.abs(turnDeg(shoulder, elbow, wrist)) < MAX_ELBOW_DEG &&
      (otherWrist.y > chest.y || (excusesHiddenArm && otherWrist.sight === 'hidden'))
    );
  });
}
