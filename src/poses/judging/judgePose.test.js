import fc from 'fast-check';
import { bodyFrame, changedBody, poseBody, standingBody } from '../../../dev/body';
import { KEYPOINT_NAMES } from '../../vision/poseFrame';
import { pointOf } from '../body/geometry';
import { measureBody } from '../body/measureBody';
import { TWIN } from '../body/mirror';
import { findPose, POSES } from '../library';
import { judgePose } from './judgePose';

const SIZE = { width: 640, height: 480 };
const FAR_LIMBS = /right_(elbow|wrist|knee|ankle)/;
const OPEN = { gentleIsOpen: true };
const warrior = findPose('warrior-2-left');
const plank = findPose('plank');

const judge = (pose, frame, context) => judgePose(pose, measureBody(frame), context);
const frameOf = (posture) => bodyFrame(posture, SIZE, 0);
const doing = (pose, changes = {}) => frameOf(changedBody(pose, changes, SIZE));
const edit = (frame, names, change) => ({
  ...frame,
  keypoints: frame.keypoints.map((point) =>
    names.test(point.name) ? { ...point, ...change(point) } : point,
  ),
});
const withConfidence = (frame, names, confidence) =>
  edit(frame, names, () => ({ confidence }));
const mislabelled = (frame) =>
  edit(frame, /./, ({ name }) => ({ ...pointOf(frame.keypoints, TWIN[name]), name }));
const arms = (...limb) => ({ leftArm: limb, rightArm: limb });
const legs = (...limb) => ({ leftLeg: limb, rightLeg: limb });

const standingSideOn = withConfidence(
  doing(findPose('chair'), { trunk: 0, head: 0, ...arms(180, 180), ...legs(180, 180) }),
  FAR_LIMBS,
  0.2,
);
const piked = { trunk: 100, head: 100, ...legs(-135, -135) };

describe('matching', () => {
  test.each([
    { width: 300, height: 1200 },
    { width: 1600, height: 400 },
  ])('angles are true in a frame of $width by $height', (size) => {
    expect(judge(warrior, bodyFrame(poseBody(warrior, size), size, 0))).toMatchObject({
      matched: true,
      precision: 1,
    });
  });

  test('a keypoint counts from a confidence of 0.5', () => {
    const at = (confidence) =>
      judge(warrior, withConfidence(doing(warrior), /left_ankle/, confidence));
    expect(at(0.5)).toMatchObject({ matched: true, unseen: [] });
    expect(at(0.49)).toMatchObject({ matched: false, unseen: ['left_ankle'] });
    expect(at(NaN)).toMatchObject({ matched: false, unseen: ['left_ankle'] });
  });

  test('a rule past half its tolerance passes, lowers the precision and earns a tip', () => {
    expect(judge(warrior, doing(warrior, { rightArm: [110, 110] }))).toMatchObject({
      matched: true,
      precision: expect.closeTo(5 / 6),
      tips: [{ text: 'Lift your right arm to shoulder height', joint: 'right_elbow' }],
    });
  });

  test('a rule that only gives tips never stops the timer', () => {
    const mountain = findPose('mountain');
    expect(judge(mountain, doing(mountain, { head: 40 }))).toMatchObject({
      matched: true,
      tips: [{ id: 'head-level' }],
    });
  });

  test('a tip never asks for a deeper stretch', () => {
    const fold = findPose('standing-forward-fold');
    const { precision, tips } = judge(fold, doing(fold, { trunk: 128 }));
    expect(precision).toBeLessThan(1);
    expect(tips).toEqual([]);
  });
});

describe('the gentle form', () => {
  const shallow = { leftLeg: [-140, 180], rightLeg: [152, 152] };

  test('is recognised while closed, and counts once open', () => {
    expect(judge(warrior, doing(warrior, shallow))).toMatchObject({
      matched: false,
      isInGentleForm: true,
      correction: { kind: 'depth' },
    });
    expect(judge(warrior, doing(warrior, shallow), OPEN)).toMatchObject({
      matched: true,
      form: 'gentle',
    });
  });

  test('leaves the full form counting, and stops asking for depth', () => {
    const nearly = doing(warrior, { leftLeg: [-121, -178], rightLeg: [138, 138] });
    expect(judge(warrior, nearly).tips).toHaveLength(1);
    expect(judge(warrior, nearly, OPEN)).toMatchObject({
      matched: true,
      form: 'full',
      tips: [],
    });
  });

  test('rings the arm that fits neither form', () => {
    const { correction, joints } = judge(
      warrior,
      doing(warrior, { rightArm: [135, 135] }),
      OPEN,
    );
    expect(correction.joint).toBe('right_elbow');
    expect(joints.left_elbow).toBe('good');
  });

  test('is no nearer for leaving a part free', () => {
    const dancer = findPose('dancer-left');
    expect(judge(dancer, doing(dancer, { leftArm: [92, 92] }))).toMatchObject({
      matched: true,
      form: 'full',
    });
  });

  test('keeps the safety rules', () => {
    const frame = doing(warrior, { ...shallow, leftLeg: [-150, 150] });
    expect(judge(warrior, frame, OPEN).correction).toMatchObject({
      id: 'ease-knee-back',
      kind: 'safety',
    });
  });
});

