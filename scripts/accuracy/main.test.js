import { spawnSync } from 'node:child_process';
import { bodyFrame, poseBody } from '../../dev/body';
import { findPose } from '../../src/poses/library';
import { scratchFolder } from '../../test/scratchFolder';

const SIZE = { width: 640, height: 480 };
const { at, put } = scratchFolder();

function putTrace(row) {
  const frames = Array.from({ length: 25 }, (_, index) => [index * 200, ...row]);
  put('traces/a.json', JSON.stringify({ ...SIZE, frames }));
  const labels = [null, 'feet too wide'].map((fault) => ({
    file: 'a.json',
    pose: 'mountain',
    fault,
  }));
  put('traces/labels.json', JSON.stringify(labels));
}

const accuracy = (...flags) =>
  spawnSync(process.execPath, ['-r', 'tsx/cjs', 'main.ts', at(), ...flags], {
    cwd: __dirname,
    encoding: 'utf8',
  });

test('ends with the figures as JSON, and fails the check on the one that falls short', () => {
  const { keypoints } = bodyFrame(poseBody(findPose('mountain'), SIZE), SIZE, 0);
  putTrace(keypoints.flatMap(({ x, y, confidence }) => [x, y, confidence]));
  put('photos/tree/broken.jpg', 'text');

  const { stdout, stderr, status } = accuracy('--json', '--check');

  expect(JSON.parse(stdout.trim().split('\n').at(-1))).toEqual({
    photos: {
      accepted: null,
      fullForm: null,
      worstPose: null,
      wrongPose: null,
      otherAccepted: null,
      tipped: null,
      emptySeen: null,
      poses: 0,
    },
    clips: { inCredited: null, outCredited: null, faultCredited: null },
    traces: { faultsNamed: 0, goodQuiet: 1 },
    gesture: { misfired: 0 },
  });
  expect(stderr).toMatch(/Left out .*broken.jpg.*\nfaultsNamed is 0.00%.*\n$/);
  expect(status).toBe(1);
});

test('stops at a malformed trace, and says where the fault is', () => {
  putTrace([0.5, 0.5, 1]);
  expect(accuracy()).toMatchObject({
    stderr: `Can't use ${at('traces/a.json')}: frames[0] must be 52 numbers\n`,
    status: 1,
  });
});
