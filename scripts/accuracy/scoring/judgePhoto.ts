import type { Body } from '../../../src/poses/body/body';
import { measureBody } from '../../../src/poses/body/measureBody';
import type { FormName, LibraryEntry } from '../../../src/poses/definition';
import { isMovingOn } from '../../../src/poses/gesture/isMovingOn';
import type { Judgement } from '../../../src/poses/judging/judgement';
import { judgePose } from '../../../src/poses/judging/judgePose';
import { LIBRARY } from '../../../src/poses/library';
import type { PoseFrame } from '../../../src/vision/poseFrame';

export interface Verdict {
  frame: PoseFrame;
  /** Each library entry that the photo passes as, and the id of the tip that it would earn. */
  passes: { id: string; form: FormName; tip: string | null }[];
  /** What keeps it from its own pose, if anything does. */
  reason: string;
  showsGesture: boolean;
}

const merit = ({ matched, form, precision }: Judgement) =>
  (matched ? { full: 4, gentle: 2 }[form] : 0) + precision;

function judgeEntry({ id, sides }: LibraryEntry, body: Body) {
  const { matched, form, correction, tips } = sides
    .map((pose) => {
      // Someone who passes the full form never opens the gentle one.
      const unopened = judgePose(pose, body);
      return unopened.matched ? unopened : judgePose(pose, body, { gentleIsOpen: true });
    })
    .reduce((a, b) => (merit(b) > merit(a) ? b : a));
  return { id, matched, form, correction, tip: tips[0]?.id ?? null };
}

/** Holds a frame against every pose, in either form and on its better side. */
export function judgePhoto(label: string, frame: PoseFrame): Verdict {
  const body = measureBody(frame);
  const judged = LIBRARY.map((entry) => judgeEntry(entry, body));
  return {
    frame,
    passes: judged.filter(({ matched }) => matched),
    reason: judged.find(({ id }) => id === label)?.correction?.id ?? 'not seen',
    showsGesture: isMovingOn(body),
  };
}
