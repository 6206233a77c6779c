import type { Angle, Side } from './definition';

type Part = 'shoulder' | 'elbow' | 'wrist' | 'hip' | 'knee' | 'ankle';

const bend =
  (from: Part, joint: Part, to: Part) =>
  (side: Side): Angle => ({
    from: `${side}_${from}`,
    joint: `${side}_${joint}`,
    to: `${side}_${to}`,
  });

const slope =
  (joint: Part, to: Part) =>
  (side: Side): Angle => ({
    from: 'plumb',
    joint: `${side}_${joint}`,
    to: `${side}_${to}`,
  });

// How open a joint is: 180 is straight.
export const elbow = bend('shoulder', 'elbow', 'wrist');
export const shoulder = bend('hip', 'shoulder', 'elbow');
export const hip = bend('knee', 'hip', 'shoulder');
export const knee = bend('hip', 'knee', 'ankle');

// Where a part points, against the plumb line: 0 is up, 90 is level and 180 is down.
export const trunk = slope('hip', 'shoulder');
export const arm = slope('shoulder', 'wrist');
export const upperArm = slope('shoulder', 'elbow');
export const forearm = slope('elbow', 'wrist');
export const leg = slope('hip', 'ankle');
export const thigh = slope('hip', 'knee');
export const shin = slope('knee', 'ankle');
