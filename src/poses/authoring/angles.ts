import type { Angle, Side } from '../definition';
import { TWIN } from '../body/mirror';

type Part = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';

const at =
  (from: Part | 'plumb', joint: Part, to: Part) =>
  (side: Side): Angle => ({
    from: from === 'plumb' ? from : `${side}_${from}`,
    joint: `${side}_${joint}`,
    to: `${side}_${to}`,
  });

/** As `at`, but ending on the other half of the body. */
const across =
  (from: Part | 'plumb', joint: Part, to: Part) =>
  (side: Side): Angle => ({ ...at(from, joint, to)(side), to: TWIN[`${side}_${to}`] });

// How open a joint is: 180 is straight.
export const elbow = at('shoulder', 'elbow', 'wrist');
export const shoulder = at('hip', 'shoulder', 'elbow');
export const hip = at('knee', 'hip', 'shoulder');
export const knee = at('hip', 'knee', 'ankle');

// Where a part points, against the plumb line: 0 is up, 90 is level and 180 is down.
export const trunk = at('plumb', 'hip', 'shoulder');
export const arm = at('plumb', 'shoulder', 'wrist');
export const upperArm = at('plumb', 'shoulder', 'elbow');
export const forearm = at('plumb', 'elbow', 'wrist');
export const kneeToShoulder = at('plumb', 'knee', 'shoulder');
export const kneeToHip = at('plumb', 'knee', 'hip');
export const kneeToAnkle = at('plumb', 'knee', 'ankle');
export const ankleToHip = at('plumb', 'ankle', 'hip');
export const shoulderToShoulder = across('plumb', 'shoulder', 'shoulder');
export const ankleToAnkle = across('plumb', 'ankle', 'ankle');

/** How far apart the feet are, seen from the hip: 0 is together. */
export const stance = across('ankle', 'hip', 'ankle');

/** The shin against the floor between the feet: over 90, the knee is past the ankle. */
export const shinToFloor = across('knee', 'ankle', 'ankle');

/** 0 with the arm beside the ear, 60 square to the trunk and 180 down by the side. */
export const reach = at('shoulder', 'elbow', 'hip');

/** 0 with the hand overhead, about 45 straight ahead and over 60 hanging from a lean. */
export const handOffTrunk = at('shoulder', 'hip', 'wrist');

/** How high the hips are above the floor between the feet and the hands. */
export const hipHeight = at('hip', 'ankle', 'wrist');

/** The gap between a hand and its foot, seen from the shoulder: 0 is holding it. */
export const handToFoot = at('wrist', 'shoulder', 'ankle');

/** 180 with the elbows and the knees on opposite sides of the hips. */
export const elbowsAhead = at('knee', 'hip', 'elbow');
