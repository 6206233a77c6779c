import { bodyFrame, poseBody } from '../../../dev/body';
import { gestureBody } from '../../../test/gestureBody';
import { measureBody } from '../body/measureBody';
import { POSES } from '../library';
import { isMovingOn } from './isMovingOn';

const SIZE = { width: 640, height: 480 };
const ON_CROWN_SIDE_ON = [58, -48];

function fires(posture, hidden = /^$/) {
  const frame = bodyFrame(posture, SIZE, 0);
  const keypoints = frame.keypoints.map((point) =>
    hidden.test(point.name) ? { ...point, confidence: 0.3 } : point,
  );
  return isMovingOn(measureBody({ ...frame, keypoints }));
}

describe.each(['standing', 'sitting'])('%s', (stance) => {
  test.each([
    ['facing the phone', {}],
    ['with the right hand', { leftArm: [-170, -175], rightArm: [50, -52] }],
    ['with a stiff shoulder', { leftArm: [-72, 40], head: -15 }],
    ['with the other hand on the hip', { rightArm: [150, -135] }],
    ['side-on', { view: 'side' }],
    ['side-on and slumped', { view: 'side', trunk: 20, head: 30, leftArm: [85, -20] }],
  ])('a hand on the head is read %s', (_, changes) => {
    expect(fires(gestureBody(SIZE, { stance, ...changes }))).toBe(true);
  });

  test('side-on, a hidden arm is excused wherever the model guesses it', () => {
    const both = gestureBody(SIZE, { stance, view: 'side', rightArm: ON_CROWN_SIDE_ON });
    expect(fires(both, /right_(elbow|wrist)/)).toBe(true);
    expect(fires(both)).toBe(false);
  });
});

test.each([
  ['both hands on the head', { rightArm: [50, -52] }],
  ['both, with one of them doubtful', { rightArm: [50, -52] }, /right_wrist/],
  ['a raised arm', { leftArm: [-5, 0] }],
  ['a wave', { leftArm: [-90, 0] }],
  ['a hand at the cheek', { leftArm: [-130, 30] }],
  ['a guess at a hidden hand', {}, /left_wrist/],
  ['nobody', {}, /./],
  [
    'a hand on the head in a fold',
    { view: 'side', trunk: 50, head: 50, leftArm: [108, 2] },
  ],
  [
    'a side-on Tree with bent arms',
    { view: 'side', rightArm: ON_CROWN_SIDE_ON, leftLeg: [130, -120] },
    /right_(elbow|wrist)/,
  ],
])('%s is not the gesture', (_, changes, ...hidden) => {
  expect(fires(gestureBody(SIZE, changes), ...hidden)).toBe(false);
});

test('no form of any pose is the gesture, whichever arm is hidden', () => {
  const firing = POSES.filter((pose) =>
    [pose, pose.gentle].some(
      (form) =>
        form &&
        [undefined, /left_wrist/, /right_wrist/].some((hidden) =>
          fires(poseBody(form, SIZE), hidden),
        ),
    ),
  );
  expect(firing.map(({ id }) => id)).toEqual([]);
});
