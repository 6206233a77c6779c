import { adultIn, film } from '../../dev/adult';
import { blend } from '../../dev/body';
import { simulatePractice } from '../../dev/simulatePractice';
import { makePlan } from '../../src/practice/plan';

const LEAVES_AT_MS = 4000;
const SIDE_ON = adultIn('half-lift', { leanDeg: 0 });
const FLAT = adultIn('cobra', { liftDeg: 2, headDeg: 0 });

/** The ids of all that is said in the 45 s after someone starts to come out of a hold. */
function heardOnLeaving(poseId, resting, moveMs) {
  const plan = makePlan([{ poseId, durationOverrideSec: 30 }], 1);
  const { send, lines } = simulatePractice(plan, { from: 'seeking' });
  const [from, to] = [adultIn(poseId.replace('-left', '')), resting].map((adult) =>
    film(adult, { side: 'left', facing: 'right' }),
  );
  for (let now = 0; now < LEAVES_AT_MS + 45_000; now += 100) {
    const keypoints = blend(from.keypoints, to.keypoints, (now - LEAVES_AT_MS) / moveMs);
    send({ type: 'frame', frame: now < LEAVES_AT_MS ? from : { ...to, keypoints } }, now);
  }
  return lines.filter(({ at }) => at > LEAVES_AT_MS).map(({ id }) => id);
}

describe.each([1000, 2500])('over %i ms', (moveMs) => {
  test.each([
    ['cobra', 'lying down', FLAT],
    ['cobra', "Child's Pose", adultIn('child')],
    ['upward-dog', 'lying down', FLAT],
    ['bridge', 'lying down', adultIn('bridge', { liftDeg: 1 })],
    ['plank', 'lying down', FLAT],
    ['plank', 'hands and knees', adultIn('cat-cow')],
    ['forearm-plank', 'lying down', FLAT],
    ['low-plank', 'lying down', FLAT],
    ['downward-dog', 'hands and knees', adultIn('cat-cow')],
    ['downward-dog', "Child's Pose", adultIn('child')],
    ['boat', 'sitting', adultIn('staff', { kneeBendDeg: 90 })],
    ['downward-dog', 'lying down', FLAT],
    ['side-plank-left', 'hands and knees', adultIn('cat-cow')],
    ['side-plank-left', 'lying down', FLAT],
    ['low-lunge-left', 'hands and knees', adultIn('cat-cow')],
    ['warrior-1-left', 'standing', SIDE_ON],
    ['chair', 'standing', SIDE_ON],
    ['standing-forward-fold', 'standing', SIDE_ON],
  ])('coming out of %s to %s is met as rest', (id, _, resting) => {
    const heard = heardOnLeaving(id, resting, moveMs);

    expect(heard.filter((each) => each !== 'waiting')).toEqual([
      'restIfNeeded',
      'offerSkip',
    ]);
  });

  test.each([
    ['tree-left', 'standing', adultIn('mountain')],
    ['tree-left', 'a wide stance', adultIn('mountain', { stanceCm: 90 })],
    ['warrior-3-left', 'standing', SIDE_ON],
    ['dancer-left', 'standing', SIDE_ON],
  ])('stepping down from %s to %s is given time', (id, _, standing) => {
    const heard = heardOnLeaving(id, standing, moveMs);

    expect(heard.slice(0, 2)).toEqual(['takeYourTime', 'restIfNeeded']);
  });
});
