import { hipLine, knee } from '../../authoring/angles';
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

/** With the feet down or in the air. */
export const kneesDown = (...also: WrittenRule[]) =>
  anyOf(
    [depth(knee('both'), 149, 23, legs.kneesDown), ...also],
    [depth(knee('both'), 97, 30, legs.kneesDown), ...also],
  );
