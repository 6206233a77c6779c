import { Worker, type JestWorkerFarm } from 'jest-worker';
import { availableParallelism } from 'node:os';
import type { VariationName } from './keypoints/variations';
import type { Clip, Photo, Samples, Trace } from './listSamples';
import type * as Jobs from './worker';

const PROGRESS_MS = 5000;

function startWorkers() {
  const workers = new Worker(require.resolve('./worker'), {
    numWorkers: availableParallelism(),
    exposedMethods: ['lookAtPerson', 'lookAtRoom', 'coachClip', 'coachTrace'],
  });
  workers.getStdout().pipe(process.stdout);
  workers.getStderr().pipe(process.stderr);
  return workers as JestWorkerFarm<typeof Jobs>;
}

/** Puts every sample through the app, on all the cores. */
export async function observeSamples(samples: Samples, variations: VariationName[]) {
  const workers = startWorkers();
  let left = 0;
  const progress = setInterval(() => console.log(`${left} samples to go`), PROGRESS_MS);

  function each<Item, Result>(
    items: Item[],
    job: (item: Item, index: number) => Promise<Result>,
  ) {
    left += items.length;
    return Promise.all(
      items.map((item, index) => job(item, index).finally(() => left--)),
    );
  }

  const coach = <Take extends Clip | Trace>(takes: Take[], job: typeof Jobs.coachClip) =>
    each(takes, async (take) => ({
      ...take,
      runs: await Promise.all(take.sides.map(({ id }) => job(take.file, id))),
    }));

  const unreadable = new Set<string>();
  async function look<Seen>(
    photos: Photo[],
    job: (photo: Photo, index: number) => Promise<Seen | null>,
  ) {
    const seen = await each(photos, job);
    photos.filter((_, index) => !seen[index]).forEach(({ file }) => unreadable.add(file));
    return seen.filter((result) => result !== null);
  }

  // Clips go first: they take longest, and a missing ffmpeg is reported at once.
  const [clips, traces, rooms, people, ...varied] = await Promise.all([
    coach(samples.clips, workers.coachClip),
    coach(samples.traces, workers.coachTrace),
    look(samples.emptyRooms, (room) => workers.lookAtRoom(room)),
    look(samples.people, (photo) => workers.lookAtPerson(photo)),
    ...variations.map(async (name) => ({
      name,
      people: await look(samples.people, (photo, index) =>
        workers.lookAtPerson(photo, { name, clockwise: index % 2 === 0 }),
      ),
    })),
  ]).finally(() => {
    clearInterval(progress);
    return workers.end();
  });
  return { clips, traces, rooms, people, varied, unreadable: [...unreadable] };
}

export type Observations = Awaited<ReturnType<typeof observeSamples>>;
