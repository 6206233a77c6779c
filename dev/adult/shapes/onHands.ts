import type { Point } from '../../../src/vision/poseFrame';
import { ARM, BONE, LEG, RESTING, type Bones } from '../anatomy';
import type { Form } from '../form';
import { reach } from '../placeArm';
import { atHeight, bearing, jointBetween, otherSide, solve, span, step } from '../plane';
import {
  bothSides,
  kneelingLeg,
  legBetween,
  OUTWARD,
  trunkFrom,
  type Shape,
} from '../skeleton';

/** Hips that sag arch the back, and hips that rise round it. */
const CURVE_DEG_PER_CM = 0.7;
/** From the midline to each ankle, with one foot stacked on the other. */
const STACKED_FEET_CM = 5;

const armCm = ({ onForearms, elbowBendDeg }: Form) =>
  onForearms ? BONE.upperArm : span(ARM, elbowBendDeg);

const prop = (shoulder: Point, ground: Point, { onForearms }: Form) =>
  onForearms
    ? { elbow: ground, wrist: step(ground, 90, BONE.forearm) }
    : reach(shoulder, ground);

/** Where the legs meet the floor, how far that is from the hips, and the leg between. */
const footing = ({ kneesDown, kneeBendDeg, footCm }: Form) =>
  kneesDown === 'both'
    ? { base: { x: 0, y: RESTING.knee }, legCm: BONE.thigh, legTo: kneelingLeg }
    : { base: { x: 0, y: footCm }, legCm: span(LEG, kneeBendDeg), legTo: legBetween };

/** One line from the shoulders to the floor. Facing the phone, it rests on the left arm. */
export const planking: Shape = (form, view) => {
  const { base, legCm, legTo } = footing(form);
  const trunkAt = (slopeDeg: number) => {
    const onLine = step(base, 90 - slopeDeg, otherSide(legCm, form.hipsCm));
    const chest = step(onLine, 90 - slopeDeg, otherSide(BONE.trunk, form.hipsCm));
    const pelvis = step(onLine, -slopeDeg, form.hipsCm);
    return trunkFrom(
      pelvis,
      bearing(pelvis, chest),
      view,
      CURVE_DEG_PER_CM * form.hipsCm,
    );
  };
  const shoulderCm = RESTING.wrist + otherSide(armCm(form), form.shouldersAheadCm);
  const trunk = trunkAt(
    solve((deg) => trunkAt(deg).shoulders.left.y, shoulderCm, -20, 60),
  );

  const legs = bothSides((side) => {
    const hip = trunk.hips[side];
    const stackedCm = view === 'front' ? OUTWARD[side] * STACKED_FEET_CM : 0;
    return form.kneesDown === 'one' && side === 'left'
      ? kneelingLeg(hip, atHeight(hip, -BONE.thigh, RESTING.knee))
      : legTo(hip, step(base, trunk.bearingDeg + 90, stackedCm));
  });
  const shoulder = trunk.shoulders.left;
  const arm = prop(
    shoulder,
    { x: shoulder.x - form.shouldersAheadCm, y: RESTING.wrist },
    form,
  );
  return { trunk, legs, arms: view === 'front' ? { left: arm } : bothSides(() => arm) };
};

/** The hips are the peak between the hands and the feet, or the hands and the knees. */
export const onAllFours: Shape = (form, view) => {
  const { base, legCm, legTo } = footing(form);
  const ground = { x: form.stanceCm, y: RESTING.wrist };
  const upperBody: Bones = [BONE.trunk, armCm(form)];
  const hip = jointBetween(base, ground, [legCm, span(upperBody, form.shoulderBendDeg)]);
  const shoulder = jointBetween(hip, ground, upperBody);
  const raisedFoot = step(hip, bearing(hip, base) + form.legLiftDeg, legCm);
  return {
    trunk: trunkFrom(hip, bearing(hip, shoulder), view),
    legs: { left: legTo(hip, base), right: legTo(hip, raisedFoot) },
    arms: bothSides(() => prop(shoulder, ground, form)),
  };
};
