import { hip, kneeToHip, trunk } from '../angles';
import { definePose, rule } from '../definePose';

export const child = definePose({
  id: 'child',
  name: "Child's Pose",
  sanskritName: 'Balasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 45,
  wayIn: 'Kneel, sit back on your heels and rest your forehead down.',
  rules: [
    rule(kneeToHip('left'), 60, 28, {
      under: 'Sink back towards your heels',
      over: 'Kneel and sit on your heels',
    }),
    rule(trunk('left'), 101, 23, {
      under: 'Let your chest rest down',
      over: 'Sink back towards your heels',
    }),
    rule(hip('left'), 24, 27, { over: 'Fold down over your knees' }),
  ],
  figure: {
    trunk: 96,
    head: 104,
    leftArm: [128, 96],
    rightArm: [120, 100],
    leftLeg: [116, -90],
    rightLeg: [116, -90],
  },
});
