import { knee, reach, shinToFloor, trunk } from '../angles';
import { defineOneSidedPose, rule } from '../definePose';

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
    'Step wide, bend your left knee and lean over it. Reach your right arm overhead.',
  rules: [
    rule(knee('left'), 108, 30, {
      under: 'Bend your left knee less',
      over: 'Bend your left knee more',
    }),
    rule(shinToFloor('left'), 84, 23, {
      under: 'Bend your left knee more',
      over: 'Left knee over your ankle',
    }),
    rule(knee('right'), 176, 20, { under: 'Straighten your right leg' }),
    rule(trunk('left'), 63, 30, {
      under: 'Lean out over your left leg',
      over: 'Lift your chest a little',
    }),
    // An arm straight up counts too.
    rule(reach('right'), 14, 30, { over: 'Right arm up by your ear' }),
  ],
  figure: {
    trunk: -58,
    head: -62,
    leftArm: [180, 180],
    rightArm: [-46, -52],
    leftLeg: [-96, 180],
    rightLeg: [127, 127],
  },
});
