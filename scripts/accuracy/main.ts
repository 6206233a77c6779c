import { parseArgs } from 'node:util';
import { runScript } from '../runScript';
import { VARIATIONS, type VariationName } from './keypoints/variations';
import { listSamples } from './listSamples';
import { observeSamples } from './observeSamples';
import { drawMisses } from './report/drawMisses';
import { printReport } from './report/printReport';
import { score } from './scoring';
import type { Figure } from './scoring/counting';
import { EVERYDAY_LIMITS, shortfalls, STUDIO_LIMITS } from './scoring/shortfalls';

const USAGE =
  'Usage: npm run accuracy -- DIR [--json] [--check [--studio]] [--variations] [--overlays]';

function readArguments(args: string[]) {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: { json: flag, check: flag, studio: flag, variations: flag, overlays: flag },
  });
  const [folder, ...extra] = positionals;
  if (!folder || extra.length > 0 || (values.studio && !values.check)) {
    throw new Error(USAGE);
  }
  return { ...values, folder };
}

const valuesOf = (figures: Record<string, Figure>) =>
  Object.fromEntries(Object.entries(figures).map(([name, { value }]) => [name, value]));

async function main(args: string[]): Promise<void> {
  const options = readArguments(args);
  const samples = listSamples(options.folder);
  samples.notes.forEach((note) => console.warn(note));

  const variationNames = Object.keys(VARIATIONS) as VariationName[];
  const observed = await observeSamples(
    samples,
    options.variations ? variationNames : [],
  );
  for (const file of observed.unreadable) {
    console.warn(`Left out ${file}: it can't be read as a picture`);
  }
  const scores = score(observed);
  printReport(scores, observed.people);
  if (options.overlays) {
    await drawMisses(scores.poses.flatMap(({ misses }) => misses));
  }

  const { figures, poses } = scores;
  const photos = { ...valuesOf(figures.photos), poses: poses.length };
  const clips = valuesOf(figures.clips);
  const traces = valuesOf(figures.traces);
  const gesture = valuesOf(figures.gesture);
  const variations = options.variations ? valuesOf(figures.variations) : undefined;
  if (options.check) {
    const limits = options.studio ? STUDIO_LIMITS : EVERYDAY_LIMITS;
    for (const line of shortfalls(
      limits,
      { ...photos, ...clips, ...traces, ...gesture },
      variations,
    )) {
      console.error(line);
      process.exitCode = 1;
    }
  }
  if (options.json) {
    console.log(JSON.stringify({ photos, clips, traces, gesture, variations }));
  }
}

runScript(main);
