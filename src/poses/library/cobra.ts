import { ankleToHip, arm, elbowsAhead, knee, kneeToShoulder } from '../authoring/angles';
import { definePose, rule } from '../authoring/definePose';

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
  rules: [
    // A low cobra counts, so only someone lying flat is asked to lift.
    rule(kneeToShoulder('left'), 53, 26, {
      under: 'Walk your hands forward a little',
      over: 'Ease your chest off the mat',
    }),
    rule(ankleToHip('left'), 92, 16, {
      under: 'Rest your hips on the floor',
      over: 'Rest your feet on the floor',
    }),
    rule(knee('left'), 163, 30, { under: 'Stretch your legs out long' }),
    rule(elbowsAhead('left'), 163, 30, { under: 'Walk your hands forward a little' }),
    rule(arm('left'), 165, 30, { under: 'Bring your hands under your shoulders' }),
  ],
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
