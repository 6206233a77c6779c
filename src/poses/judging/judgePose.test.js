import fc from 'fast-check';
import {
  bodyFrame,
  changedBody,
  faultyBody,
  poseBody,
  standingBody,
} from '../../../dev/body';
import { KEYPOINT_NAMES } from '../../vision/poseFrame';
import { measureBody } from '../body/measureBody';
import { judgePose } from './judgePose';
import { findPose, POSES } from '../library';

const SIZE = { width: 640, height: 480 };
const FAR_LIMBS = /right_(elbow|wrist|knee|ankle)/;
const warrior = findPose('warrior-2-left');
const plank = findPose('plank');

const frameOf = (body) => bodyFrame(body, SIZE, 0);
const doing = (pose, changes = {}) => frameOf(changedBody(pose, changes, SIZE));
const edit = (frame, names, change) => ({
  ...frame,
  keypoints: frame.keypoints.map((point) =>
    names.test(point.name) ? { ...point, ...change(point) } : point,
  ),
});
const withConfidence = (frame, names, confidence) =>
  edit(frame, names, () => ({ confidence }));

const down = [180, 180];
const upright = {
  trunk: 0,
  leftArm: down,
  rightArm: down,
  leftLeg: down,
  rightLeg: down,
};
const standingSideOn = withConfidence(doing(findPose('chair'), upright), FAR_LIMBS, 0.2);

describe('matching', () => {
  test('angles are the same in a tall and a wide frame', () => {
    for (const size of [
      { width: 300, height: 1200 },
      { width: 1600, height: 400 },
    ]) {
      const frame = bodyFrame(poseBody(warrior, size), size, 0);
      expect(judgePose(warrior, measureBody(frame), null)).toMatchObject({
        matched: true,
        precision: 1,
      });
    }
  });

  test('a keypoint counts from a confidence of 0.5', () => {
    const at = (confidence) =>
      judgePose(
        warrior,
        measureBody(withConfidence(doing(warrior), /left_wrist/, confidence)),
        null,
      );
    expect(at(0.5)).toMatchObject({ matched: true, unseen: [] });
    expect(at(0.49)).toMatchObject({ matched: false, unseen: ['left_wrist'] });
  });

  test('a rule past half its tolerance still passes, but lowers the precision', () => {
    expect(
      judgePose(warrior, measureBody(doing(warrior, { rightArm: [104, 104] })), null),
    ).toMatchObject({
      matched: true,
      precision: (warrior.rules.length - 1) / warrior.rules.length,
    });
  });

  test('Tree counts with the lifted foot hidden', () => {
    const tree = findPose('tree-left');
    const frame = withConfidence(doing(tree), /right_ankle/, 0.2);
    expect(judgePose(tree, measureBody(frame), null)).toMatchObject({
      matched: true,
      unseen: [],
    });
  });
});

describe('corrections', () => {
  test('the worst rule is the largest error for its tolerance, not in degrees', () => {
    const frame = doing(warrior, { trunk: -27, rightArm: [120, 120] });
    expect(judgePose(warrior, measureBody(frame), null)).toMatchObject({
      correction: { text: 'Bring your chest upright' },
      joints: { left_hip: 'off', right_shoulder: 'off', right_knee: 'good' },
    });
  });

  test('a correction points at the part that it names', () => {
    const frame = doing(warrior, { leftLeg: [-115, 155] });
    expect(judgePose(warrior, measureBody(frame), null)).toMatchObject({
      correction: { text: expect.stringContaining('left knee'), joint: 'left_knee' },
      joints: { left_knee: 'off' },
    });
  });

  test('unseen ankles are reported as unseen, and never earn a knee cue', () => {
    const frame = withConfidence(doing(warrior, { leftLeg: [-135, -135] }), /ankle/, 0);
    const { unseen, correction, joints } = judgePose(warrior, measureBody(frame), null);
    expect(unseen).toEqual(['left_ankle', 'right_ankle']);
    expect(correction).toBeNull();
    expect(joints).not.toHaveProperty('left_knee');
  });

  test('someone turned the wrong way hears that before any angle', () => {
    expect(judgePose(warrior, measureBody(standingSideOn), null).correction.text).toBe(
      'Face the phone',
    );
    expect(
      judgePose(plank, measureBody(frameOf(standingBody(SIZE))), null).correction.text,
    ).toBe('Turn side-on');
  });

  test('the rules alone decide a match, so Mountain counts side-on', () => {
    expect(
      judgePose(findPose('mountain'), measureBody(standingSideOn), null),
    ).toMatchObject({
      matched: true,
      correction: null,
    });
  });

  test.each(POSES.filter(({ side, halves }) => side && halves === 'named'))(
    '$id done well on the other side gets "Switch sides"',
    (pose) => {
      const other = POSES.find(({ name, id }) => name === pose.name && id !== pose.id);
      expect(judgePose(pose, measureBody(doing(other)), null).correction).toEqual({
        text: 'Switch sides',
        joint: null,
      });
    },
  );
});

