import { beginPractice, inPose, setUpPractice, standing } from '../../test/practise';

const chair = inPose('chair');
const threeChairs = () => beginPractice(['chair', 'chair', 'chair'], { seconds: 10 });

test('resuming returns to framing and keeps the time held', () => {
  const run = threeChairs();
  run.show(chair, 3600);
  run.press('pause');
  run.show(chair, 5000);
  run.press('resume');
  expect(run.display()).toMatchObject({ state: 'framing', secondsLeft: 7 });

  run.show(chair, 5700);
  expect(run.display()).toMatchObject({ state: 'holding', secondsLeft: 6 });
});

test('pausing cuts off the line being said and the rest of the announcement', () => {
  const run = threeChairs();
  run.press('pause');
  run.after(20_000, { type: 'tick' });

  expect(run.lines.at(-1)).toMatchObject({ until: 4100, cutOff: true });
});

test('a repeated pose gets one result for each position', () => {
  const run = threeChairs();
  run.show(chair, 10_500);
  run.press('skip');
  run.show(chair, 12_500);
  run.press('skip');

  expect(run.current().state).toBe('finished');
  expect(run.current().results).toMatchObject([
    { status: 'completed', heldSec: 10 },
    { status: 'skipped', heldSec: 0, score: 0 },
    { status: 'skipped', heldSec: 4 },
  ]);
});

test('Previous restarts the pose before, or the first pose itself', () => {
  const run = threeChairs();
  run.show(chair, 22_000);
  expect(run.display().position).toBe(1);

  for (let press = 0; press < 2; press++) {
    run.press('previous');
    expect(run.display()).toMatchObject({
      state: 'transition',
      position: 0,
      secondsLeft: 10,
    });
    run.show(chair, 12_000);
  }
});

test('Stop marks the current pose stopped and leaves out those not reached', () => {
  const run = threeChairs();
  run.show(chair, 21_500);
  run.press('stop');

  expect(run.current().results).toMatchObject([
    { status: 'completed' },
    { status: 'stopped', heldSec: 2.5 },
  ]);
});

test.each([
  ['skip', ['skipped']],
  ['previous', ['stopped']],
])(
  'Stop in the transition after %s leaves out the pose that never began',
  (control, statuses) => {
    const run = threeChairs();
    run.press(control);
    run.press('stop');

    expect(run.current().results.map(({ status }) => status)).toEqual(statuses);
  },
);

test('stopping before the first pose has begun leaves no result', () => {
  const run = setUpPractice(['chair']);
  run.show(standing, 3000);
  run.press('stop');

  expect(run.current()).toMatchObject({ state: 'finished', results: [] });
});

test('a pose that was left for the one before keeps its seconds, and is marked as it ends', () => {
  const run = threeChairs();
  run.show(chair, 21_500);
  ['previous', 'skip', 'skip'].forEach(run.press);

  expect(run.outcome().results).toMatchObject([
    { status: 'completed', heldSec: 10 },
    { status: 'skipped', heldSec: 2.5 },
  ]);
});
