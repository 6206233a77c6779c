import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { bodyFrame, faultyBody, poseBody, standingBody } from '../../dev/body';
import { findPose, LIBRARY } from '../../src/poses/library';
import { listSamples } from './listSamples';
import { reachesReady } from './replay';
import { scoreClips } from './scoreClips';
import { scorePhotos } from './scorePhotos';
import { shortfalls } from './shortfalls';

const SIZE = { width: 640, height: 480 };
const doing = (id) => poseBody(findPose(id), SIZE);
const film = (seconds, bodyAt, confidence) =>
  Array.from({ length: seconds * 10 + 1 }, (_, index) =>
    bodyFrame(bodyAt(index / 10), SIZE, index * 100, confidence),
  );

describe('listing samples', () => {
  let folder;
  const put = (file, content) => {
    mkdirSync(path.dirname(path.join(folder, file)), { recursive: true });
    writeFileSync(path.join(folder, file), content);
  };
  beforeEach(() => {
    folder = mkdtempSync(path.join(tmpdir(), 'samples-'));
  });
  afterEach(() => rmSync(folder, { recursive: true }));

  test('takes what is there, passes over stray files and names what it leaves out', async () => {
    const create = { width: 8, height: 8, channels: 3, background: 'white' };
    const picture = await sharp({ create }).png().toBuffer();
    ['tree/a.PNG', 'empty/b.png', 'headstand/c.png'].forEach((file) =>
      put(`photos/${file}`, picture),
    );
    ['notes.txt', 'tree/._a.png', 'tree/broken.jpg'].forEach((file) =>
      put(`photos/${file}`, 'text'),
    );
    put('clips/labels.json', JSON.stringify([{ file: 'gone.mp4', pose: 'tree' }]));

    expect(await listSamples(folder)).toEqual({
      people: [{ label: 'tree', file: path.join(folder, 'photos/tree/a.PNG') }],
      emptyRooms: [path.join(folder, 'photos/empty/b.png')],
      clips: [],
      notes: ['headstand', 'broken.jpg', 'gone.mp4'].map((name) =>
        expect.stringContaining(name),
      ),
    });
  });

  test('a wrong path, an empty folder and bad labels each get their own error', async () => {
    await expect(listSamples(path.join(folder, 'nowhere'))).rejects.toThrow(
      'There is no folder',
    );
    await expect(listSamples(folder)).rejects.toThrow('Found no samples');
    put(
      'clips/labels.json',
      JSON.stringify([{ file: 'a.mp4', pose: 'tree', in: [[5, 2]] }]),
    );
    await expect(listSamples(folder)).rejects.toThrow(
      /labels.json.*ends before it starts/,
    );
  });
});

test('each pose weighs the same, either side counts, and nobody found is a miss', () => {
  const photo = (label, id, confidence) => ({
    label,
    frame: bodyFrame(doing(id), SIZE, 0, confidence),
  });

  const score = scorePhotos([
    photo('tree', 'tree-left'),
    photo('tree', 'tree-right'),
    photo('tree', 'tree-left', 0),
    photo('tree', 'mountain'),
    photo('boat', 'boat'),
  ]);

  expect(score).toMatchObject({ accepted: 0.75, worstPose: 0.5 });
  expect(score.wronglyAccepted).toBeCloseTo(1 / 5 / 24, 6);
});

test('a clip is credited as the timer counts it, with the cue for the side being done', () => {
  const pose = findPose('warrior-2-right');
  const bodies = [standingBody(SIZE), poseBody(pose, SIZE), faultyBody(pose, SIZE)];

  const score = scoreClips([
    {
      entry: LIBRARY.find(({ id }) => id === 'warrior-2'),
      frames: film(8, (sec) => bodies[Math.floor(sec / 3)]),
      out: [[0, 2]],
      in: [[2, 4.5]],
      faults: [{ span: [6, 8], fault: 'back arm dropped' }],
    },
  ]);

  expect(score).toMatchObject({ inCredited: 0.5, outCredited: 0, faultCredited: 0 });
  expect(score.spans.at(-1).cue).toBe('Lift your left arm to shoulder height');
});

test('a room counts as seen only if camera setup would say "Ready"', () => {
  const standing = () => standingBody(SIZE);
  expect(reachesReady(film(2, standing))).toBe(true);
  expect(reachesReady(film(0.5, standing))).toBe(false);
  expect(reachesReady(film(2, standing, 0.4))).toBe(false);
});

test('the check names each figure that has fallen, and passes over those not measured', () => {
  const lines = shortfalls(
    { accepted: 0.99, worstPose: 0.5, emptySeen: 0.02, outCredited: 0, inCredited: null },
    { mirrored: 0.98, tilted: 0.95 },
  );
  expect(lines.map((line) => line.split(' ')[0])).toEqual([
    'worstPose',
    'emptySeen',
    'tilted',
  ]);
});
