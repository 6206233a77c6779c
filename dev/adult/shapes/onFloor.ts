import { BONE, LEG, RESTING } from '../anatomy';
import { reach } from '../placeArm';
import { atHeight, bearing, cos, sin, span, step } from '../plane';
import {
  bothSides,
  kneelingLeg,
  legBetween,
  OUTWARD,
  trunkFrom,
  type Shape,
} from '../skeleton';

const SEAT = { x: 0, y: RESTING.hip };
/** Beside the ribs of someone lying on their front. */
const COBRA_HANDS = { x: 38, y: RESTING.wrist };
/** With the forehead on the floor. */
const BOWED = { shoulderCm: 23, neckDeg: 115 };
/** How much of a thigh shows across the picture when the shins are crossed. */
const CROSSED_THIGH_CM = 27;

/** Side-on, with the legs in front. */
export const sitting: Shape = ({ leanDeg, kneeBendDeg, footCm }, view) => ({
  trunk: trunkFrom(SEAT, leanDeg, view),
  legs: bothSides(() => legBetween(SEAT, atHeight(SEAT, span(LEG, kneeBendDeg), footCm))),
});

/** The less the hips turn out, the higher the knees stay. */
export const crossLegged: Shape = ({ leanDeg, turnOutDeg }, view) => {
  const trunk = trunkFrom(SEAT, leanDeg, view, leanDeg);
  const legs = bothSides((side) => {
    const hip = trunk.hips[side];
    const knee = {
      x: hip.x + OUTWARD[side] * CROSSED_THIGH_CM * sin(turnOutDeg),
      y: hip.y + BONE.thigh * cos(turnOutDeg),
    };
    return { hip, knee, ankle: { x: -OUTWARD[side] * 3, y: RESTING.ankle } };
  });
  return { trunk, legs };
};

export const onFront: Shape = ({ liftDeg, kneeBendDeg }, view) => {
  const trunk = trunkFrom(SEAT, 90 - liftDeg, view, -liftDeg / 2);
  const knee = atHeight(SEAT, -BONE.thigh, RESTING.knee);
  return {
    trunk,
    legs: bothSides(() => ({
      hip: SEAT,
      knee,
      ankle: step(knee, kneeBendDeg - 93, BONE.shin),
    })),
    arms: bothSides(() => reach(trunk.chest, COBRA_HANDS)),
  };
};

/** The shoulders and the head stay down, and the stance is from them to the feet. */
export const onBack: Shape = ({ liftDeg, stanceCm }, view) => {
  const hip = step({ x: 0, y: RESTING.shoulder }, 90 - liftDeg, BONE.trunk);
  return {
    trunk: trunkFrom(hip, -90 - liftDeg, view, liftDeg),
    legs: bothSides(() => legBetween(hip, { x: stanceCm, y: RESTING.ankle })),
  };
};

/** Kneeling with the forehead down. The less the knees bend, the higher the hips are. */
export const bowed: Shape = ({ kneeBendDeg }, view) => {
  const knee = { x: 0, y: RESTING.knee };
  const hip = step(knee, 93 - kneeBendDeg, BONE.thigh);
  const trunkDeg = bearing(hip, atHeight(hip, BONE.trunk, BOWED.shoulderCm));
  return {
    trunk: trunkFrom(hip, trunkDeg, view, BOWED.neckDeg - trunkDeg),
    legs: bothSides(() => kneelingLeg(hip, knee)),
  };
};
