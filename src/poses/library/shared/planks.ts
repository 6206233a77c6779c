import { behind, hipLine, knee, thigh } from '../../authoring/angles';
import { anyOf, depth, safety, type WrittenRule } from '../../authoring/rules';
import { legs } from '../../cues/legs';
import { spine } from '../../cues/spine';

/** With the knees close under them, the hips have no room to lower. */
const fromAllFours = { angle: knee('both'), underDeg: 152, cue: legs.stepBackIntoLine };

export const hipsInLine = safety(hipLine('both'), 176, 28, {
  under: { ...spine.lowerHips, detour: fromAllFours },
  over: spine.liftHips,
});

export const kneesUp = depth(knee('both'), 176, 18, legs.liftKnees);

/** With the shoulders low, the knees reach the floor after only a slight bend. */
export const kneesUpWhenLow = depth(knee('both'), 175, 10, legs.liftKnees);

/** With the feet down or in the air, and the thighs sloping back at about `thighDeg`. */
export function kneesDown(thighDeg: number, ...also: WrittenRule[]) {
  const thighs = depth(behind(thigh('both')), thighDeg, 28, {
    under: spine.hipsOffMat,
    over: legs.stepBackIntoLine,
  });
  return anyOf(
    [depth(knee('both'), 149, 23, legs.kneesDown), thighs, ...also],
    [depth(knee('both'), 97, 30, legs.kneesDown), thighs, ...also],
  );
}
