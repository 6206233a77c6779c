import type { Side } from '../definition';
import type { Angle } from '../rule';

type Joint = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';

export type Limbs = Side | 'both';

const at =
  (from: Joint | 'plumb', joint: Joint, to: Joint, sign?: 1) =>
  (limbs: Limbs): Angle => {
    const side = limbs === 'both' ? 'left' : limbs;
    return {
      from: from === 'plumb' ? from : `${side}_${from}`,
      joint: `${side}_${joint}`,
      to: `${side}_${to}`,
      sign,
      bothHalves: limbs === 'both',
    };
  };

const pointing = (joint: Joint, to: Joint) => at('plumb', joint, to, 1);

// How open a joint is: 180 is straight.
export const elbow = at('shoulder', 'elbow', 'wrist');
export const shoulder = at('hip', 'shoulder', 'elbow');
export const knee = at('hip', 'knee', 'ankle');

// Where a part points: 0 is up, 90 is ahead and 180 is down. Past 180 it points back.
// In a one-sided pose that faces the phone, ahead is towards the pose's own side.
export const trunk: Angle = { from: 'plumb', joint: 'pelvis', to: 'chest', sign: 1 };
export const arm = pointing('shoulder', 'wrist');
export const upperArm = pointing('shoulder', 'elbow');
export const forearm = pointing('elbow', 'wrist');
export const leg = pointing('hip', 'ankle');
export const thigh = pointing('hip', 'knee');
export const shin = pointing('knee', 'ankle');

/** The same, with 90 behind the body. */
export const behind = (angle: Angle): Angle => ({ ...angle, sign: -1 });

/** The same, with 90 level in either direction. */
export const anyWay = (angle: Angle): Angle => ({ ...angle, sign: undefined });

/** 180 with the shoulders, hips and knees in line. Less is a pike and more is a sag. */
export const hipLine = at('shoulder', 'hip', 'knee', 1);

/** 180 with the whole body straight. Less is a backbend. */
export const arch = behind(at('shoulder', 'hip', 'ankle')('both'));

/** 180 with the head in line with the spine. Less is tipped back. */
export const neck: Angle = { from: 'pelvis', joint: 'chest', to: 'head', sign: 1 };

/** How far apart the feet are, seen from the hips: 0 is together. */
export const feetApart: Angle = {
  from: 'left_ankle',
  joint: 'pelvis',
  to: 'right_ankle',
};

export const kneesApart: Angle = { from: 'left_knee', joint: 'pelvis', to: 'right_knee' };

/** About 35 with the chest turned to the phone, and 0 side-on. */
export const chestTurn: Angle = {
  from: 'left_shoulder',
  joint: 'pelvis',
  to: 'right_shoulder',
};

/** How high the hips are, seen from one thing on the floor and against another. */
export const hipHeight = (from: 'knee' | 'ankle', to: 'elbow' | 'wrist'): Angle =>
  at('hip', from, to, 1)('both');

// The gap between a hand and a part, seen from the shoulder: 0 is touching it.
export const handToHip = at('wrist', 'shoulder', 'hip');
export const handToFoot = at('wrist', 'shoulder', 'ankle');

/** 90 with both feet on the floor. */
export const ankleToAnkle: Angle = {
  from: 'plumb',
  joint: 'left_ankle',
  to: 'right_ankle',
};

/** Each shin against the floor between the feet: over 90, the knee is past the ankle. */
export const shinsToFloor: Angle = {
  from: 'left_knee',
  joint: 'left_ankle',
  to: 'right_ankle',
  bothHalves: true,
};

/** 180 with each arm carrying on the line of the shoulders. */
export const armsWithShoulders: Angle = {
  from: 'right_shoulder',
  joint: 'left_shoulder',
  to: 'left_wrist',
  bothHalves: true,
};
