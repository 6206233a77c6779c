import type { Stance } from '../definition';

export const standing: Stance = {
  id: 'stand',
  line: 'Stand with your feet under your hips',
  ruledOutBy: ['sitting', 'faceUp', 'faceDown'],
};

export const standingWide: Stance = {
  ...standing,
  id: 'stand-wide',
  line: 'Stand with your feet wide apart',
};

export const onAllFours: Stance = {
  id: 'come-onto-all-fours',
  line: 'Come onto your hands and knees',
  ruledOutBy: ['standing', 'sitting', 'faceUp'],
};

/** With the chest turned to the phone, the face may well look up. */
export const inPlank: Stance = {
  id: 'come-into-plank',
  line: 'Come into a plank',
  ruledOutBy: ['standing'],
};

export const onFront: Stance = {
  id: 'lie-on-front',
  line: 'Lie on your front',
  ruledOutBy: ['standing', 'sitting', 'faceUp'],
};

export const onBack: Stance = {
  id: 'lie-on-back',
  line: 'Lie on your back',
  ruledOutBy: ['standing', 'sitting', 'faceDown'],
};

export const seated: Stance = {
  id: 'sit-down',
  line: 'Sit down on the mat',
  ruledOutBy: ['standing'],
};
