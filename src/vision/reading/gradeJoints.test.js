import { gradeJoints } from './gradeJoints';
import { KEYPOINT_NAMES } from '../poseFrame';

const grade = (changes) =>
  gradeJoints(
    KEYPOINT_NAMES.map((name) => ({
      confidence: 0.9,
      heat: 0.8,
      inView: true,
      ...changes[name],
    })),
  );

const hidden = { confidence: 0.2 };
const cutOff = { confidence: 0, heat: 0, inView: false };

test('the face plays no part', () => {
  expect(grade({ nose: { heat: 0 }, left_ear: hidden, right_ear: hidden })).toEqual(
    grade({}),
  );
});

test('a joint claimed where there is no heat is a flaw', () => {
  expect(grade({ left_wrist: { heat: 0.1 } }).flaws).toBe(1);
});

test('a limb behind its twin is no flaw, but losing both is one', () => {
  expect(grade({ right_knee: { ...hidden, heat: 0.1 }, left_ankle: hidden }).flaws).toBe(
    0,
  );
  expect(grade({ left_knee: hidden, right_knee: hidden }).flaws).toBe(1);
});

test('feet beyond the picture are no flaw, and cost little clarity', () => {
  const { flaws, clarity } = grade({ left_ankle: cutOff, right_ankle: cutOff });
  expect(flaws).toBe(0);
  expect(clarity).toBeGreaterThan(0.7);
});
