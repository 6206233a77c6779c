// Warrior II in each condition that the engine treats differently.
import { inGentleForm, inPose, judge, movedUntil } from './practise';

export const POSE = 'warrior-2-left';

const lean = (deg) => ({ trunk: -deg });
const bendBackLeg = (deg, { rightLeg: [thigh, shin] }) => ({
  rightLeg: [thigh - deg / 2, shin + deg / 2],
});
const isRefused = ({ matched }) => !matched;
const hasTip = ({ tips }) => tips.length > 0;

export const good = inPose(POSE);
export const gentle = inGentleForm(POSE);
export const bad = movedUntil(POSE, lean, isRefused);
export const otherBad = movedUntil(POSE, bendBackLeg, isRefused);
export const loose = movedUntil(POSE, lean, hasTip);
export const otherLoose = movedUntil(POSE, bendBackLeg, hasTip);

export function cueFor(frame) {
  const { correction, tips } = judge(POSE, frame);
  return correction ?? tips[0];
}
