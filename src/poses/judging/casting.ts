import { KEYPOINT_NAMES, type KeypointName } from '../../vision/poseFrame';
import type { Body, BodyPoint, Facing, PointName } from '../body/body';
import { pointOf, turnDeg } from '../body/geometry';
import { TWIN } from '../body/mirror';
import type { PoseDefinition } from '../definition';

type Roles = Record<KeypointName, KeypointName>;

/** One way to lay a pose's rules over a body. */
export interface Casting {
  /** The keypoint that plays each part in the rules. */
  roles: Roles;
  /** Where signed angles turn to: the way the chest faces, or the pose's own side. */
  forward: Facing;
}

const exchanging = (parts: RegExp) =>
  Object.fromEntries(
    KEYPOINT_NAMES.map((name) => [name, parts.test(name) ? TWIN[name] : name]),
  ) as Roles;

const AS_NAMED = exchanging(/^$/);
const ANY_ROLES = [
  AS_NAMED,
  TWIN,
  exchanging(/shoulder|elbow|wrist/),
  exchanging(/hip|knee|ankle/),
];

/** The way across the picture to what the model calls the body's left. */
const towardsLeft = ({ points, midline }: Body): Facing =>
  turnDeg(
    pointOf(points, 'right_shoulder'),
    midline.pelvis,
    pointOf(points, 'left_shoulder'),
  ) < 0
    ? -1
    : 1;

const opposite = (facing: Facing): Facing => (facing > 0 ? -1 : 1);

/**
 * The castings in which a body does a pose written for the left or the right. With
 * `switched`, those in which it does that pose's other side.
 */
export function castingsOf(
  { halves, side }: PoseDefinition,
  body: Body,
  switched = false,
): Casting[] {
  const all = (roleSets: Roles[], forwards: Facing[]) =>
    roleSets.flatMap((roles) => forwards.map((forward) => ({ roles, forward })));
  const towardsSide = (left: Facing) =>
    (side === 'left') === switched ? opposite(left) : left;

  if (halves === 'named') {
    return all([switched ? TWIN : AS_NAMED], [towardsSide(towardsLeft(body))]);
  }
  if (halves === 'pictured') {
    // Someone who faces the phone has their left on the right of the picture.
    return all(ANY_ROLES, [towardsSide(1)]);
  }
  return all(
    halves === 'either' ? ANY_ROLES : [AS_NAMED],
    body.facing ? [body.facing] : [1, -1],
  );
}

/** The body's point that plays a part, or with `twin` the same part on the other half. */
export function castPoint(
  body: Body,
  { roles }: Casting,
  name: PointName,
  twin: boolean,
): BodyPoint {
  if (name === 'head' || name === 'chest' || name === 'pelvis') {
    return body.midline[name];
  }
  return pointOf(body.points, roles[twin ? TWIN[name] : name]);
}
