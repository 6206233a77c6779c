import { boundsOf } from '../../src/poses/body/geometry';
import type { PoseDefinition } from '../../src/poses/definition';
import { adultIn } from '../adult/adultIn';
import { arms, type Form } from '../adult/form';
import { keypointsOf } from '../adult/keypointsOf';
import { entryIdOf } from '../adult/textbook';
import { poseBody } from './poseBody';
import type { Posture, FrameSize } from './posture';

/** The side of an outline's square, at which an adult is the size of the drawn figure. */
const OUTLINE_CM = 190;

// prettier-ignore
const MISTAKES: Record<string, Partial<Form>> = {
  mountain: arms(55),
  'upward-salute': arms(105),
  'standing-forward-fold': { leanDeg: 65, ...arms(0) },
  'half-lift': { leanDeg: 150, ...arms('below') },
  chair: { leanDeg: 72, ...arms(110) },
  goddess: { kneeBendDeg: 12 },
  'warrior-1': { leanDeg: 38, ...arms(145) },
  'warrior-2': { rightArm: 48 },
  'reverse-warrior': { stanceCm: 105, kneePastCm: 20 },
  'extended-side-angle': { stanceCm: 105, kneePastCm: 20 },
  triangle: { kneeBendDeg: 45 },
  tree: { leanDeg: 24, sideBend: 0.7 },
  'warrior-3': { leanDeg: 122, ...arms(60) },
  'half-moon': { kneeBendDeg: 55, leanDeg: 95 },
  dancer: { rightArm: -25 },
  'low-lunge': { kneesDown: 'none', stanceCm: 110, kneePastCm: 0 },
  'cat-cow': { stanceCm: 62, shoulderBendDeg: 30 },
  'downward-dog': { shoulderBendDeg: 70, footCm: 15 },
  plank: { hipsCm: 25 },
  'forearm-plank': { hipsCm: 25 },
  'low-plank': { hipsCm: 25 },
  'side-plank': { hipsCm: -18 },
  'upward-dog': { shouldersAheadCm: -36, hipsCm: -19 },
  cobra: { kneeBendDeg: 60 },
  bridge: { liftDeg: 1, stanceCm: 88 },
  boat: { leanDeg: -30, kneeBendDeg: 85, footCm: 7 },
  staff: { kneeBendDeg: 80 },
  'seated-forward-fold': { leanDeg: -22, ...arms('behind') },
  'easy-seat': { leanDeg: 30 },
  child: { kneeBendDeg: 90 },
  corpse: { leanDeg: -50, ...arms('behind') },
};

/** The pose with one common mistake, which stops the timer and earns a correction. */
export function faultyBody(pose: PoseDefinition, frameSize: FrameSize): Posture {
  const id = entryIdOf(pose);
  const mistake = MISTAKES[id];
  if (!mistake) {
    throw new Error(`Add a mistake for ${pose.name} to dev/body/faultyBody.ts`);
  }
  const points = keypointsOf(adultIn(id, mistake), pose.side);
  const { left, right, top: lowest } = boundsOf(points);
  // Turned the same way as the pose's outline.
  const flip = (pose.view === 'front') === (pose.side === 'right') ? -1 : 1;
  const outline = points.map(({ x, y }) => ({
    x: 0.5 + (flip * (x - (left + right) / 2)) / OUTLINE_CM,
    y: 1 - (y - lowest) / OUTLINE_CM,
  }));
  return poseBody({ outline }, frameSize);
}
