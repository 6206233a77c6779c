import { ankleToHip, elbowsAhead, knee, kneeToShoulder, upperArm } from '../angles';
import { definePose, rule } from '../definePose';

export const cobra = definePose({
  id: 'cobra',
  name: 'Cobra',
  sanskritName: 'Bhujangasana',
  view: 'side',
  halves: 'nearer',
  onFloor: true,
  difficulty: 1,
  idealDurationSec: 20,
  wayIn: 'Lie on your front, hands under your shoulders, and gently lift your chest.',
  rules: [
    // A low cobra counts, so only someone lying flat is asked to lift.
    rule(kneeToShoulder('left'), 54, 27, {
      under: 'Lower your chest a little',
      over: 'Ease your chest off the mat',
    }),
    rule(ankleToHip('left'), 90, 15, {
      under: 'Rest your hips on the floor',
      over: 'Rest your feet on the floor',
    }),
    rule(knee('left'), 163, 30, { under: 'Stretch your legs out long' }),
    rule(elbowsAhead('left'), 166, 27, { under: 'Hands under your shoulders' }),
    rule(upperArm('left'), 150, 30, { under: 'Hands under your shoulders' }),
  ],
  figure: {
    trunk: 40,
    head: 20,
    leftArm: [-150, 128],
    rightArm: [-166, 118],
    leftLeg: [-92, -90],
    rightLeg: [-90, -88],
  },
});
