import { areAlike, cropAround, MARGIN, type BodyCrop } from './crop';
import { inferBody, type Reading, type Scene, type Step } from './inference';
import { CLARITY, isSurelyAPerson, reaches } from './trust';

/** Long enough to ride out a blurred move, short enough to drop a bad crop quickly. */
const MAX_DOUBT_MS = 500;

/** The person being followed, as last read. */
export interface Track extends Reading {
  lastSureMs: number;
}

function nextCrop(track: Track): BodyCrop {
  'worklet';
  const { landmarks, crop } = track;
  // A crop that wobbles shakes the joints, so it stays put until the body really moves.
  if (areAlike(crop, cropAround(landmarks, crop))) {
    return crop;
  }
  const margin = reaches(track, CLARITY.easy) ? MARGIN.usual : crop.margin;
  return cropAround(landmarks, { margin, flipped: crop.flipped });
}

/** Reads the person where they last were. `then` gets null if they are lost. */
export function follow(
  scene: Scene,
  track: Track,
  nowMs: number,
  then: (track: Track | null) => Step,
): Step {
  'worklet';
  return inferBody(scene, nextCrop(track), (reading) => {
    const lastSureMs = isSurelyAPerson(reading) ? nowMs : track.lastSureMs;
    const holds =
      reaches(reading, CLARITY.perhapsAPerson) && nowMs - lastSureMs <= MAX_DOUBT_MS;
    return then(holds ? { ...reading, lastSureMs } : null);
  });
}
