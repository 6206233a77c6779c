import type { Body } from '../body/body';
import type { Cue } from '../cues/cue';
import { SWITCH_SIDES, TURN_TO } from '../cues/placing';
import type { PoseDefinition } from '../definition';
import { castingsOf } from './casting';
import { allPass, fitPose } from './fitPose';

export const isOutOfStance = ({ stance }: PoseDefinition, { attitude }: Body): boolean =>
  attitude !== null && stance.ruledOutBy.includes(attitude);

const isOnOtherSide = (pose: PoseDefinition, body: Body): boolean =>
  pose.side !== null &&
  pose.sideIsChecked &&
  castingsOf(pose, body, true).some((casting) =>
    allPass(fitPose(pose, body, casting).gentle),
  );

/** The sentence that parts the legs, for someone side-on whose one leg hides the other. */
export function wayInCue(
  { wayIn, kind }: PoseDefinition,
  { attitude, view }: Body,
): Cue | null {
  const text = kind === 'balance' ? attitude === 'standing' && wayIn.at(-1) : wayIn[0];
  return text && view === 'side' ? { id: 'way-in', text, joint: null } : null;
}

/** What to put right before any angle, for a body that fits neither form. */
export function placingCue(pose: PoseDefinition, body: Body): Cue | null {
  if (isOnOtherSide(pose, body)) {
    return SWITCH_SIDES;
  }
  if (body.view && body.view !== pose.view) {
    return TURN_TO[pose.view];
  }
  const { id, line } = pose.stance;
  return isOutOfStance(pose, body) ? { id, text: line, joint: null } : null;
}
