import { pointInPicture, type Crop, type Placement } from './crop';
import type { Point } from './poseFrame';
import { pickOutput, sigmoid } from './poseModels';

export const FINDER_SIDE = 224;

const ANCHOR_GRIDS = [
  { cells: 28, anchorsPerCell: 2 },
  { cells: 14, anchorsPerCell: 2 },
  { cells: 7, anchorsPerCell: 6 },
];
const ANCHOR_COUNT = 2254;
const VALUES_PER_ANCHOR = 12;
const HIPS_AT = 4;
const CROWN_AT = 6;

/** The outputs that we read, by their lengths. */
export const FINDER_OUTPUTS = {
  offsets: ANCHOR_COUNT * VALUES_PER_ANCHOR,
  logits: ANCHOR_COUNT,
};

export interface Sighting extends Placement {
  /** The chance that this is a person. */
  score: number;
}

function anchorCentre(anchor: number): Point {
  'worklet';
  let rest = anchor;
  for (const { cells, anchorsPerCell } of ANCHOR_GRIDS) {
    const cell = Math.floor(rest / anchorsPerCell);
    if (cell < cells * cells) {
      return {
        x: ((cell % cells) + 0.5) / cells,
        y: (Math.floor(cell / cells) + 0.5) / cells,
      };
    }
    rest -= cells * cells * anchorsPerCell;
  }
  throw new RangeError(`The finder has no anchor ${anchor}`);
}

/** The likeliest person in `view`, the part of the picture that the finder was shown. */
export function readFinder(outputs: Float32Array[], view: Crop): Sighting {
  'worklet';
  const logits = pickOutput(outputs, FINDER_OUTPUTS.logits);
  const offsets = pickOutput(outputs, FINDER_OUTPUTS.offsets);
  let best = 0;
  for (let anchor = 1; anchor < ANCHOR_COUNT; anchor++) {
    if (logits[anchor]! > logits[best]!) {
      best = anchor;
    }
  }
  const centre = anchorCentre(best);
  const pointAt = (at: number) =>
    pointInPicture(
      view,
      centre.x + offsets[best * VALUES_PER_ANCHOR + at]! / FINDER_SIDE,
      centre.y + offsets[best * VALUES_PER_ANCHOR + at + 1]! / FINDER_SIDE,
    );
  return {
    score: sigmoid(logits[best]!),
    hips: pointAt(HIPS_AT),
    crown: pointAt(CROWN_AT),
  };
}
