import type { Observations } from '../observeSamples';
import { shareOf } from './counting';
import { scoreClips } from './scoreClips';
import { scorePhotos } from './scorePhotos';
import { scoreTraces } from './scoreTraces';

export function score({ people, rooms, clips, traces, varied }: Observations) {
  const ofPhotos = scorePhotos(people);
  const ofClips = scoreClips(clips);
  const ofTraces = scoreTraces(traces);
  const framesOfEach: { showsGesture: boolean }[][] = [
    ...people.map((photo) => [photo]),
    ...[...clips, ...traces].map(({ runs }) => runs.flatMap(({ moments }) => moments)),
  ];
  return {
    poses: ofPhotos.poses,
    spans: ofClips.spans,
    kinds: ofTraces.kinds,
    figures: {
      photos: {
        ...ofPhotos.figures,
        emptySeen: shareOf(rooms, 'room', ({ isReady }) => isReady),
      },
      clips: ofClips.figures,
      traces: ofTraces.figures,
      gesture: {
        misfired: shareOf(framesOfEach, 'sample', (frames) =>
          frames.some(({ showsGesture }) => showsGesture),
        ),
      },
      variations: Object.fromEntries(
        varied.map((each) => [each.name, scorePhotos(each.people).figures.accepted]),
      ),
    },
  };
}

export type Scores = ReturnType<typeof score>;
