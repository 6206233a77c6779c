import type { KeypointName } from '../../vision/poseFrame';
import type { Body } from '../body/body';
import { pointOf } from '../body/geometry';

const PART_FOR_WORD = new Map(
  Object.entries({
    chest: 'shoulder',
    arm: 'elbow',
    elbow: 'elbow',
    hand: 'wrist',
    hip: 'hip',
    leg: 'knee',
    knee: 'knee',
    foot: 'ankle',
    feet: 'ankle',
    heel: 'ankle',
  } as const),
);
const BODY_WORD = new RegExp([...PART_FOR_WORD.keys()].join('|'));

/** The first body part that a cue names, on the same half as its rule's joint. */
export function jointNamedIn(
  cue: string,
  ruleJoint: KeypointName,
  body: Body,
): KeypointName {
  const part = PART_FOR_WORD.get(BODY_WORD.exec(cue.toLowerCase())?.[0] ?? '');
  const side = ruleJoint.startsWith('left') ? 'left' : 'right';
  const named = part && pointOf(body.points, `${side}_${part}`);
  return named && named.sight === 'seen' ? named.name : ruleJoint;
}
