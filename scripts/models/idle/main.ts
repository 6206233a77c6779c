// Rewrites idleChannels.json: the channels that no photo in a folder of samples stirs.
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { startTracking } from '../../../dev/litert/startTracking';
import type { ModelInput } from '../../../src/vision/poseModels';
import { listSamples } from '../../accuracy/listSamples';
import { loadPoseModels } from '../../media/loadPoseModels';
import { readPhoto } from '../../media/readPhoto';
import { runScript } from '../../runScript';
import { trimLandmarks } from '../buildModels';
import { watchChannels } from './watchChannels';

const hash = (at: number) => Math.abs(Math.sin(at) * 1e4) % 1;

/** Each photo is also shown spoilt in one of these ways, to stir what a studio doesn't. */
const SPOILERS: ((level: number, at: number, all: Float32Array) => number)[] = [
  (level) => 1 - level,
  (level) => level ** 3,
  (level) => level / 4,
  (level) => Math.round(level),
  (level, at) => 0.7 * level + 0.3 * hash(at),
  (_, at, all) => all[all.length - 1 - at]!,
  (level, at) => (at % 3 === 0 ? level : level / 3),
  (level, at) => (at % 3 === 1 ? level : level / 3),
  (level, at) => (at % 3 === 2 ? level : level / 3),
];

runScript(async ([folder]) => {
  if (!folder) {
    throw new Error('Name a folder of samples: npm run idle-channels -- DIR');
  }
  const { people, emptyRooms } = listSamples(folder);
  const models = await loadPoseModels();
  const { show, idle } = await watchChannels(trimLandmarks());

  for (const [index, { file }] of [...people, ...emptyRooms].entries()) {
    const landmarks = async (inputs: ModelInput[]) => {
      await show([new Float32Array(inputs[0]!).map(SPOILERS[index % SPOILERS.length]!)]);
      return show(inputs);
    };
    await startTracking({ ...models, landmarks })(await readPhoto(file), 0);
    if (index % 100 === 0) {
      console.log(`${idle().flat().length} channels are idle after ${index + 1} photos`);
    }
  }
  writeFileSync(path.join(__dirname, 'idleChannels.json'), JSON.stringify(idle()));
});
