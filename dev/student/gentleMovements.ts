import { arms } from '../adult';
import { both, by, to, type Movement } from './movement';

const A_LITTLE = { kneeBendDeg: 38 };
const KNEES_DOWN = to({ kneesDown: 'both', hipsCm: 0 });

/** What the words of each pose's gentle line make a person do. */
// prettier-ignore
export const GENTLE_MOVEMENTS: Record<string, Movement> = {
  'upward-salute': to(arms(145)),
  'standing-forward-fold': to({ kneeBendDeg: 40, leanDeg: 110, ...arms('shin') }),
  'half-lift': to({ kneeBendDeg: 35, leanDeg: 60, ...arms('thigh') }),
  chair: to({ ...A_LITTLE, leanDeg: 25, ...arms('thigh') }),
  goddess: to(A_LITTLE),
  'warrior-1': both(both(by('stanceCm', -15), by('kneeBendDeg', -8)), to(arms('hip'))),
  'warrior-2': to({ ...A_LITTLE, ...arms('hip') }),
  'reverse-warrior': to({ ...A_LITTLE, leanDeg: -8, leftArm: 180 }),
  'extended-side-angle': to({ leftArm: 'forearmOnThigh', rightArm: 'hip' }),
  triangle: to({ leanDeg: 32, leftArm: 'knee', rightArm: 'hip' }),
  tree: to({ legLiftDeg: 0, footCm: 16 }),
  'warrior-3': to({ leanDeg: 45, legLiftDeg: 45 }),
  'half-moon': to({ leanDeg: 80, leftArm: 'block', rightArm: 'hip' }),
  dancer: to({ leanDeg: 5, headDeg: 0, legLiftDeg: 10, backKneeBendDeg: 138 }),
  'low-lunge': to({ leanDeg: 15, ...arms(35) }),
  'downward-dog': to({ kneeBendDeg: 45 }),
  plank: KNEES_DOWN,
  'forearm-plank': KNEES_DOWN,
  'low-plank': both(KNEES_DOWN, to({ elbowBendDeg: 50, shouldersAheadCm: 15 })),
  'side-plank': to({ kneesDown: 'one', rightArm: 'hip' }),
  'upward-dog': to({ hipsCm: -25, kneeBendDeg: 12, elbowBendDeg: 35, shouldersAheadCm: -10 }),
  cobra: to({ liftDeg: 12 }),
  bridge: to({ liftDeg: 12 }),
  boat: to({ leanDeg: -30, kneeBendDeg: 85, footCm: 20, ...arms('thigh') }),
  staff: to({ kneeBendDeg: 35, leanDeg: -20, ...arms('behind') }),
  'seated-forward-fold': to({ kneeBendDeg: 40, leanDeg: 18, ...arms('shin') }),
  child: to({ kneeBendDeg: 112 }),
};