describe('corrections', () => {
  test('the worst rule is the largest error for its tolerance, not in degrees', () => {
    const mountain = findPose('mountain');
    const frame = doing(mountain, { trunk: 26, head: 26, rightArm: [135, 135] });
    expect(judge(mountain, frame)).toMatchObject({
      correction: { id: 'stand-tall' },
      joints: { left_hip: 'off', right_shoulder: 'off', right_knee: 'good' },
    });
  });

  test('safety comes before a worse fault of depth', () => {
    const frame = doing(warrior, { leftLeg: [-115, 152], ...arms(180, 180) });
    expect(judge(warrior, frame).correction).toMatchObject({
      id: 'ease-knee-back',
      joint: 'left_knee',
    });
  });

  test('a short stance is widened, and only a wide one is asked to bend more', () => {
    const cueAt = (leftLeg, backDeg) =>
      judge(warrior, doing(warrior, { leftLeg, rightLeg: [backDeg, backDeg] })).correction
        .id;
    expect(cueAt([-142, 180], 153)).toBe('step-wider');
    expect(cueAt([-136, -158], 140)).toBe('bend-knee');
  });

  test('two arms with one fault get one cue', () => {
    const frame = doing(warrior, { leftArm: [-125, -125], rightArm: [112, 112] });
    expect(judge(warrior, frame).correction.text).toBe(
      'Lift both arms to shoulder height',
    );
  });

  test('a lean rings the shoulder, though its cue names a leg', () => {
    const pose = findPose('reverse-warrior-left');
    expect(judge(pose, doing(pose, { trunk: -20, bend: 0 })).correction).toMatchObject({
      text: 'Lean towards your right leg',
      joint: 'right_shoulder',
    });
  });

  test('unseen ankles are reported as unseen, and never earn a knee cue', () => {
    const frame = withConfidence(doing(warrior, { leftLeg: [-145, -145] }), /ankle/, 0);
    const { unseen, correction, joints } = judge(warrior, frame);
    expect(unseen).toEqual(['left_ankle', 'right_ankle']);
    expect(correction).toBeNull();
    expect(joints).not.toHaveProperty('left_knee');
  });

  test('the way to turn, and then the stance, come before any angle', () => {
    expect(judge(warrior, standingSideOn).correction.text).toBe('Face the phone');
    expect(judge(plank, frameOf(standingBody(SIZE))).correction.text).toBe(
      'Turn side-on',
    );
    expect(judge(plank, standingSideOn).correction.text).toBe(
      'Come onto your hands and knees',
    );
  });

  test('the rules alone decide a match, so Mountain counts side-on', () => {
    expect(judge(findPose('mountain'), standingSideOn)).toMatchObject({
      matched: true,
      correction: null,
    });
  });
});

describe('sides', () => {
  test.each(POSES.filter(({ side, sideIsChecked }) => side && sideIsChecked))(
    '$id done on the other side, in either form, gets "Switch sides"',
    (pose) => {
      const other = POSES.find(({ name, id }) => name === pose.name && id !== pose.id);
      for (const form of [other, other.gentle]) {
        expect(judge(pose, frameOf(poseBody(form, SIZE)), OPEN)).toMatchObject({
          correction: { id: 'switch-sides', joint: null },
          hasLeftPose: false,
        });
      }
    },
  );

  test.each(['reverse-warrior', 'half-moon'])(
    'the picture tells the side of %s, whatever the labels',
    (id) => {
      const left = findPose(`${id}-left`);
      expect(judge(left, mislabelled(doing(left))).matched).toBe(true);
      expect(judge(findPose(`${id}-right`), mislabelled(doing(left))).correction.id).toBe(
        'switch-sides',
      );
    },
  );
});

