// The cache is keyed on this file and all that it imports, so it imports no rule.
import { startTracking, type LiteRtModels } from '../../../dev/litert/startTracking';
import type { PoseFrame } from '../../../src/vision/poseFrame';
import { loadPoseModels } from '../../media/loadPoseModels';
import { readClip } from '../../media/readClip';
import { readPhoto } from '../../media/readPhoto';
import { VARIATIONS, type VariationName } from './variations';

const STILL_FRAME_MS = 100;

/** How a photo is put before a still camera. */
export interface Showing {
  forMs: number;
  variation?: { name: VariationName; clockwise: boolean };
}

export type Request = 'drop' | 'track' | 'trackSteadyHold';

/** Whoever is fed by the camera, and decides what becomes of each picture. */
export interface Viewer {
  ask(timestampMs: number): Request;
  see(frame: PoseFrame): void;
}

export type Recording = { timestampMs: number; request: Request; frame?: PoseFrame }[];

let models: Promise<LiteRtModels> | undefined;
const startTracker = async () => startTracking(await (models ??= loadPoseModels()));

/** What a fresh tracker makes of a photo. There are no frames if it can't be read. */
export async function trackStill(file: string, { forMs, variation }: Showing) {
  const photo = await readPhoto(file).catch(() => null);
  if (!photo) {
    return [];
  }
  const pixels = variation
    ? await VARIATIONS[variation.name](photo, variation.clockwise)
    : photo;
  const track = await startTracker();
  const frames: PoseFrame[] = [];
  for (let timestampMs = 0; timestampMs < forMs; timestampMs += STILL_FRAME_MS) {
    frames.push(await track(pixels, timestampMs));
  }
  return frames;
}

/** Plays a clip to a viewer through a fresh tracker. */
export async function trackClip(file: string, viewer: Viewer): Promise<Recording> {
  const track = await startTracker();
  const recording: Recording = [];
  for await (const { pixels, timestampMs } of readClip(file)) {
    const request = viewer.ask(timestampMs);
    if (request === 'drop') {
      recording.push({ timestampMs, request });
    } else {
      const frame = await track(pixels, timestampMs, request === 'trackSteadyHold');
      recording.push({ timestampMs, request, frame });
      viewer.see(frame);
    }
  }
  return recording;
}
