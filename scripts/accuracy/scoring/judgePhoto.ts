import type { Body } from '../../../src/poses/body/body';
import { measureBody } from '../../../src/poses/body/measureBody';
import type { LibraryEntry } from '../../../src/poses/definition';
import { isMovingOn } from '../../../src/poses/gesture/isMovingOn';
import type { Judgement } from '../../../src/poses/judging/judgement';
import { judgePose } from '../../../src/poses/judging/judgePose';
import { LIBRARY } from '../../../src/poses/library';
import type { PoseFrame } from '../../../src/vision/poseFrame';

export interface Verdict {
  frame: PoseFrame;
  /** Each library entry that the photo passes as, and the id of the tip that it would earn. */
  passes: { id: string; form: 'full' | 'gentle'; tip: string | null }[];
  /** What keeps it from its own pose, if anything does. */
  reason: string;
  showsGesture: boolean;
}

const merit = ({ matched, precision }: Judgement) => (matched ? 2 : 0) + precision;

const judgeEntry = ({ sides }: LibraryEntry, body: Body) =>
  sides
    .map((pose) => judgePose(pose, body))
    .reduce((a, b) => (merit(b) > merit(a) ? b : a));

/** Holds a frame against every pose, on its better side. */
export function judgePhoto(label: string, frame: PoseFrame): Verdict {
  const body = measureBody(frame);
  const judged = LIBRARY.map((entry) => ({ id: entry.id, ...judgeEntry(entry, body) }));
  const own = judged.find(({ id }) => id === label);
  return {
    frame,
    passes: judged
      .filter(({ matched }) => matched)
      .map(({ id }) => ({ id, form: 'full', tip: null })),
    reason: own?.correction?.text ?? 'not seen',
    showsGesture: isMovingOn(body),
  };
}
