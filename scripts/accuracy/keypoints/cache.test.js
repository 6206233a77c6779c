import { execFileSync } from 'node:child_process';
import { scratchFolder } from '../../../test/scratchFolder';
import { openCache } from './openCache';
import { playOrRecord } from './playOrRecord';

const { at, put } = scratchFolder();

function shelfFor({
  tracker = 'v1',
  sample = 'pixels',
  name = 'a.jpg',
  manner = 600,
} = {}) {
  return openCache(at('cache'), [put('tracker.ts', tracker)])(put(name, sample), manner);
}

test.each([
  [{}, true],
  [{ name: 'renamed.jpg' }, true],
  [{ sample: 'pixelz' }, false],
  [{ tracker: 'v2' }, false],
  [{ manner: 3000 }, false],
])('after a change of %j, keypoints are reused: %s', (change, isReused) => {
  shelfFor().add({ x: NaN });
  expect(shelfFor(change).values()).toEqual(isReused ? [{ x: NaN }] : []);
});

test('a clip is tracked again only for a viewer that asks something new of it', async () => {
  const record = jest.fn(async ({ ask, see }) =>
    [0, 1, 2].map((timestampMs) => {
      const request = ask(timestampMs);
      see(request);
      return { timestampMs, request, frame: request };
    }),
  );
  async function seenIfSteadyFrom(steadyMs) {
    const startViewer = (seen = []) => ({
      seen,
      ask: (timestampMs) => (timestampMs < steadyMs ? 'track' : 'trackSteadyHold'),
      see: (frame) => seen.push(frame),
    });
    return (await playOrRecord(shelfFor(), startViewer, record)).seen;
  }

  for (let round = 0; round < 2; round++) {
    expect(await seenIfSteadyFrom(2)).toEqual(['track', 'track', 'trackSteadyHold']);
    expect(await seenIfSteadyFrom(9)).toEqual(['track', 'track', 'track']);
  }
  expect(record).toHaveBeenCalledTimes(2);
});

test('the key covers the tracker, the readers and their packages, and no rule', () => {
  const list = `require('./track');
    require('./filesBehind').filesBehind(require.cache[require.resolve('./track')]).join()`;
  const files = execFileSync(process.execPath, ['-r', 'tsx/cjs', '-p', list], {
    cwd: __dirname,
    encoding: 'utf8',
  });
  for (const part of ['src/vision/tracker.ts', 'readClip.ts', '@litertjs', '/sharp/']) {
    expect(files).toContain(part);
  }
  expect(files).not.toMatch(/src\/(poses|practice)/);
});
