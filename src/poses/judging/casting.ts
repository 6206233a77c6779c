import { KEYPOINT_NAMES, type KeypointName } from '../../vision/poseFrame';
import type { Body, BodyPoint } from '../body/body';
import { pointOf } from '../body/geometry';
import { TWIN } from '../body/mirror';
import type { Casting } from './judgement';

const exchanging = (parts: RegExp): KeypointName[] =>
  KEYPOINT_NAMES.map((name) => (parts.test(name) ? TWIN[name] : name));

const ORDER: Record<Casting, readonly KeypointName[]> = {
  asWritten: KEYPOINT_NAMES,
  mirrored: exchanging(/left|right/),
  armsMirrored: exchanging(/shoulder|elbow|wrist/),
  legsMirrored: exchanging(/hip|knee|ankle/),
};

/** The body's points, each in the place of the part that it plays in the rules. */
export const castPoints = ({ points }: Body, casting: Casting): BodyPoint[] =>
  ORDER[casting].map((name) => pointOf(points, name));
