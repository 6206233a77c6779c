import { knee, kneeToAnkle, trunk } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const bridge = definePose({
  id: 'bridge',
  name: 'Bridge',
  sanskritName: 'Setu Bandha Sarvangasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 30,
  wayIn: 'Lie on your back, knees bent, feet flat. Press down and lift your hips.',
  rules: {
    // A low bridge counts, so only someone lying flat is asked to lift.
    trunk: rule(trunk('left'), 124, 23, {
      under: cues.easeHipsOffMat('left'),
      over: cues.lowerHipsLittle('left'),
    }),
    knee: rule(knee('left'), 78, 30, {
      under: cues.walkFeetOutLittle('left'),
      over: cues.walkFeetCloserIn('left'),
    }),
    kneeToAnkle: rule(kneeToAnkle('left'), 174, 26, {
      under: cues.bringHeelsUnderKnees('left'),
    }),
  },
  figure: {
    trunk: -126,
    bend: -30,
    head: -72,
    leftArm: [96, 90],
    rightArm: [96, 90],
    leftLeg: [75, 178],
    rightLeg: [77, 168],
  },
});
