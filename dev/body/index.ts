export { bendRule } from './bendRule';
export type { Body, FrameSize } from './body';
export { bodyFrame } from './bodyFrame';
export { changedBody } from './changedBody';
export { faultyBody } from './faultyBody';
export { poseBody } from './poseBody';
export { standingBody } from './standingBody';
