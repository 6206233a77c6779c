import type { PoseDefinition, PoseView } from '../../src/poses/definition';
import { arms, type Form } from './form';
import { astride, hinged, lunging, onOneLeg } from './shapes/onFeet';
import { bowed, crossLegged, onBack, onFront, sitting } from './shapes/onFloor';
import { onAllFours, planking } from './shapes/onHands';
import type { Shape } from './skeleton';

const ON_TOES = { footCm: 17 };

/** Each pose as a teacher would show it. Nothing here comes from its rules or its figure. */
// prettier-ignore
export const TEXTBOOK: Record<string, [Shape, PoseView, Partial<Form>]> = {
  mountain: [astride, 'front', { turnOutDeg: 0 }],
  'upward-salute': [astride, 'front', { turnOutDeg: 0, ...arms(175) }],
  'standing-forward-fold': [hinged, 'side', { kneeBendDeg: 8, leanDeg: 155, headDeg: 20, ...arms('below') }],
  'half-lift': [hinged, 'side', { kneeBendDeg: 8, leanDeg: 95, ...arms('shin') }],
  chair: [hinged, 'side', { kneeBendDeg: 78, leanDeg: 35, ...arms(145) }],
  goddess: [astride, 'front', { stanceCm: 88, kneeBendDeg: 66, turnOutDeg: 65, ...arms(85), elbowBendDeg: 90 }],
  'warrior-1': [lunging, 'side', { stanceCm: 100, kneeBendDeg: 67, ...arms(175) }],
  'warrior-2': [lunging, 'front', { stanceCm: 124, kneeBendDeg: 73, ...arms(88) }],
  'reverse-warrior': [lunging, 'front', { stanceCm: 124, kneeBendDeg: 73, leanDeg: -25, sideBend: 0.9, leftArm: 205, rightArm: 'knee' }],
  'extended-side-angle': [lunging, 'front', { stanceCm: 120, kneeBendDeg: 82, leanDeg: 65, leftArm: 'below', rightArm: 238 }],
  triangle: [lunging, 'front', { stanceCm: 100, leanDeg: 78, leftArm: 'foot', rightArm: 178 }],
  tree: [onOneLeg, 'front', { footCm: 64, turnOutDeg: 65, ...arms('heart') }],
  'warrior-3': [onOneLeg, 'side', { leanDeg: 87, legLiftDeg: 88, ...arms(90) }],
  'half-moon': [onOneLeg, 'front', { leanDeg: 105, sideBend: 0.15, legLiftDeg: 90, leftArm: 'below', rightArm: 178 }],
  dancer: [onOneLeg, 'side', { leanDeg: 45, headDeg: -35, legLiftDeg: 82, backKneeBendDeg: 116, leftArm: 110, rightArm: 'foot' }],
  'low-lunge': [lunging, 'side', { kneesDown: 'one', stanceCm: 68, kneeBendDeg: 105, ...arms(175) }],
  'cat-cow': [onAllFours, 'side', { kneesDown: 'both', stanceCm: 49, shoulderBendDeg: 103 }],
  'downward-dog': [onAllFours, 'side', { stanceCm: 122, footCm: 9, shoulderBendDeg: 3 }],
  plank: [planking, 'side', ON_TOES],
  'forearm-plank': [planking, 'side', { ...ON_TOES, onForearms: true }],
  'low-plank': [planking, 'side', { ...ON_TOES, elbowBendDeg: 90, shouldersAheadCm: 26 }],
  'side-plank': [planking, 'front', { footCm: 11, rightArm: 178 }],
  'upward-dog': [planking, 'side', { footCm: 9, hipsCm: -27, headDeg: -10 }],
  cobra: [onFront, 'side', { liftDeg: 38, headDeg: -10 }],
  bridge: [onBack, 'side', { liftDeg: 30, stanceCm: 83, ...arms('ahead') }],
  boat: [sitting, 'side', { leanDeg: -35, headDeg: 25, footCm: 68, ...arms(88) }],
  staff: [sitting, 'side', arms('below')],
  'seated-forward-fold': [sitting, 'side', { leanDeg: 55, headDeg: 20, ...arms('foot') }],
  'easy-seat': [crossLegged, 'front', { turnOutDeg: 82, ...arms('knee') }],
  child: [bowed, 'side', { kneeBendDeg: 150, ...arms('ahead') }],
  corpse: [sitting, 'side', { leanDeg: -91, ...arms('ahead') }],
};

/** 'tree' for 'tree-left'. */
export const entryIdOf = ({ id }: PoseDefinition): string =>
  id.replace(/-(left|right)$/, '');
