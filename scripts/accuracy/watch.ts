import { startTracking, type LiteRtModels } from '../../dev/litert/startTracking';
import type { Pixels } from '../../src/vision/pixels';
import type { PoseFrame } from '../../src/vision/poseFrame';
import type { ClipFrame } from '../media/readClip';

const STILL_FRAME_MS = 100;

/** What a still camera would deliver if the room looked like this photo. */
export const stillCamera = (pixels: Pixels, forMs: number): ClipFrame[] =>
  Array.from({ length: forMs / STILL_FRAME_MS }, (_, index) => ({
    pixels,
    timestampMs: index * STILL_FRAME_MS,
  }));

/** What a fresh tracker makes of each of a camera's pictures. */
export async function watch(
  models: LiteRtModels,
  camera: Iterable<ClipFrame> | AsyncIterable<ClipFrame>,
): Promise<PoseFrame[]> {
  const track = startTracking(models);
  const frames: PoseFrame[] = [];
  for await (const { pixels, timestampMs } of camera) {
    frames.push(await track(pixels, timestampMs));
  }
  return frames;
}
