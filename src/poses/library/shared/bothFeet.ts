import { anyWay, knee, kneesApart, thigh } from '../../authoring/angles';
import { shape, whenSeen } from '../../authoring/rules';
import { legs } from '../../cues/legs';

export const onBothFeet = [
  shape(knee('both'), 176, 20, legs.straighten),
  shape(anyWay(thigh('both')), 178, 22, legs.feetUnderHips),
];

/** Side-on, one leg hides the other unless it has strayed. */
export const feetSideBySide = whenSeen(shape(kneesApart, 0, 30, legs.feetSideBySide));
