import { arms } from '../../../dev/adult';
import { counts, ideal, isNot, stops, told } from './note';

// prettier-ignore
export const balances = {
  tree: [
    ideal('the arms overhead', arms(175)),
    ideal('the foot on the calf', { footCm: 36 }),
    counts('the toes on the floor and the heel at the ankle', { footCm: 16, turnOutDeg: 55 }),
    stops('the leg held straight out', { legLiftDeg: 45 }, 'foot-to-leg'),
    told('the leg straight out, its foot out of the picture', { legLiftDeg: 55, cutOffAt: 'back' }, 'foot-to-leg'),
    stops('a 24° lean', { leanDeg: 24, sideBend: 0.7 }, 'stand-tall'),
    isNot('standing on both feet', arms('heart'), 'mountain'),
    isNot('standing with the feet wide', { stanceCm: 60, ...arms('heart') }, 'mountain'),
  ],
  'warrior-3': [
    counts('the hands on blocks', { leanDeg: 92, legLiftDeg: 75, ...arms('block') }),
    counts('a 45° line', { leanDeg: 45, legLiftDeg: 45, ...arms(135) }),
    counts('the hands on the hips', arms('hip')),
    counts('a 45° line and the hands on the hips', { leanDeg: 45, legLiftDeg: 45, kneeBendDeg: 15, ...arms('hip') }),
    stops('the chest dropped to 122°', { leanDeg: 122, ...arms(60) }, 'lift-chest'),
    isNot('standing on both feet', { leanDeg: 85, ...arms(90) }, 'half-lift'),
    isNot('a lunge', { leanDeg: 45, ...arms(135) }, 'warrior-1'),
  ],
  'half-moon': [
    counts('the hand on a block', { leanDeg: 85, legLiftDeg: 80, leftArm: 'block' }),
    counts('a 45° line', { leanDeg: 45, legLiftDeg: 45, leftArm: 0 }),
    counts('the top hand on the hip', { rightArm: 'hip' }),
    counts('a block and the top hand on the hip', { leanDeg: 82, legLiftDeg: 65, leftArm: 'block', rightArm: 'hip' }),
    told('the standing knee bent 50°', { kneeBendDeg: 50, leanDeg: 95 }, 'lengthen-standing-leg'),
    isNot('Triangle', {}, 'triangle'),
  ],
  dancer: [
    counts('the trunk upright', { leanDeg: 5, headDeg: 0, legLiftDeg: 10, backKneeBendDeg: 140, leftArm: 165 }),
    counts('a low back leg', { leanDeg: 22, headDeg: -15, legLiftDeg: 40, backKneeBendDeg: 128 }),
    counts('the free hand on the hip', { leanDeg: 10, headDeg: 0, legLiftDeg: 20, backKneeBendDeg: 138, leftArm: 'hip' }),
    stops('the foot let go', { rightArm: -25 }, 'hold-foot'),
    isNot('Warrior III', {}, 'warrior-3'),
  ],
};
