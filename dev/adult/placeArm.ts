import type { Side } from '../../src/poses/definition';
import type { Point } from '../../src/vision/poseFrame';
import { ARM, BONE, RESTING } from './anatomy';
import type { Form, Handhold } from './form';
import { atHeight, bearing, jointBetween, span, step } from './plane';
import { OUTWARD, type PlacedArm, type Skeleton } from './skeleton';

/** A block on its end, with the fingers propped on it. */
const ON_BLOCK_CM = 32;

/** A hand that can't get there stops short, with the arm straight. */
export function reach(shoulder: Point, target: Point, bulge = -1): PlacedArm {
  const elbow = jointBetween(shoulder, target, ARM, bulge);
  const restCm = Math.hypot(target.x - elbow.x, target.y - elbow.y);
  return {
    elbow,
    wrist: step(elbow, bearing(elbow, target), Math.min(restCm, BONE.forearm)),
  };
}

function handholds({ trunk, legs }: Skeleton, side: Side): Record<Handhold, Point> {
  const { hip, knee, ankle } = legs[side];
  const shoulder = trunk.shoulders[side];
  const up = trunk.bearingDeg;
  const across = (from: Point, frontCm: number, sideCm: number) =>
    step(from, up + 90, trunk.view === 'front' ? OUTWARD[side] * frontCm : sideCm);
  const longArm = span(ARM, 10);
  return {
    heart: across(step(trunk.chest, up, -19), 4, 18),
    hip: across(step(hip, up, 12), 8, 0),
    thigh: step(knee, bearing(knee, hip), 16),
    knee: step(knee, 0, 7),
    shin: step(knee, bearing(knee, ankle), 12),
    foot: ankle,
    block: { x: shoulder.x, y: ON_BLOCK_CM },
    below: { x: shoulder.x, y: RESTING.wrist },
    ahead: atHeight(shoulder, longArm, RESTING.wrist),
    behind: atHeight(shoulder, -longArm, RESTING.wrist),
  };
}

/** Puts an arm that bears no weight where the form says. */
export function placeArm(skeleton: Skeleton, form: Form, side: Side): PlacedArm {
  const arm = form[`${side}Arm`];
  const shoulder = skeleton.trunk.shoulders[side];
  const isFacing = skeleton.trunk.view === 'front';
  if (typeof arm === 'number') {
    const raised = (deg: number) => (isFacing ? OUTWARD[side] : 1) * (180 - deg);
    const elbow = step(shoulder, raised(arm), BONE.upperArm);
    const bendDeg = skeleton.arms ? 0 : form.elbowBendDeg;
    return { elbow, wrist: step(elbow, raised(arm + bendDeg), BONE.forearm) };
  }
  const holds = handholds(skeleton, side);
  if (arm === 'forearmOnThigh') {
    const elbow = step(shoulder, bearing(shoulder, holds.knee), BONE.upperArm);
    return { elbow, wrist: step(elbow, -100, 0.7 * BONE.forearm) };
  }
  // With a hand on the floor or on a leg, the elbow bends mostly out of the picture's plane.
  const inPlane = arm === 'heart' || arm === 'hip' ? 0.9 : 0.5;
  return reach(shoulder, holds[arm], inPlane * (isFacing ? OUTWARD[side] : -1));
}
