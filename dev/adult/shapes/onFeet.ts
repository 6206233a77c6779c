import type { PoseView } from '../../../src/poses/definition';
import type { Point } from '../../../src/vision/poseFrame';
import { BONE, HALF_WIDTH, LEG, RESTING } from '../anatomy';
import type { Form } from '../form';
import { jointBetween, otherSide, sin, solve, span, step } from '../plane';
import {
  bothSides,
  kneelingLeg,
  legBetween,
  OUTWARD,
  trunkFrom,
  type Shape,
  type Skeleton,
} from '../skeleton';

const ORIGIN = { x: 0, y: 0 };
const DEEPEST_BEND_DEG = 140;

const footAt = (x: number) => ({ x, y: RESTING.ankle });
const minus = (a: Point, b: Point) => ({ x: a.x - b.x, y: a.y - b.y });

const leaning = (pelvis: Point, { leanDeg, sideBend }: Form, view: PoseView) =>
  trunkFrom(pelvis, leanDeg, view, view === 'front' ? sideBend * leanDeg : 0);

const kneePastAnkleCm = ({ legs: { left } }: Skeleton): number =>
  left.knee.x - left.ankle.x;

const placingTheKnee =
  (shape: Shape): Shape =>
  (form, view) => {
    const bent = (kneeBendDeg: number) => shape({ ...form, kneeBendDeg }, view);
    return bent(
      form.kneePastCm === null
        ? form.kneeBendDeg
        : solve(
            (deg) => kneePastAnkleCm(bent(deg)),
            form.kneePastCm,
            0,
            DEEPEST_BEND_DEG,
          ),
    );
  };

/** Facing the phone, with the weight on both feet alike. */
export const astride = placingTheKnee((form, view) => {
  const outCm = form.stanceCm / 2;
  const rise = otherSide(span(LEG, form.kneeBendDeg), outCm - HALF_WIDTH[view].hips);
  const pelvis = { x: 0, y: RESTING.ankle + rise };
  const trunk = leaning(pelvis, { ...form, sideBend: 1 }, view);
  const legs = bothSides((side) =>
    legBetween(
      trunk.hips[side],
      footAt(OUTWARD[side] * outCm),
      OUTWARD[side] * sin(form.turnOutDeg),
    ),
  );
  return { trunk, legs };
});

/** Side-on with the feet together. The hips go back as the knees bend. */
export const hinged: Shape = (form, view) => {
  const shinDeg = form.shinDeg ?? 0.4 * form.kneeBendDeg - 4;
  const ankle = footAt(0);
  const knee = step(ankle, shinDeg, BONE.shin);
  const hip = step(knee, shinDeg - form.kneeBendDeg, BONE.thigh);
  return {
    trunk: leaning(hip, form, view),
    legs: bothSides(() => ({ hip, knee, ankle })),
  };
};

/** Both feet are planted, so the stance and the knees decide where the hips are. */
export const lunging = placingTheKnee((form, view) => {
  const isKneeling = form.kneesDown !== 'none';
  const front = footAt(form.stanceCm);
  const back = isKneeling ? { x: 0, y: RESTING.knee } : footAt(0);
  const { hips } = leaning(ORIGIN, form, view);
  const pelvis = jointBetween(minus(back, hips.right), minus(front, hips.left), [
    isKneeling ? BONE.thigh : span(LEG, form.backKneeBendDeg),
    span(LEG, form.kneeBendDeg),
  ]);
  const trunk = leaning(pelvis, form, view);
  const right = (isKneeling ? kneelingLeg : legBetween)(trunk.hips.right, back);
  return { trunk, legs: { left: legBetween(trunk.hips.left, front), right } };
});

/** On the left leg. The right is raised, or else its foot rests against the left. */
export const onOneLeg: Shape = (form, view) => {
  const standingHip = step(
    footAt(0),
    view === 'front' ? 4 : -2,
    span(LEG, form.kneeBendDeg),
  );
  const pelvis = minus(standingHip, leaning(ORIGIN, form, view).hips.left);
  const trunk = leaning(pelvis, form, view);
  const hip = trunk.hips.right;
  const thighDeg = 180 + form.legLiftDeg;
  const knee = step(hip, thighDeg, BONE.thigh);
  const right =
    form.legLiftDeg > 0
      ? { hip, knee, ankle: step(knee, thighDeg + form.backKneeBendDeg, BONE.shin) }
      : legBetween(hip, { x: -8, y: form.footCm }, -sin(form.turnOutDeg));
  return { trunk, legs: { left: legBetween(standingHip, footAt(0)), right } };
};
