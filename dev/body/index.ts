export type { Posture, FrameSize } from './posture';
export { blend } from './blend';
export { bodyFrame } from './bodyFrame';
export { changedBody } from './changedBody';
export { faultyBody } from './faultyBody';
export { poseBody } from './poseBody';
export { standingBody } from './standingBody';
