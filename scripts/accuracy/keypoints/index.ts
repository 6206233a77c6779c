import path from 'node:path';
import type { PoseFrame } from '../../../src/vision/poseFrame';
import { SHIPPED_MODELS } from '../../models/modelFiles';
import { filesBehind } from './filesBehind';
import { openCache } from './openCache';
import { playOrRecord } from './playOrRecord';
import { trackClip, trackStill, type Showing, type Viewer } from './track';

const shelfFor = openCache(path.join(__dirname, '../../../out/keypoints'), [
  ...Object.values(SHIPPED_MODELS),
  ...filesBehind(require.cache[require.resolve('./track')]!),
]);

export async function watchStill(file: string, showing: Showing): Promise<PoseFrame[]> {
  const shelf = shelfFor<PoseFrame[]>(file, showing);
  const [kept] = shelf.values();
  if (kept) {
    return kept;
  }
  const frames = await trackStill(file, showing);
  shelf.add(frames);
  return frames;
}

export const watchClip = <V extends Viewer>(file: string, startViewer: () => V) =>
  playOrRecord(shelfFor(file), startViewer, (viewer) => trackClip(file, viewer));
