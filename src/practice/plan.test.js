import { makePlan, plannedMinutes } from './plan';

const mountain = (durationOverrideSec = null) => ({
  poseId: 'mountain',
  durationOverrideSec,
});

test.each([
  [null, 1, 30, 8],
  [null, 1.5, 20, 5],
  [null, 0.75, 40, 11],
  [10, 1.5, 7, 5],
  [300, 0.5, 600, 16],
])(
  'override %s at %s× holds for %s s, with %s s between poses',
  (override, speed, hold, gap) => {
    expect(makePlan([mountain(override)], speed)).toMatchObject({
      steps: [{ targetSec: hold }],
      transitionSec: gap,
    });
  },
);

test('planned minutes count a transition between each pair and round up', () => {
  expect(plannedMinutes(makePlan([], 1))).toBe(0);
  expect(plannedMinutes(makePlan([mountain(26), mountain(26)], 1))).toBe(1);
  expect(plannedMinutes(makePlan([mountain(26), mountain(27)], 1))).toBe(2);
});