describe('leaving a pose', () => {
  test.each([
    ['cobra', { trunk: 90, head: 90, ...legs(-90, -90) }, true],
    ['cobra', legs(-98, -35), false],
    ['tree-left', { leftLeg: [180, 180], rightLeg: [180, 180] }, true],
    ['tree-left', { trunk: -24 }, false],
    [
      'warrior-2-left',
      { leftLeg: [-150, -150], rightLeg: [150, 150], ...arms(180, 180) },
      true,
    ],
    ['warrior-2-left', { leftLeg: [-150, -150], rightLeg: [150, 150] }, false],
    ['plank', findPose('child').figure, true],
    ['plank', piked, false],
    [
      'forearm-plank',
      { trunk: 124, head: 124, ...arms(135, 90), ...legs(-125, -125) },
      false,
    ],
    ['half-lift', { trunk: 155 }, false],
    ['cobra', { trunk: 0, head: 0, ...arms(170, 150), ...legs(112, -90) }, true],
    ['cat-cow', { trunk: 0, head: 0 }, true],
    ['staff', legs(45, 135), true],
    ['boat', { trunk: -90, head: -90, ...legs(-40, 60) }, true],
  ])('%s with %j: %s', (id, changes, hasLeftPose) => {
    const pose = findPose(id);
    expect(judge(pose, doing(pose, changes))).toMatchObject({
      matched: false,
      hasLeftPose,
    });
  });
});

test.each(['forearm-plank', 'low-plank'])(
  '%s with the shins flat on the mat is in the gentle form',
  (id) => {
    const pose = findPose(id);
    expect(
      judge(pose, doing(pose, { trunk: 73, ...legs(-107, -90) })).isInGentleForm,
    ).toBe(true);
  },
);

describe('limbs', () => {
  test('the better-seen half is judged, facing either way', () => {
    const turned = edit(doing(plank, piked), /./, ({ x }) => ({ x: 1 - x }));
    expect(
      judge(plank, withConfidence(turned, /left_(elbow|wrist|knee|ankle)/, 0.2)),
    ).toMatchObject({
      unseen: [],
      correction: { text: 'Lower your hips into line', joint: 'right_hip' },
    });
  });

  test('the far limb is judged when it is plainly seen, and excused when it is a guess', () => {
    const reaching = doing(plank, { rightArm: [80, 80] });
    expect(judge(plank, reaching).correction.joint).toBe('right_shoulder');
    expect(judge(plank, withConfidence(reaching, FAR_LIMBS, 0.55)).matched).toBe(true);
  });

  test.each([
    ['tree-left', /right_ankle/],
    ['warrior-1-left', /left_(elbow|wrist)/],
    ['warrior-2-left', /right_(elbow|wrist)/],
    ['upward-salute', /wrist/],
  ])('%s counts with %s hidden', (id, names) => {
    const pose = findPose(id);
    expect(judge(pose, withConfidence(doing(pose), names, 0.1))).toMatchObject({
      matched: true,
      unseen: [],
    });
  });

  test('a sure foot on the end of a hidden leg is still a guess', () => {
    const frame = withConfidence(
      doing(plank, { rightLeg: [130, 130] }),
      /right_knee/,
      0.4,
    );
    expect(judge(plank, frame).matched).toBe(true);
  });

  test('a foot beyond the picture is missed, though the other one is seen', () => {
    const frame = edit(doing(plank), /right_ankle/, () => ({ y: -0.1, confidence: 0 }));
    expect(judge(plank, frame)).toMatchObject({
      matched: false,
      unseen: ['right_ankle'],
    });
  });

  test.each(POSES)(
    'someone just standing, either way round, is in view for $id',
    (pose) => {
      expect(judge(pose, frameOf(standingBody(SIZE))).unseen).toEqual([]);
      expect(judge(pose, standingSideOn).unseen).toEqual([]);
    },
  );
});

test('any frame is either a match, or has something to say about why not', () => {
  const wobble = fc.record({
    dx: fc.oneof(fc.constant(0), fc.double({ min: -0.3, max: 0.3 })),
    confidence: fc.constantFrom(NaN, 0, 0.4, 0.6, 0.9, 0.9, 0.9, 0.9, 1, 1, 1, 1),
  });
  const wobbles = fc.tuple(...KEYPOINT_NAMES.map(() => wobble));
  fc.assert(
    fc.property(
      fc.constantFrom(...POSES),
      wobbles,
      fc.boolean(),
      (pose, changes, gentleIsOpen) => {
        const frame = edit(doing(pose), /./, ({ name, x }) => {
          const { dx, confidence } = changes[KEYPOINT_NAMES.indexOf(name)];
          return { x: x + dx, confidence };
        });
        const { matched, unseen, correction, precision } = judge(pose, frame, {
          gentleIsOpen,
        });
        expect(matched).toBe(unseen.length === 0 && correction === null);
        expect(precision >= 0 && precision <= 1).toBe(true);
      },
    ),
    { seed: 24, numRuns: 1000 },
  );
});
