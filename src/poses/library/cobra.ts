import { ankleToHip, arm, elbowsAhead, knee, kneeToShoulder } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';
import * as cues from '../cues';

export const cobra = definePose({
  id: 'cobra',
  name: 'Cobra',
  sanskritName: 'Bhujangasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 20,
  wayIn: 'Lie on your front, hands under your shoulders. Gently lift your chest.',
  rules: {
    // A low cobra counts, so only someone lying flat is asked to lift.
    kneeToShoulder: rule(kneeToShoulder('left'), 53, 26, {
      under: cues.walkHandsForwardLittle('left'),
      over: cues.easeChestOffMat('left'),
    }),
    ankleToHip: rule(ankleToHip('left'), 92, 16, {
      under: cues.restHipsOnFloor('left'),
      over: cues.restFeetOnFloor('left'),
    }),
    knee: rule(knee('left'), 163, 30, { under: cues.stretchLegsOutLong('left') }),
    elbowsAhead: rule(elbowsAhead('left'), 163, 30, {
      under: cues.walkHandsForwardLittle('left'),
    }),
    arm: rule(arm('left'), 165, 30, { under: cues.bringHandsUnderShoulders('left') }),
  },
  figure: {
    trunk: 42,
    bend: -60,
    head: 10,
    leftArm: [-164, 125],
    rightArm: [180, 122],
    leftLeg: [-98, -90],
    rightLeg: [-98, -90],
  },
});
