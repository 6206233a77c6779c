import type { PoseView, Side } from '../../src/poses/definition';
import type { Point } from '../../src/vision/poseFrame';
import { BONE, HALF_WIDTH } from './anatomy';
import { AT_EASE, type Form } from './form';
import { placeArm } from './placeArm';
import { step } from './plane';
import { bothSides, OUTWARD, type Leg, type PlacedArm } from './skeleton';
import { TEXTBOOK } from './textbook';

export type Half = Leg & PlacedArm & Record<'eye' | 'ear' | 'shoulder', Point>;

export interface Adult extends Record<Side, Half> {
  form: Form;
  view: PoseView;
  nose: Point;
}

/** The share of a nod or a tilt that moves the ears. The rest only turns the skull. */
const NECK_SHARE = 0.6;
/** Ahead of the ears and above them. */
const FACE_CM = { nose: [11, -2], eyes: [8.5, 2] } as const;

/** An adult in a pose of the library, on its left side, as the textbook has it but for `changes`. */
export function adultIn(entryId: string, changes: Partial<Form> = {}): Adult {
  const page = TEXTBOOK[entryId];
  if (!page) {
    throw new Error(`Add ${entryId} to dev/adult/textbook.ts`);
  }
  const [shape, view, textbook] = page;
  const form = { ...AT_EASE, ...textbook, ...changes };
  const skeleton = shape(form, view);
  const { chest, neckDeg, shoulders } = skeleton.trunk;

  const skullDeg = neckDeg + form.headDeg;
  const head = step(chest, neckDeg + NECK_SHARE * form.headDeg, BONE.neck);
  const profile = view === 'front' ? 0 : form.faceUp ? -1 : 1;
  const onFace = ([aheadCm, upCm]: readonly [number, number]) =>
    step(step(head, skullDeg + 90, profile * aheadCm), skullDeg, upCm);

  const halves = bothSides((side) => {
    const earCm = OUTWARD[side] * HALF_WIDTH[view].ears;
    return {
      eye: step(onFace(FACE_CM.eyes), skullDeg + 90, 0.4 * earCm),
      ear: step(head, skullDeg + 90, earCm),
      shoulder: shoulders[side],
      ...(skeleton.arms?.[side] ?? placeArm(skeleton, form, side)),
      ...skeleton.legs[side],
    };
  });
  return { form, view, nose: onFace(FACE_CM.nose), ...halves };
}
