import { anyWay, feetApart, knee, thigh } from '../../authoring/angles';
import { shape, whenSeen } from '../../authoring/rules';
import { legs } from '../../cues/legs';

export const onBothFeet = [
  shape(knee('both'), 176, 20, legs.straighten),
  shape(anyWay(thigh('both')), 178, 22, legs.feetUnderHips),
];

/** Side-on, one foot hides the other unless it has strayed. */
export const feetSideBySide = whenSeen(shape(feetApart, 0, 30, legs.feetSideBySide));
