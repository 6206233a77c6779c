import { adultIn, arms, type Form } from '../adult';
import type { Arm } from '../adult/form';
import { bearing } from '../adult/plane';
import type { Habits } from './habits';
import type { Measure } from './movement';

type Limits = Partial<Record<Measure, number>>;

interface Stiffness {
  tries: Partial<Form>;
  most?: Limits;
  least?: Limits;
  /** The furthest lean with straight knees. Bending them gives the hamstrings some slack. */
  foldDeg?: number;
}

/** From beside the trunk. */
const MOST_ARM_DEG = 150;
const MOST_TURN_OUT_DEG = 50;
const FOLD_PER_KNEE_DEG = 0.6;

// prettier-ignore
const STIFFNESS: Record<string, Stiffness> = {
  mountain: { tries: { stanceCm: 28 } },
  'upward-salute': { tries: { stanceCm: 24, ...arms(140), elbowBendDeg: 20 } },
  'standing-forward-fold': { tries: { kneeBendDeg: 15, ...arms('shin') }, foldDeg: 92 },
  'half-lift': { tries: { leanDeg: 62, ...arms('knee') }, foldDeg: 60 },
  chair: { tries: { kneeBendDeg: 45, leanDeg: 30 }, most: { kneeBendDeg: 55 } },
  goddess: { tries: { stanceCm: 68, kneeBendDeg: 30 }, most: { stanceCm: 90, kneeBendDeg: 50 } },
  'warrior-1': { tries: { stanceCm: 62, kneeBendDeg: 30, backKneeBendDeg: 12, leanDeg: 8 }, most: { stanceCm: 82 }, least: { leanDeg: 5 } },
  'warrior-2': { tries: { stanceCm: 78, kneeBendDeg: 30, leanDeg: 5, rightArm: 72 }, most: { stanceCm: 100 } },
  'reverse-warrior': { tries: { stanceCm: 78, kneeBendDeg: 25, rightArm: 'thigh' }, most: { stanceCm: 100 }, least: { leanDeg: -12 } },
  'extended-side-angle': { tries: { stanceCm: 78, kneeBendDeg: 35, leanDeg: 35, leftArm: 'knee' }, most: { stanceCm: 100, leanDeg: 45 } },
  triangle: { tries: { stanceCm: 78, kneeBendDeg: 10, leanDeg: 30, leftArm: 'knee', rightArm: 160 }, most: { stanceCm: 100 }, foldDeg: 33 },
  tree: { tries: { footCm: 16 }, most: { footCm: 24 } },
  'warrior-3': { tries: { kneeBendDeg: 15, leanDeg: 45, legLiftDeg: 35, backKneeBendDeg: 15 }, most: { legLiftDeg: 48 }, foldDeg: 48 },
  'half-moon': { tries: { kneeBendDeg: 20, legLiftDeg: 45, leftArm: 0 }, most: { legLiftDeg: 55 }, foldDeg: 55 },
  dancer: { tries: { leanDeg: 10, headDeg: 0, legLiftDeg: 12, backKneeBendDeg: 135 }, most: { leanDeg: 20, legLiftDeg: 25 } },
  'low-lunge': { tries: { stanceCm: 42, kneeBendDeg: 90, leanDeg: 14 }, most: { stanceCm: 55 }, least: { leanDeg: 8 } },
  'cat-cow': { tries: { stanceCm: 56, shoulderBendDeg: 92 } },
  'downward-dog': { tries: { stanceCm: 130, kneeBendDeg: 20, footCm: 16, shoulderBendDeg: 45 }, least: { kneeBendDeg: 20, shoulderBendDeg: 30 } },
  plank: { tries: { hipsCm: 16 } },
  'forearm-plank': { tries: { hipsCm: 16 } },
  'low-plank': { tries: { elbowBendDeg: 40, shouldersAheadCm: 12 }, most: { elbowBendDeg: 55, shouldersAheadCm: 16 } },
  'side-plank': { tries: { hipsCm: -8, rightArm: 160 } },
  'upward-dog': { tries: { shouldersAheadCm: -8, kneeBendDeg: 12 }, least: { hipsCm: -19 } },
  cobra: { tries: { liftDeg: 14 }, most: { liftDeg: 18 } },
  bridge: { tries: { liftDeg: 12, stanceCm: 98 }, most: { liftDeg: 16 }, least: { stanceCm: 90 } },
  boat: { tries: { leanDeg: -42, kneeBendDeg: 80, footCm: 22 }, most: { footCm: 28, leanDeg: -32 }, least: { kneeBendDeg: 65 } },
  staff: { tries: { kneeBendDeg: 15, headDeg: 15 }, least: { kneeBendDeg: 12 }, foldDeg: -25 },
  'seated-forward-fold': { tries: { kneeBendDeg: 15, ...arms('knee') }, least: { kneeBendDeg: 12 }, foldDeg: -3 },
  'easy-seat': { tries: {} },
  child: { tries: {}, most: { kneeBendDeg: 118 } },
  corpse: { tries: { kneeBendDeg: 12 } },
};

/** An adult with tight hips, hamstrings and shoulders, who has never done yoga. */
export const STIFF: Habits = {
  wobblePx: 2.5,
  firstTry: (entryId) => STIFFNESS[entryId]?.tries ?? {},

  withinReach(entryId, wanted) {
    const { most, least, foldDeg = Infinity } = STIFFNESS[entryId] ?? {};
    const form = { ...wanted };
    const keep = (nearer: typeof Math.min, limits: Limits) =>
      Object.entries(limits).forEach(([measure, limit]) => {
        form[measure as Measure] = nearer(form[measure as Measure], limit);
      });
    keep(Math.max, { kneeBendDeg: 0, ...least });
    keep(Math.min, { turnOutDeg: MOST_TURN_OUT_DEG, ...most });
    keep(Math.min, { leanDeg: foldDeg + FOLD_PER_KNEE_DEG * form.kneeBendDeg });

    const { view, left, right } = adultIn(entryId, form);
    const trunkDeg =
      (bearing(left.hip, left.shoulder) + bearing(right.hip, right.shoulder)) / 2;
    const raised = (arm: Arm, leanDeg: number) =>
      typeof arm === 'number' ? Math.min(arm, MOST_ARM_DEG - leanDeg) : arm;
    return {
      ...form,
      leftArm: raised(form.leftArm, trunkDeg),
      rightArm: raised(form.rightArm, view === 'front' ? -trunkDeg : trunkDeg),
    };
  },
};
