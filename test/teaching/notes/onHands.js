import { counts, ideal, isNot, stops, told } from './note';

// prettier-ignore
const ANY_PLANK = [
  counts('the knees down', { kneesDown: 'both' }),
  told('the hips 10 cm high', { hipsCm: 10 }, 'lower-hips'),
  told('the hips 10 cm low', { hipsCm: -10 }, 'lift-hips'),
  told('the hips piked to 147°', { hipsCm: 18 }, 'lower-hips'),
  stops('the hips 25 cm high', { hipsCm: 25 }, 'lower-hips'),
  stops('the hips 16 cm low', { hipsCm: -16 }, 'lift-hips'),
  told('the knees down and the hips 10 cm high', { kneesDown: 'both', hipsCm: 10 }, 'lower-hips', 'step-back-into-line', 'lift-knees'),
  told('one knee down', { kneesDown: 'one' }, 'lift-knees', 'knees-down', 'step-back-into-line'),
  stops('the face up', { faceUp: true, footCm: 8 }, 'come-onto-all-fours'),
];

// prettier-ignore
export const onHands = {
  'cat-cow': [
    ideal('the head up, in Cow', { headDeg: -50 }),
    ideal('the head down, in Cat', { headDeg: 60 }),
    counts('the hands a little ahead', { stanceCm: 62, shoulderBendDeg: 88 }),
    stops('the hips back at the heels', { stanceCm: 62, shoulderBendDeg: 30 }, 'hips-over-knees', 'shoulders-over-hands'),
    isNot('Plank', {}, 'plank'),
    isNot('Downward Dog', {}, 'downward-dog'),
  ],
  'downward-dog': [
    counts('the knees bent 50°', { kneeBendDeg: 50, footCm: 15 }),
    counts('tight shoulders', { shoulderBendDeg: 35, footCm: 14 }),
    counts('bent knees and tight shoulders', { stanceCm: 112, kneeBendDeg: 50, shoulderBendDeg: 30, footCm: 15 }),
    told('one leg in the air', { legLiftDeg: 90 }, 'feet-down'),
    told('the forearms down', { onForearms: true, stanceCm: 92, shoulderBendDeg: 15 }, 'straighten-arms', 'press-up'),
    stops('the shoulders over the hands', { shoulderBendDeg: 70, footCm: 15 }, 'press-chest-back', 'hips-up-and-back'),
    isNot('Plank', {}, 'plank'),
    isNot('hands and knees', {}, 'cat-cow'),
  ],
  plank: [
    ...ANY_PLANK,
    told('the knees down and the hips 10 cm low', { kneesDown: 'both', hipsCm: -10 }, 'lift-hips'),
    isNot('hands and knees', {}, 'cat-cow'),
    isNot('Upward Dog', {}, 'upward-dog'),
  ],
  'forearm-plank': [
    ...ANY_PLANK,
    stops('straight arms', { onForearms: false }, 'forearms-down'),
    isNot('lying on the forearms, in Sphinx', { footCm: 8, hipsCm: -14 }),
  ],
  'low-plank': [
    ...ANY_PLANK,
    counts('the knees down and the elbows half bent', { kneesDown: 'both', elbowBendDeg: 55, shouldersAheadCm: 16 }),
    told('the shoulders dipped below the elbows', { elbowBendDeg: 125, shouldersAheadCm: 22 }, 'lift-shoulders'),
    stops('straight arms', { elbowBendDeg: 5, shouldersAheadCm: 5 }, 'bend-elbows', 'bend-elbows-a-little'),
    isNot('lying on the floor', { liftDeg: 4, headDeg: 0 }, 'cobra'),
  ],
  'side-plank': [
    counts('the lower knee down', { kneesDown: 'one' }),
    counts('the top hand on the hip', { rightArm: 'hip' }),
    counts('the lower knee down and the top hand on the hip', { kneesDown: 'one', rightArm: 'hip' }),
    counts('the forearm down', { onForearms: true }),
    told('the supporting elbow bent 45°', { elbowBendDeg: 45 }, 'straighten-arm'),
    told('the supporting elbow bent 70°', { elbowBendDeg: 70 }, 'straighten-arm'),
    stops('the hips 18 cm low', { hipsCm: -18 }, 'lift-hips'),
  ],
  'upward-dog': [
    counts('the thighs down and the elbows soft', { hipsCm: -25, kneeBendDeg: 12, elbowBendDeg: 35, shouldersAheadCm: -10 }),
    told('the head thrown back', { headDeg: -65 }, 'neck-long', 'look-ahead'),
    isNot('Plank', {}, 'plank'),
    isNot('Staff', { leanDeg: -20, leftArm: 'behind', rightArm: 'behind' }, 'staff'),
  ],
};
