import { arms } from '../../../dev/adult';
import { counts, ideal, isNot, stops, told } from './note';

const ON_THE_HANDS = { leanDeg: -22, headDeg: 15, ...arms('behind') };

// prettier-ignore
export const onFloor = {
  cobra: [
    counts('a lift of 10°', { liftDeg: 10 }),
    counts('a lift of 24°', { liftDeg: 24 }),
    told('the head thrown back', { headDeg: -70 }, 'neck-long', 'look-ahead'),
    stops('the feet in the air', { kneeBendDeg: 60 }, 'stretch-legs-out', 'feet-down'),
    isNot('lying flat', { liftDeg: 2, headDeg: 0 }),
    isNot('Staff', ON_THE_HANDS, 'staff'),
    isNot('Plank', {}, 'plank'),
  ],
  bridge: [
    counts('a lift of 10°', { liftDeg: 10, stanceCm: 88 }),
    counts('a lift of 17°', { liftDeg: 17, stanceCm: 88 }),
    stops('the hips on the floor', { liftDeg: 1, stanceCm: 88 }, 'hips-off-mat'),
    told('the feet far from the hips', { liftDeg: 18, stanceCm: 120 }, 'walk-feet-in'),
  ],
  boat: [
    counts('the shins level', { kneeBendDeg: 50, footCm: 42 }),
    counts('the feet just off the floor', { leanDeg: -30, kneeBendDeg: 85, footCm: 20, ...arms('thigh') }),
    told('the trunk collapsed 60° back', { leanDeg: -60, footCm: 50 }, 'lift-chest'),
    stops('the feet on the floor', { leanDeg: -30, kneeBendDeg: 85, footCm: 7 }, 'lift-feet', 'float-feet'),
  ],
  staff: [
    counts('the knees bent 35°', { kneeBendDeg: 35 }),
    counts('the trunk leaning on the hands', ON_THE_HANDS),
    counts('bent knees and the trunk leaning on the hands', { kneeBendDeg: 35, ...ON_THE_HANDS }),
    stops('the knees drawn up', { kneeBendDeg: 80 }, 'stretch-legs-out', 'lengthen-legs'),
    stops('the trunk 50° back', { ...ON_THE_HANDS, leanDeg: -50 }, 'sit-tall', 'sit-up-a-little'),
    isNot('Cobra', {}, 'cobra'),
    isNot('a high Cobra', { liftDeg: 65, headDeg: 10 }, 'cobra'),
    isNot('Upward Dog', {}, 'upward-dog'),
  ],
  'seated-forward-fold': [
    ideal('the chest on the thighs', { leanDeg: 70, headDeg: 10 }),
    counts('the knees bent 35°', { kneeBendDeg: 35, leanDeg: 40 }),
    counts('a slight fold', { leanDeg: 15, ...arms('knee') }),
    counts('a slight fold with the knees bent 35°', { leanDeg: 15, kneeBendDeg: 35, ...arms('shin') }),
    stops('the trunk leaning back', ON_THE_HANDS, 'fold', 'hands-down-legs'),
  ],
  'easy-seat': [
    ideal('the hands at the heart', arms('heart')),
    counts('the knees high', { turnOutDeg: 55 }),
    stops('a 30° slump to one side', { leanDeg: 30 }, 'sit-tall'),
    isNot('standing', {}, 'mountain'),
    isNot('Goddess', arms('heart'), 'goddess'),
  ],
  child: [
    ideal('the arms back by the feet', arms('behind')),
    counts('the hips high', { kneeBendDeg: 110 }),
    isNot('hands and knees', {}, 'cat-cow'),
    isNot('lying flat', { liftDeg: 2, headDeg: 0 }, 'cobra'),
  ],
  corpse: [
    counts('the knees over a bolster', { kneeBendDeg: 40 }),
    counts('the knees up and the feet flat', { kneeBendDeg: 100 }),
    isNot('sitting up', {}, 'staff'),
    isNot('Forearm Plank', {}, 'forearm-plank'),
  ],
};
