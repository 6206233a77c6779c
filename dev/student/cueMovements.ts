import { arms } from '../adult';
import { both, by, mending, to, type Movement } from './movement';

const STRAIGHT = 4;

/** On the feet it is the knees that move the hips. */
const hips =
  (way: 1 | -1): Movement =>
  (form, textbook) =>
    (textbook.kneeBendDeg > STRAIGHT
      ? by('kneeBendDeg', -12 * way)
      : both(by('hipsCm', 6 * way), by('liftDeg', 6 * way)))(form, textbook);

/** Towards upright, from a lean either way. */
const chestUp =
  (deg: number): Movement =>
  ({ leanDeg }) => ({
    leanDeg: Math.sign(leanDeg) * Math.max(0, Math.abs(leanDeg) - deg),
  });

/** The camera can't tell the change, since this body is always square to it. */
const turnChest = to({});

/** What the words of each cue make a person do, on a pose's left side. */
// prettier-ignore
const MOVEMENTS: [Movement, ...cueIds: string[]][] = [
  // A knee that bends over a planted foot travels forward, however short the stance is.
  [by('kneeBendDeg', 20), 'bend-knee', 'bend-knees', 'sit-lower'],
  [by('kneeBendDeg', 15), 'bend-knee-a-little', 'bend-knees-a-little', 'knee-over-ankle', 'draw-knees-in'],
  [by('kneeBendDeg', -15), 'ease-knee-back', 'lengthen-legs', 'knees-off-mat', 'lengthen-standing-leg'],
  [to({ kneeBendDeg: STRAIGHT }), 'straighten-legs', 'stretch-legs-out'],
  [to({ backKneeBendDeg: STRAIGHT }), 'straighten-back-leg'],
  [mending('shinDeg'), 'weight-into-heels', 'hips-over-feet', 'hips-over-foot'],
  [mending('turnOutDeg'), 'press-knees-out', 'cross-legs'],
  [to({ kneesDown: 'none' }), 'lift-knees', 'lift-back-knee'],
  [to({ kneesDown: 'one' }), 'lower-back-knee', 'rest-back-foot'],
  [to({ kneesDown: 'both' }), 'knees-down'],

  [by('stanceCm', 18), 'step-wider', 'step-longer', 'step-forward', 'feet-under-knees'],
  [by('stanceCm', 10), 'walk-feet-back', 'walk-feet-out', 'walk-hands-forward'],
  [by('stanceCm', -12), 'step-closer', 'walk-feet-in'],
  [mending('stanceCm'), 'feet-under-hips', 'feet-side-by-side'],
  [mending('legLiftDeg', 'kneeBendDeg'), 'feet-down', 'legs-together'],
  [to({ legLiftDeg: 0, footCm: 34 }), 'foot-to-leg'],
  [to({ legLiftDeg: 0, footCm: 16 }), 'heel-to-ankle'],
  [both(by('footCm', 15), by('turnOutDeg', 15)), 'open-knee'],
  [by('footCm', 15), 'lift-feet', 'float-feet'],
  [by('footCm', -10), 'lower-feet', 'drop-knee'],
  [by('legLiftDeg', 20), 'lift-back-leg', 'float-back-leg'],
  [by('legLiftDeg', -12), 'lower-back-leg'],
  [mending('backKneeBendDeg'), 'heel-up'],

  [hips(1), 'hips-higher', 'hips-off-mat'],
  [hips(-1), 'hips-lower', 'hips-down', 'hips-to-heels', 'fold-over-knees'],
  [to({ hipsCm: 0 }), 'lift-hips', 'lower-hips'],
  [to({ hipsCm: 0, kneesDown: 'none' }), 'step-back-into-line'],
  [by('shoulderBendDeg', -20), 'hips-up-and-back', 'press-chest-back'],
  [mending('stanceCm', 'shoulderBendDeg', 'shouldersAheadCm'), 'hips-over-knees', 'shoulders-over-hands', 'hands-under-shoulders', 'hand-under-shoulder', 'elbows-under-shoulders', 'elbows-over-wrists'],

  [to({ leanDeg: 0 }), 'stand-tall', 'sit-tall', 'chest-upright', 'come-upright'],
  [chestUp(18), 'lift-chest'],
  [chestUp(10), 'come-up-a-little', 'sit-up-a-little'],
  [by('leanDeg', 20), 'fold', 'tip-forward', 'lean-over-leg', 'hands-down-legs'],
  [by('leanDeg', -12), 'lean-back', 'lean-to-back-leg'],
  [mending('leanDeg'), 'lie-back'],
  [by('liftDeg', 8), 'chest-off-mat'],
  [by('liftDeg', -10), 'lower-chest'],
  [turnChest, 'turn-chest-down', 'turn-chest-forward', 'turn-chest-open'],
  [to({ headDeg: 0 }), 'head-level', 'neck-long', 'look-ahead'],

  [to(arms(8)), 'arms-by-sides'],
  [to(arms(150)), 'arms-wide-v'],
  [mending('leftArm', 'rightArm'), 'arms-overhead', 'arms-beside-ears'],
  [both(chestUp(10), mending('leftArm', 'rightArm')), 'lift-chest-and-arms'],
  [to(arms(88)), 'lift-arms-level', 'lower-arms-level'],
  [to({ leftArm: 88 }), 'lift-arms-level-left', 'lower-arms-level-left', 'reach-arm-forward'],
  [to({ rightArm: 88 }), 'lift-arms-level-right', 'lower-arms-level-right'],
  [mending('leftArm', 'rightArm', 'elbowBendDeg'), 'reach-arms-out', 'reach-arms-out-left', 'reach-arms-out-right', 'reach-arm-overhead'],
  [mending('rightArm'), 'reach-arm-up', 'hand-on-leg', 'hold-foot'],
  [to({ rightArm: 'hip' }), 'hand-on-hip'],
  [to(arms('hip')), 'hands-on-hips', 'arms-level-or-on-hips'],
  [to(arms('heart')), 'hands-to-heart'],
  [to(arms('thigh')), 'arms-up-or-on-thighs'],
  [to(arms('foot')), 'hands-towards-feet'],

  [to({ onForearms: false, elbowBendDeg: STRAIGHT }), 'straighten-arms', 'straighten-arm', 'press-up'],
  [to({ onForearms: true }), 'forearms-down'],
  [mending('elbowBendDeg', 'shouldersAheadCm'), 'bend-elbows', 'lift-shoulders'],
  [both(by('elbowBendDeg', 25), by('shouldersAheadCm', 7)), 'bend-elbows-a-little'],
];

export const CUE_MOVEMENTS = new Map(
  MOVEMENTS.flatMap(([movement, ...cueIds]) =>
    cueIds.map((id) => [id, movement] as const),
  ),
);