describe('side-on', () => {
  test('the better-seen half is judged, facing either way', () => {
    const turned = edit(frameOf(faultyBody(plank, SIZE)), /./, ({ x }) => ({ x: 1 - x }));
    const frame = withConfidence(turned, /left_(elbow|wrist|knee|ankle)/, 0.2);
    expect(judgePose(plank, measureBody(frame), null)).toMatchObject({
      unseen: [],
      correction: { text: 'Lower your hips into line', joint: 'right_hip' },
    });
  });

  test('the half being judged changes only when the other is clearly better seen', () => {
    let judgement = null;
    const halves = [0.84, 0.76, 0.84, 0.76, 0.4, 0.84].map((leftConfidence) => {
      const frame = withConfidence(
        withConfidence(doing(plank), /right/, 0.8),
        /left/,
        leftConfidence,
      );
      judgement = judgePose(plank, measureBody(frame), judgement);
      return judgement.joints.left_hip ? 'left' : 'right';
    });
    expect(halves).toEqual(['left', 'left', 'left', 'left', 'right', 'right']);
  });

  test.each([/left_(elbow|wrist)/, /right_(elbow|wrist)/])(
    'Warrior I counts with %s hidden',
    (arm) => {
      const pose = findPose('warrior-1-left');
      expect(
        judgePose(pose, measureBody(withConfidence(doing(pose), arm, 0.1)), null).matched,
      ).toBe(true);
    },
  );
});

describe('framing', () => {
  test.each(POSES)(
    'someone just standing, either way round, is in view for $id',
    (pose) => {
      expect(
        judgePose(pose, measureBody(frameOf(standingBody(SIZE))), null).unseen,
      ).toEqual([]);
      expect(judgePose(pose, measureBody(standingSideOn), null).unseen).toEqual([]);
    },
  );

  test('a foot beyond the picture is missed, though the other one is seen', () => {
    const frame = edit(standingSideOn, /right_ankle/, () => ({ x: 1.1, confidence: 0 }));
    expect(
      judgePose(findPose('warrior-1-left'), measureBody(frame), null).unseen,
    ).toEqual(['right_ankle']);
  });
});

test('any frame is either a match, or has something to say about why not', () => {
  const wobble = fc.record({
    dx: fc.oneof(fc.constant(0), fc.double({ min: -0.3, max: 0.3, noNaN: true })),
    confidence: fc.constantFrom(0, 0.4, 0.6, 0.9, 0.9, 0.9, 1, 1),
  });
  const wobbles = fc.tuple(...KEYPOINT_NAMES.map(() => wobble));
  fc.assert(
    fc.property(fc.constantFrom(...POSES), wobbles, (pose, changes) => {
      const frame = edit(doing(pose), /./, ({ name, x }) => {
        const { dx, confidence } = changes[KEYPOINT_NAMES.indexOf(name)];
        return { x: x + dx, confidence };
      });
      const { matched, unseen, correction, precision } = judgePose(
        pose,
        measureBody(frame),
        null,
      );
      expect(matched).toBe(unseen.length === 0 && correction === null);
      expect(precision >= 0 && precision <= 1).toBe(true);
    }),
    { seed: 24, numRuns: 500 },
  );
});
