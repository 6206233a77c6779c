import { POSES } from '../../src/poses/library';
import { makePlan } from '../../src/practice/plan';
import { runDemoPractice } from './runDemoPractice';

const planOf = (poses) =>
  makePlan(
    poses.map(({ id }) => ({ poseId: id, durationOverrideSec: 10 })),
    1,
  );

test.each(POSES)(
  'the demo practitioner is corrected in $id, then completes it',
  (pose) => {
    const { current, lines } = runDemoPractice(planOf([pose]), {
      width: 640,
      height: 480,
    });

    const corrections = lines.filter(({ kind }) => kind === 'correction');
    expect(corrections).toHaveLength(1);
    expect(pose.cues.map(({ id }) => id)).toContain(corrections[0].id);
    expect(current().results).toMatchObject([{ status: 'completed', heldSec: 10 }]);
  },
);

test('the demo practitioner completes every pose in one portrait session', () => {
  const { current } = runDemoPractice(planOf(POSES), { width: 480, height: 640 });

  expect(current().results).toMatchObject(
    POSES.map(({ id }) => ({ poseId: id, status: 'completed' })),
  );
});
