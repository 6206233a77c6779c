import type { Figure, PoseDefinition } from '../../src/poses/definition';
import type { Posture, FrameSize } from './posture';
import { changedBody } from './changedBody';

/** Whatever bears weight stays on the floor, since people watch these in the demo. */
const MISTAKES: Record<string, Partial<Figure>> = {
  mountain: { leftArm: [-128, -122], rightArm: [128, 122] },
  'upward-salute': { leftArm: [-55, -50], rightArm: [55, 50] },
  'standing-forward-fold': {
    trunk: 100,
    head: 115,
    leftArm: [180, 180],
    rightArm: [180, 180],
  },
  chair: { trunk: 16, leftLeg: [166, -170], rightLeg: [166, -170] },
  goddess: { leftLeg: [-142, -168], rightLeg: [142, 168] },
  'warrior-1': { trunk: 38, head: 24, leftArm: [34, 30], rightArm: [38, 34] },
  'warrior-2': { rightArm: [128, 132] },
  'reverse-warrior': { leftLeg: [-140, -160], rightLeg: [149, 149] },
  'extended-side-angle': { rightArm: [75, 100] },
  triangle: { rightArm: [-48, -52] },
  tree: { trunk: -24, head: -26, leftArm: [-54, -44], rightArm: [6, -4] },
  'warrior-3': { rightLeg: [-128, -128] },
  'half-moon': { rightLeg: [126, 126] },
  dancer: { leftArm: [155, 150] },
  'low-lunge': { trunk: 50, head: 40, leftArm: [70, 64], rightArm: [76, 70] },
  'downward-dog': { trunk: 112, head: 130, leftArm: [149, 149], rightArm: [149, 149] },
  plank: { trunk: 100, head: 100, leftLeg: [-138, -138], rightLeg: [-138, -138] },
  'forearm-plank': {
    trunk: 112,
    head: 95,
    leftArm: [165, 90],
    rightArm: [165, 90],
    leftLeg: [-123, -123],
    rightLeg: [-123, -123],
  },
  'side-plank': { rightArm: [45, 50] },
  cobra: { leftLeg: [-98, -35], rightLeg: [-98, -45] },
  bridge: {
    trunk: -92,
    leftArm: [90, 90],
    rightArm: [90, 90],
    leftLeg: [34, 150],
    rightLeg: [34, 150],
  },
  boat: { leftLeg: [48, 140], rightLeg: [44, 136] },
  staff: { trunk: -32, head: -15, leftArm: [-165, -123], rightArm: [-165, -123] },
  child: {
    trunk: 122,
    head: 105,
    leftArm: [123, 90],
    rightArm: [123, 90],
    leftLeg: [166, -90],
    rightLeg: [166, -90],
  },
};

/** The pose with one common mistake, which stops the timer and earns a correction. */
export function faultyBody(pose: PoseDefinition, frameSize: FrameSize): Posture {
  const mistake = MISTAKES[pose.id.replace(/-(left|right)$/, '')];
  if (!mistake) {
    throw new Error(`Add a mistake for ${pose.name} to dev/body/faultyBody.ts`);
  }
  return changedBody(pose, mistake, frameSize);
}
