import { bodyFrame, changedBody, poseBody, standingBody } from '../../../dev/body';
import { KEYPOINT_INDEX } from '../../vision/poseFrame';
import { measureBody } from '../body/measureBody';
import { judgePose } from '../judging/judgePose';
import { findPose, LIBRARY, POSES } from '.';

const SIZE = { width: 640, height: 480 };
/** Each of a pair is done much like the other in real practice. */
const OVERLAPS = {
  cobra: 'upward-dog',
  'upward-dog': 'cobra',
  'half-lift': 'standing-forward-fold',
  'standing-forward-fold': 'half-lift',
};

const judge = (pose, posture, gentleIsOpen = true) =>
  judgePose(pose, measureBody(bodyFrame(posture, SIZE, 0)), { gentleIsOpen });
const idsMatching = (posture) =>
  POSES.filter((pose) => judge(pose, posture).matched).map(({ id }) => id);
const everyRule = ({ parts }) =>
  parts.flatMap(({ ways, gentleWays }) => [...ways, ...gentleWays].flat());
const linesOf = (pose) =>
  [
    pose.stance.line,
    ...pose.wayIn,
    pose.otherSide,
    pose.caution?.line,
    pose.wayOut,
    pose.gentle?.line,
  ].filter(Boolean);
const oneSided = LIBRARY.filter(({ sides }) => sides.length === 2);

// prettier-ignore
test('every id that a session or a log may hold is a pose', () => {
  const sided = ['warrior-1', 'warrior-2', 'warrior-3', 'reverse-warrior', 'extended-side-angle', 'triangle', 'tree', 'half-moon', 'dancer', 'low-lunge', 'side-plank'];
  const ids = [
    ...sided.flatMap((id) => [`${id}-left`, `${id}-right`]),
    'mountain', 'upward-salute', 'standing-forward-fold', 'half-lift', 'chair', 'goddess', 'cat-cow',
    'downward-dog', 'plank', 'low-plank', 'forearm-plank', 'cobra', 'upward-dog', 'bridge', 'boat',
    'easy-seat', 'staff', 'seated-forward-fold', 'child', 'corpse',
  ];
  expect(POSES.map(({ id }) => id).sort()).toEqual(ids.sort());
});

test.each(['tree', 'constructor', '__proto__', 'Mountain', ''])(
  '%j is no pose id',
  (id) => {
    expect(findPose(id)).toBeUndefined();
  },
);

test('plain standing matches only Mountain', () => {
  expect(idsMatching(standingBody(SIZE))).toEqual(['mountain']);
});

test.each([
  ['by the sides', -90],
  ['overhead', 90],
])(
  'lying face down with the arms %s matches nothing, even to a tilted phone',
  (_, armDeg) => {
    for (const tilt of [-5, 0, 5]) {
      const arm = [armDeg + tilt, armDeg + tilt];
      const leg = [tilt - 90, tilt - 90];
      const flat = {
        trunk: 90 + tilt,
        head: 90 + tilt,
        leftArm: arm,
        rightArm: arm,
        leftLeg: leg,
        rightLeg: leg,
      };
      expect(idsMatching(changedBody(findPose('cobra'), flat, SIZE))).toEqual([]);
    }
  },
);

test('either side counts only where the pose is side-on', () => {
  const unchecked = oneSided.filter(({ sides }) => !sides[0].sideIsChecked);
  expect(unchecked.map(({ id }) => id)).toEqual([
    'warrior-1',
    'warrior-3',
    'dancer',
    'low-lunge',
  ]);
});

test.each(['cobra', 'upward-dog', 'bridge', 'dancer-left'])(
  'a shallow %s counts at once, so nobody is asked for a deeper backbend',
  (id) => {
    const pose = findPose(id);
    expect(judge(pose, poseBody(pose.gentle, SIZE), false)).toMatchObject({
      matched: true,
      form: 'gentle',
      tips: [],
    });
  },
);

describe.each(POSES)('$id', (pose) => {
  const forms = [['full', pose], ...(pose.gentle ? [['gentle', pose.gentle]] : [])];

  test.each(forms)(
    'has a %s figure with full marks that passes no other pose',
    (form, drawn) => {
      const own = POSES.filter(({ id, name }) =>
        pose.sideIsChecked ? id === pose.id : name === pose.name,
      );
      const posture = poseBody(drawn, SIZE);

      expect(judge(pose, posture)).toMatchObject({ matched: true, form, precision: 1 });
      expect(idsMatching(posture).filter((id) => id !== OVERLAPS[pose.id])).toEqual(
        own.map(({ id }) => id),
      );
      expect(
        drawn.outline.filter(({ x, y }) => Math.min(x, y) >= 0 && Math.max(x, y) <= 1),
      ).toHaveLength(17);
    },
  );

  test('keeps its numbers in range, and never needs the face', () => {
    for (const { targetDeg, toleranceDeg } of everyRule(pose)) {
      expect(Math.abs(targetDeg - 90)).toBeLessThanOrEqual(90);
      expect(toleranceDeg).toBeGreaterThanOrEqual(5);
      expect(toleranceDeg).toBeLessThanOrEqual(30);
    }
    expect(KEYPOINT_INDEX[pose.requiredKeypoints[0]]).toBeGreaterThan(
      KEYPOINT_INDEX.right_ear,
    );
  });

  test('eases nothing but depth in its gentle form', () => {
    const eased = pose.parts.filter(({ gentleWays }) => gentleWays.length > 0);
    expect(everyRule({ parts: eased }).filter(({ kind }) => kind !== 'depth')).toEqual(
      [],
    );
  });

  test('has words short enough to say and show, with no degrees', () => {
    pose.cues.forEach(({ text }) => expect(text).toMatch(/^[A-Z][a-z ,]{5,40}$/));
    linesOf(pose).forEach((line) => expect(line).toMatch(/^[A-Z][a-zV ,']{10,54}$/));
    expect(pose.wayIn.length).toBeLessThanOrEqual(2);
  });
});

test.each(oneSided)(
  '$id names the other side once mirrored',
  ({ sides: [left, right] }) => {
    const words = (pose) =>
      [
        ...linesOf(pose),
        ...pose.cues
          .filter(({ id }) => !/-(left|right)$/.test(id))
          .map(({ text }) => text),
      ]
        .join(' ')
        .split(' ');
    const swap = (word) => ({ left: 'right', right: 'left' })[word] ?? word;
    expect(words(left)).toContain('left');
    expect(words(right)).toEqual(words(left).map(swap));
  },
);
