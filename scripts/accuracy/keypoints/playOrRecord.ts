import type { Shelf } from './openCache';
import type { Recording, Viewer } from './track';

/** Stops, with false, at the first picture of which the viewer asks something else. */
function play(recording: Recording, viewer: Viewer): boolean {
  for (const { timestampMs, request, frame } of recording) {
    if (viewer.ask(timestampMs) !== request) {
      return false;
    }
    if (frame) {
      viewer.see(frame);
    }
  }
  return true;
}

/**
 * Returns a viewer that has seen the whole clip. Each keypoint depends on every request
 * before it, so a recording serves only a viewer that asks exactly the same throughout.
 */
export async function playOrRecord<V extends Viewer>(
  shelf: Shelf<Recording>,
  startViewer: () => V,
  record: (viewer: V) => Promise<Recording>,
): Promise<V> {
  for (const recording of shelf.values()) {
    const viewer = startViewer();
    if (play(recording, viewer)) {
      return viewer;
    }
  }
  const viewer = startViewer();
  shelf.add(await record(viewer));
  return viewer;
}
