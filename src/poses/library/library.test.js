import {
  bendRule,
  bodyFrame,
  changedBody,
  poseBody,
  standingBody,
} from '../../../dev/body';
import { KEYPOINT_INDEX } from '../../vision/poseFrame';
import { measureBody } from '../body/measureBody';
import { judgePose } from '../judging/judgePose';
import { findPose, LIBRARY, POSES } from '.';

const SIZE = { width: 640, height: 480 };
const PAST_TOLERANCE_DEG = 5;

const judge = (pose, body) =>
  judgePose(pose, measureBody(bodyFrame(body, SIZE, 0)), null);
const idsMatching = (body) =>
  POSES.filter((pose) => judge(pose, body).matched).map(({ id }) => id);
const allRules = (pose) => [...pose.rules, ...pose.rulesIfSeen];
const textsOf = (pose) => pose.cues.map(({ text }) => text);
const oneSided = LIBRARY.filter(({ sides }) => sides.length === 2);

test('the library lists 24 poses, 11 of them with a left and a right side', () => {
  expect(LIBRARY).toHaveLength(24);
  expect(oneSided).toHaveLength(11);
  expect(new Set(POSES.map(({ id }) => id)).size).toBe(35);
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
])('lying flat with the arms %s matches nothing, even to a tilted phone', (_, armDeg) => {
  for (const tilt of [-5, 0, 5]) {
    const arm = [armDeg + tilt, armDeg + tilt];
    const leg = [tilt - 90, tilt - 90];
    const flat = {
      trunk: 90 + tilt,
      leftArm: arm,
      rightArm: arm,
      leftLeg: leg,
      rightLeg: leg,
    };
    expect(idsMatching(changedBody(findPose('cobra'), flat, SIZE))).toEqual([]);
  }
});

describe.each(POSES)('$id', (pose) => {
  test('has an outline with full marks that passes no other pose', () => {
    const accepted = POSES.filter(({ id, name }) =>
      pose.halves === 'either' ? name === pose.name : id === pose.id,
    );
    expect(idsMatching(poseBody(pose, SIZE))).toEqual(accepted.map(({ id }) => id));
    expect(judge(pose, poseBody(pose, SIZE)).precision).toBe(1);
  });

  test('keeps its numbers in range, and never needs the face', () => {
    const within = (least, most) => (value) => value >= least && value <= most;
    expect(
      allRules(pose)
        .map((rule) => rule.toleranceDeg)
        .every(within(5, 30)),
    ).toBe(true);
    expect(
      allRules(pose)
        .map((rule) => rule.targetDeg)
        .every(within(0, 180)),
    ).toBe(true);
    expect(pose.outline.flatMap(({ x, y }) => [x, y]).filter(within(0, 1))).toHaveLength(
      34,
    );
    expect(KEYPOINT_INDEX[pose.requiredKeypoints[0]]).toBeGreaterThan(
      KEYPOINT_INDEX.right_ear,
    );
  });

  test('has words short enough to say and show, with no degrees', () => {
    textsOf(pose).forEach((text) => expect(text).toMatch(/^[A-Z][a-z ]{5,39}$/));
    expect(pose.wayIn).toMatch(/^[^.]{10,52}\.( [^.]{10,52}\.)?$/);
    expect(pose.wayIn.split(' ').length).toBeLessThanOrEqual(16);
  });

  const bends = allRules(pose)
    .flatMap((rule) =>
      [-1, 1].map((sign) => ({
        rule,
        deltaDeg: sign * (rule.toleranceDeg + PAST_TOLERANCE_DEG),
      })),
    )
    .filter(({ rule, deltaDeg }) => Math.abs(rule.targetDeg + deltaDeg - 90) < 90);

  test.each(bends)(
    'gives the cue for $rule.from > $rule.joint > $rule.to off by $deltaDeg',
    ({ rule, deltaDeg }) => {
      const goesBothWays = bends.filter((bend) => bend.rule === rule).length === 2;
      const cueId =
        deltaDeg > 0 && (goesBothWays || rule.overCueId) ? rule.overCueId : rule.cueId;

      const { matched, correction } = judge(pose, bendRule(pose, rule, deltaDeg, SIZE));

      expect(matched).toBe(false);
      expect(pose.cues).toContainEqual(
        expect.objectContaining({ id: cueId, text: correction.text }),
      );
    },
  );
});

test.each(oneSided)(
  '$id names the other side once mirrored',
  ({ sides: [left, right] }) => {
    const words = (pose) =>
      [pose.wayIn, ...textsOf(pose)].join(' ').toLowerCase().split(' ');
    const swap = (word) => ({ left: 'right', right: 'left' })[word] ?? word;
    expect(words(left)).toContain('left');
    expect(words(right)).toEqual(words(left).map(swap));
  },
);
