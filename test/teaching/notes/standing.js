import { arms } from '../../../dev/adult';
import { counts, ideal, isNot, stops, told } from './note';

// prettier-ignore
export const standing = {
  mountain: [
    ideal('the feet together', { stanceCm: 9 }),
    ideal('the feet hip-width apart', { stanceCm: 22 }),
    counts('the hands at the heart', arms('heart')),
    told('the feet 55 cm apart', { stanceCm: 55 }, 'feet-under-hips'),
    told('the head tilted 20° left', { headDeg: 20 }, 'head-level'),
    told('the head tilted 20° right', { headDeg: -20 }, 'head-level'),
    told('the arms held 40° out', arms(40), 'arms-by-sides'),
    told('one arm up, its hand out of the picture', { rightArm: 170, cutOffAt: 'top' }, 'arms-by-sides'),
    stops('one arm up', { rightArm: 165 }, 'arms-by-sides'),
    stops('a 20° lean', { leanDeg: 20, headDeg: -25 }, 'stand-tall'),
  ],
  'upward-salute': [
    ideal('the palms together', arms(190)),
    counts('the arms in a 40° V', arms(160)),
    counts('each arm 40° out', arms(140)),
    stops('the arms level', arms(90), 'arms-overhead', 'arms-wide-v'),
    stops('one arm down', { rightArm: 8 }, 'arms-overhead', 'arms-wide-v'),
    told('a 15° lean', { leanDeg: 15, leftArm: 160, rightArm: 190 }, 'stand-tall'),
  ],
  'standing-forward-fold': [
    counts('the hands on the shins and the trunk at 110°', { leanDeg: 110, ...arms('shin') }),
    counts('the knees bent 50°', { kneeBendDeg: 50, leanDeg: 130 }),
    counts('the knees bent 50° and the trunk at 110°', { kneeBendDeg: 50, leanDeg: 110, ...arms('shin') }),
    counts('soft knees and a stiff back', { kneeBendDeg: 38, leanDeg: 124 }),
    stops('a 45° bow', { leanDeg: 45, ...arms(0) }, 'fold', 'hands-down-legs'),
    isNot('a squat', { kneeBendDeg: 125, shinDeg: 35, leanDeg: 70 }),
    isNot('Downward Dog', {}, 'downward-dog'),
  ],
  'half-lift': [
    counts('the hands on the thighs and the trunk at 65°', { leanDeg: 65, kneeBendDeg: 20, ...arms('thigh') }),
    counts('the knees bent 45°', { kneeBendDeg: 45, leanDeg: 85 }),
    counts('the fingertips on the floor', { leanDeg: 112, ...arms('below') }),
    told('the trunk hanging at 150°', { leanDeg: 150, ...arms('below') }, 'lift-chest'),
    stops('a 25° bow', { leanDeg: 25, ...arms(0) }, 'fold', 'hands-down-legs'),
  ],
  chair: [
    counts('a shallow bend', { kneeBendDeg: 40, leanDeg: 20, ...arms(155) }),
    counts('the hands on the thighs', { kneeBendDeg: 60, ...arms('thigh') }),
    counts('a shallow bend and the hands on the thighs', { kneeBendDeg: 40, leanDeg: 25, ...arms('thigh') }),
    counts('the arms straight ahead', arms(90)),
    told('the shins 43° forward', { shinDeg: 43, leanDeg: 25 }, 'weight-into-heels'),
    stops('the shins 52° forward', { shinDeg: 52, kneeBendDeg: 100, leanDeg: 25 }, 'weight-into-heels'),
    told('the chest low, at 58°', { leanDeg: 58, ...arms(125) }, 'lift-chest'),
    stops('the chest dropped to 72°', { leanDeg: 72, ...arms(110) }, 'lift-chest'),
    told('the arms sinking to 30° below level', arms(60), 'lift-chest-and-arms', 'arms-up-or-on-thighs'),
    stops('straight legs', { kneeBendDeg: 6, leanDeg: 10, ...arms(165) }, 'sit-lower', 'bend-knees-a-little'),
  ],
  goddess: [
    counts('a shallow bend', { stanceCm: 75, kneeBendDeg: 38, turnOutDeg: 50 }),
    counts('the hands at the heart', arms('heart')),
    told('the knees 14 cm past the ankles', { stanceCm: 62, kneePastCm: 14 }, 'feet-under-knees'),
    told('the knees falling in', { kneeBendDeg: 75, turnOutDeg: 10 }, 'press-knees-out', 'bend-knees'),
    stops('straight legs', { kneeBendDeg: 4 }, 'bend-knees', 'bend-knees-a-little'),
  ],
};
