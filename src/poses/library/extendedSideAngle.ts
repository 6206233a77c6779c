import { knee, reach, shinToFloor, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const extendedSideAngle = defineOneSidedPose({
  id: 'extended-side-angle',
  name: 'Extended Side Angle',
  sanskritName: 'Utthita Parsvakonasana',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 2,
  idealDurationSec: 30,
  wayIn:
    'Step wide, left foot out, and bend that knee. Lean over it, right arm overhead.',
  rules: [
    rule(knee('left'), 108, 30, {
      under: 'Ease your left knee back over the ankle',
      over: 'Bend your left knee more',
    }),
    rule(shinToFloor('left'), 84, 23, {
      under: 'Bend your left knee more',
      over: 'Ease your left knee back over the ankle',
    }),
    rule(knee('right'), 176, 20, { under: 'Straighten your right leg' }),
    rule(trunk('left'), 63, 30, {
      under: 'Lean out over your left leg',
      over: 'Lift your chest a little',
    }),
    // An arm straight up counts too.
    rule(reach('right'), 14, 30, { over: 'Reach your right arm overhead' }),
  ],
  figure: {
    trunk: -62,
    bend: -20,
    head: -72,
    leftArm: [180, 180],
    rightArm: [-48, -54],
    leftLeg: [-98, 180],
    rightLeg: [135, 135],
  },
});
