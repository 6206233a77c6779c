import { parseArgs } from 'node:util';
import type { LiteRtModels } from '../../dev/litert/startTracking';
import { loadPoseModels } from '../media/loadPoseModels';
import { readClip } from '../media/readClip';
import { readPhoto } from '../media/readPhoto';
import { runScript } from '../runScript';
import { percent, share, type Share } from './counting';
import { drawMisses } from './drawMisses';
import { listSamples, type Photo } from './listSamples';
import { reachesReady } from './replay';
import { printPoses, printSpans, printTable } from './report';
import { scoreClips } from './scoreClips';
import { scorePhotos } from './scorePhotos';
import { shortfalls } from './shortfalls';
import { VARIATIONS } from './variations';
import { stillCamera, watch } from './watch';

const USAGE =
  'Usage: npm run accuracy -- DIR [--json] [--check] [--variations] [--overlays]';
const PHOTO_MS = 600;
const EMPTY_ROOM_MS = 3000;
const PROGRESS_STEPS = 10;

function readArguments() {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { json: flag, check: flag, variations: flag, overlays: flag },
  });
  const [folder, ...extra] = positionals;
  if (!folder || extra.length > 0) {
    throw new Error(USAGE);
  }
  return { ...values, folder };
}

async function inTurn<Item, Result>(
  title: string,
  items: Item[],
  work: (item: Item, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const every = Math.ceil(items.length / PROGRESS_STEPS);
  for (const [index, item] of items.entries()) {
    if (index % every === 0) {
      console.log(`${title}: ${index + 1} of ${items.length}`);
    }
    results.push(await work(item, index));
  }
  return results;
}

async function measurePhotos(
  models: LiteRtModels,
  photos: Photo[],
  variation = 'photos',
) {
  const seen = await inTurn(variation, photos, async (photo, index) => {
    const original = await readPhoto(photo.file);
    const pixels = (await VARIATIONS[variation]?.(original, index)) ?? original;
    const frames = await watch(models, stillCamera(pixels, PHOTO_MS));
    return frames.slice(-1).map((frame) => ({ ...photo, frame }));
  });
  return scorePhotos(seen.flat());
}

async function measureVariations(models: LiteRtModels, photos: Photo[]) {
  const accepted: Record<string, Share> = {};
  for (const name of Object.keys(VARIATIONS)) {
    accepted[name] = (await measurePhotos(models, photos, name)).accepted;
  }
  return accepted;
}

async function main(): Promise<void> {
  const options = readArguments();
  const samples = await listSamples(options.folder);
  samples.notes.forEach((note) => console.warn(note));
  const models = await loadPoseModels();

  // Clips go first, so that a missing ffmpeg is reported at once.
  const { spans, ...clips } = scoreClips(
    await inTurn('clips', samples.clips, async (clip) => ({
      ...clip,
      frames: await watch(models, readClip(clip.file)),
    })),
  );
  const ready = await inTurn('empty rooms', samples.emptyRooms, async (file) =>
    reachesReady(await watch(models, stillCamera(await readPhoto(file), EMPTY_ROOM_MS))),
  );
  const { poses, ...people } = await measurePhotos(models, samples.people);
  const photos = {
    ...people,
    emptySeen: share(ready.filter(Boolean).length, ready.length),
  };
  const variations = options.variations
    ? await measureVariations(models, samples.people)
    : undefined;

  printPoses(poses);
  printSpans(spans);
  printTable(
    ['Figure', 'Result'],
    Object.entries({ ...photos, ...clips, ...variations }).map(([name, value]) => [
      name,
      percent(value, 2),
    ]),
  );
  if (options.overlays) {
    await drawMisses(poses.flatMap(({ misses }) => misses));
  }
  for (const line of options.check
    ? shortfalls({ ...photos, ...clips }, variations)
    : []) {
    console.error(line);
    process.exitCode = 1;
  }
  if (options.json) {
    console.log(JSON.stringify({ photos, clips, variations }));
  }
}

runScript(main);
