import { anyWay, knee, shin, thigh, trunk } from '../authoring/angles';
import { definePose } from '../authoring/definePose';
import { anyOf, shape, whenSeen } from '../authoring/rules';
import { seated } from '../authoring/stances';
import { legs } from '../cues/legs';
import { spine } from '../cues/spine';

export const easySeat = definePose({
  id: 'easy-seat',
  name: 'Easy Seat',
  sanskritName: 'Sukhasana',
  view: 'front',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 60,
  kind: 'resting',
  stance: seated,
  wayIn: ['Cross your legs, on a cushion if you like', 'Sit tall and rest your hands'],
  rules: {
    trunk: shape(anyWay(trunk), 0, 24, spine.sitTall),
    // Level, or low on a cushion, or held high by tight hips.
    knees: anyOf(
      shape(anyWay(thigh('both')), 92, 30, legs.cross),
      shape(anyWay(thigh('both')), 120, 26, legs.cross),
      shape(anyWay(thigh('both')), 48, 24, legs.cross),
    ),
    shins: anyOf(
      [
        whenSeen(shape(knee('both'), 15, 30, legs.cross)),
        whenSeen(shape(anyWay(shin('both')), 102, 30, legs.cross)),
      ],
      shape(knee('both'), 5, 14, legs.cross),
    ),
  },
  outWhen: [legs.cross],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-166, -132],
    rightArm: [166, 132],
    leftLeg: [-80, 104],
    rightLeg: [80, -104],
  },
});
