import { arm, elbow, knee, shinToFloor, trunk } from '../authoring/angles';
import { defineOneSidedPose, rule } from '../authoring/definePose';

export const warrior2 = defineOneSidedPose({
  id: 'warrior-2',
  name: 'Warrior II',
  spokenName: 'Warrior Two',
  sanskritName: 'Virabhadrasana II',
  view: 'front',
  halves: 'named',
  onFloor: false,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn:
    'Step wide and turn your left foot out. Bend that knee and reach your arms wide.',
  rules: [
    rule(knee('left'), 114, 30, {
      under: 'Ease your left knee back over the ankle',
      over: 'Bend your left knee more',
    }),
    rule(shinToFloor('left'), 84, 23, {
      under: 'Bend your left knee more',
      over: 'Ease your left knee back over the ankle',
    }),
    rule(knee('right'), 175, 18, { under: 'Straighten your right leg' }),
    // Shoulders are wider than hips, so each flank of an upright trunk leans out a little.
    rule(trunk('left'), 7, 14, { over: 'Bring your chest upright' }),
    rule(trunk('right'), 7, 14, { over: 'Bring your chest upright' }),
    rule(arm('left'), 88, 19, {
      under: 'Lower your left arm a little',
      over: 'Lift your left arm to shoulder height',
    }),
    rule(arm('right'), 89, 20, {
      under: 'Lower your right arm a little',
      over: 'Lift your right arm to shoulder height',
    }),
    rule(elbow('left'), 174, 30, { under: 'Reach your left arm out' }),
    rule(elbow('right'), 174, 30, { under: 'Reach your right arm out' }),
  ],
  figure: {
    trunk: 0,
    head: 0,
    leftArm: [-90, -89],
    rightArm: [90, 89],
    leftLeg: [-110, 180],
    rightLeg: [132, 132],
  },
});
