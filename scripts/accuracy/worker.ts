// What each core is given to do, one sample at a time.
import { findPose } from '../../src/poses/library';
import { readTrace } from '../media/readTrace';
import { watchClip, watchStill } from './keypoints';
import type { Showing } from './keypoints/track';
import type { Photo } from './listSamples';
import { reachesReady, replay, startRun } from './replay';
import { judgePhoto } from './scoring/judgePhoto';

const PHOTO_MS = 600;
const EMPTY_ROOM_MS = 3000;

/** Null if the picture can't be read. */
export async function lookAtPerson(photo: Photo, variation?: Showing['variation']) {
  const frame = (await watchStill(photo.file, { forMs: PHOTO_MS, variation })).at(-1);
  return frame ? { ...photo, ...judgePhoto(photo.label, frame) } : null;
}

/** Null if the picture can't be read. */
export async function lookAtRoom({ file }: Photo) {
  const frames = await watchStill(file, { forMs: EMPTY_ROOM_MS });
  return frames.length > 0 ? { isReady: reachesReady(frames) } : null;
}

export const coachClip = async (file: string, poseId: string) =>
  (await watchClip(file, () => startRun(findPose(poseId)!))).run;

export const coachTrace = async (file: string, poseId: string) =>
  replay(findPose(poseId)!, readTrace(file));
