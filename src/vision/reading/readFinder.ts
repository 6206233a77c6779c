import { isSound, pointInPicture, type Crop, type Placement } from '../crop';
import { distance } from '../geometry';
import type { Point } from '../poseFrame';
import { pickOutput, sigmoid } from '../poseModels';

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
/** A chance of one in five. */
const MIN_LOGIT = -1.39;
/** Anchors whose hips and crowns are this close, in body radii, see one person. */
const SAME_PERSON = 0.6;
/** So do anchors that are themselves this close, whichever way they think the body lies. */
const SAME_FACE = 0.45;

/** The outputs that we read, by their lengths. */
export const FINDER_OUTPUTS = {
  offsets: ANCHOR_COUNT * VALUES_PER_ANCHOR,
  logits: ANCHOR_COUNT,
};

export interface Sighting extends Placement {
  face: Point;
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

export function areOnePerson(one: Placement, other: Placement): boolean {
  'worklet';
  const apart = distance(one.hips, other.hips) + distance(one.crown, other.crown);
  return apart < SAME_PERSON * distance(one.hips, one.crown);
}

export function hasFaceAt({ face, hips, crown }: Sighting, point: Point): boolean {
  'worklet';
  return distance(face, point) < SAME_FACE * distance(hips, crown);
}

/** Everyone who may be in `view`, the part of the picture that the finder was shown. */
export function readFinder(outputs: Float32Array[], view: Crop): Sighting[] {
  'worklet';
  const logits = pickOutput(outputs, FINDER_OUTPUTS.logits);
  const offsets = pickOutput(outputs, FINDER_OUTPUTS.offsets);
  const anchors: number[] = [];
  for (let anchor = 0; anchor < ANCHOR_COUNT; anchor++) {
    if (logits[anchor]! > MIN_LOGIT) {
      anchors.push(anchor);
    }
  }

  const sightings: Sighting[] = [];
  anchors
    .sort((one, other) => logits[other]! - logits[one]!)
    .forEach((anchor) => {
      const centre = anchorCentre(anchor);
      const pointAt = (at: number) =>
        pointInPicture(
          view,
          centre.x + offsets[anchor * VALUES_PER_ANCHOR + at]! / FINDER_SIDE,
          centre.y + offsets[anchor * VALUES_PER_ANCHOR + at + 1]! / FINDER_SIDE,
        );
      const place = { hips: pointAt(HIPS_AT), crown: pointAt(CROWN_AT) };
      const face = pointInPicture(view, centre.x, centre.y);
      const isKnown = sightings.some(
        (known) => areOnePerson(known, place) || hasFaceAt(known, face),
      );
      if (isSound(place, view) && !isKnown) {
        sightings.push({ ...place, face, score: sigmoid(logits[anchor]!) });
      }
    });
  return sightings;
}
