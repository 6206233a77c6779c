import { isStranger } from '../choosing/likeness';
import { areAlike, cropAround, MARGIN, SLACK, type BodyCrop } from '../crop';
import { inferBody, type Step } from '../inference';
import { CLARITY, isSurelyAPerson, reaches } from '../reading/trust';
import type { Moment, Track } from '../state';

/** Long enough to ride out a blurred move, short enough to drop a bad crop quickly. */
const MAX_DOUBT_MS = 500;

function nextCrop(track: Track): BodyCrop {
  'worklet';
  const { landmarks, crop } = track;
  const wanted = cropAround(landmarks, crop);
  // A crop that wobbles shakes the joints, so it stays put until the body really moves.
  if (areAlike(crop, wanted) || (track.badCrop && areAlike(track.badCrop, wanted))) {
    return crop;
  }
  // The model sees a larger body in a wider crop, so one that grows would go on growing.
  const isGrowing = wanted.side > crop.side * (1 + SLACK.growth);
  const margin = isGrowing || reaches(track, CLARITY.easy) ? MARGIN.usual : crop.margin;
  return cropAround(landmarks, { margin, flipped: crop.flipped });
}

/**
 * Reads the person where they last were. `then` gets null if they are lost, or if someone
 * else has come in front of them.
 */
export function follow(
  moment: Moment,
  track: Track,
  then: (track: Track | null) => Step,
): Step {
  'worklet';
  return inferBody(moment, nextCrop(track), (reading) => {
    const lastSureMs = isSurelyAPerson(reading) ? moment.nowMs : track.lastSureMs;
    const holds =
      reaches(reading, CLARITY.perhapsAPerson) &&
      moment.nowMs - lastSureMs <= MAX_DOUBT_MS &&
      !(isSurelyAPerson(reading) && isStranger(moment, reading));
    return then(holds ? { ...track, ...reading, lastSureMs } : null);
  });
}
