import { arms } from '../../../dev/adult';
import { counts, ideal, isNot, stops, told } from './note';

const SHALLOW = { stanceCm: 88, kneePastCm: 0 };
const THIGH_LEVEL = { stanceCm: 132, kneePastCm: 0 };
const KNEE_BACK = ['ease-knee-back', 'step-wider', 'step-longer'];
const BEND_KNEE = ['bend-knee', 'bend-knee-a-little', 'knee-over-ankle'];

// prettier-ignore
export const lunges = {
  'warrior-1': [
    ideal('the front thigh level', { stanceCm: 113, kneePastCm: 0 }),
    counts('a short stance', { stanceCm: 65, kneePastCm: 0 }),
    counts('the hands on the hips', arms('hip')),
    counts('a short stance and the hands on the hips', { stanceCm: 65, kneePastCm: 0, ...arms('hip') }),
    told('the knee 12 cm past the ankle', { kneePastCm: 12 }, ...KNEE_BACK),
    told('the knee 12 cm past the ankle in a short stance', { stanceCm: 70, kneePastCm: 12 }, ...KNEE_BACK),
    told('a 25° lean back', { leanDeg: -25, ...arms(195) }, 'chest-upright'),
    stops('a 38° lean forward', { leanDeg: 38, ...arms(145) }, 'chest-upright', 'lift-chest'),
    stops('the back knee bent 50°', { backKneeBendDeg: 50, kneePastCm: 0 }, 'straighten-back-leg'),
    stops('a straight front knee', { kneeBendDeg: 4 }, ...BEND_KNEE),
  ],
  'warrior-2': [
    ideal('the front thigh level', THIGH_LEVEL),
    counts('a shallow bend with the knee stacked', SHALLOW),
    counts('a shallow bend in a wide stance', { stanceCm: 110, kneeBendDeg: 42 }),
    counts('the hands on the hips', arms('hip')),
    counts('a shallow bend and the hands on the hips', { ...SHALLOW, ...arms('hip') }),
    told('the knee 12 cm past the ankle', { kneePastCm: 12 }, ...KNEE_BACK),
    told('the knee 12 cm past the ankle in a short stance', { stanceCm: 90, kneePastCm: 12 }, ...KNEE_BACK),
    stops('the knee 20 cm past the ankle', { stanceCm: 105, kneePastCm: 20 }, ...KNEE_BACK),
    stops('a straight front knee', { stanceCm: 115, kneeBendDeg: 4 }, ...BEND_KNEE),
    stops('the back knee bent 35°', { backKneeBendDeg: 35, kneePastCm: 0 }, 'straighten-back-leg'),
    stops('a 22° lean over the front leg', { leanDeg: 22, kneePastCm: 0 }, 'chest-upright'),
    told('both arms drooping 30°', arms(58), 'lift-arms-level', 'arms-level-or-on-hips'),
    told('the back arm drooping 30°', { rightArm: 58 }, 'lift-arms-level-right', 'arms-level-or-on-hips'),
  ],
  'reverse-warrior': [
    ideal('the front thigh level', THIGH_LEVEL),
    counts('a shallow bend', { ...SHALLOW, leanDeg: -14, leftArm: 185, rightArm: 'thigh' }),
    told('the knee 12 cm past the ankle', { kneePastCm: 12 }, ...KNEE_BACK),
    stops('the knee 20 cm past the ankle', { stanceCm: 105, kneePastCm: 20 }, ...KNEE_BACK),
    stops('a lean the wrong way', { leanDeg: 20, sideBend: 0.3, kneePastCm: 0, leftArm: 180 }, 'lean-to-back-leg'),
    isNot('Warrior II', {}, 'warrior-2'),
  ],
  'extended-side-angle': [
    counts('a shallow bend', { ...SHALLOW, leanDeg: 40, leftArm: 'knee', rightArm: 215 }),
    counts('the top hand on the hip', { rightArm: 'hip' }),
    counts('the top arm straight up', { rightArm: 180 }),
    counts('a forearm on the thigh', { leanDeg: 48, kneePastCm: 0, leftArm: 'forearmOnThigh', rightArm: 225 }),
    told('the knee 12 cm past the ankle', { stanceCm: 110, kneePastCm: 12 }, ...KNEE_BACK),
    stops('a straight front knee', { stanceCm: 110, kneeBendDeg: 4, leftArm: 'shin' }, ...BEND_KNEE),
  ],
  triangle: [
    counts('a 35° lean', { leanDeg: 35, leftArm: 'knee' }),
    counts('a 35° lean with the arms in one line', { leanDeg: 35, leftArm: 55, rightArm: 125 }),
    counts('the hand high on the shin', { leanDeg: 52, leftArm: 'shin' }),
    counts('the top hand on the hip', { rightArm: 'hip' }),
    counts('a 35° lean and the top hand on the hip', { stanceCm: 85, leanDeg: 35, leftArm: 'knee', rightArm: 'hip' }),
    stops('the front knee bent 45°', { kneeBendDeg: 45 }, 'straighten-legs'),
    stops('no lean', { leanDeg: 0, leftArm: 20 }, 'lean-over-leg'),
  ],
  'low-lunge': [
    counts('the hands on blocks', { leanDeg: 50, ...arms('block') }),
    counts('the hands on the knee', { leanDeg: 8, ...arms(35) }),
    counts('both knees square', { stanceCm: 44, kneePastCm: 0 }),
    told('a 35° lean back', { leanDeg: -35, ...arms(205) }, 'chest-upright', 'come-upright'),
    stops('the back knee up', { kneesDown: 'none', stanceCm: 110, kneePastCm: 0 }, 'lower-back-knee'),
  ],
};
