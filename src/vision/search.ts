import { cropAround, offCentre } from './crop';
import {
  inferBody,
  inferSighting,
  type Reading,
  type Scene,
  type Step,
} from './inference';
import type { Sighting } from './readFinder';
import type { SearchPlan } from './searchPlan';
import { CLARITY, isSurelyAPerson, reaches } from './trust';

const MIN_FINDER_SCORE = 0.2;
const CLARITY_PER_FINDER_SCORE = 0.14;
/** A smaller gain isn't worth a jump in the skeleton. */
const MIN_CLARITY_GAIN = 0.02;
/** Hips further than this share of the crop from its middle are someone else's. */
const SAME_BODY_REACH = 0.25;

/** Nobody else in the room can take the track from someone who is surely there. */
function isBystander({ hips }: Sighting, current: Reading | null): boolean {
  'worklet';
  return (
    current !== null &&
    isSurelyAPerson(current) &&
    offCentre(current.crop, hips) > SAME_BODY_REACH
  );
}

/** Looks for a person, or a clearer reading than `current`. `then` gets null if there is none. */
export function search(
  scene: Scene,
  { view, framing }: SearchPlan,
  current: Reading | null,
  then: (found: Reading | null) => Step,
): Step {
  'worklet';
  return inferSighting(scene, view, (sighting) => {
    if (sighting.score < MIN_FINDER_SCORE || isBystander(sighting, current)) {
      return then(null);
    }
    const needed = Math.max(
      CLARITY.newPerson - CLARITY_PER_FINDER_SCORE * sighting.score,
      current ? current.landmarks.clarity + MIN_CLARITY_GAIN : 0,
    );
    const settle = (reading: Reading) => then(reaches(reading, needed) ? reading : null);

    return inferBody(scene, cropAround(sighting, framing), (reading) => {
      // The finder's crop is rough. A faint body may be clear in the crop that it asks for.
      const isFaint =
        reaches(reading, CLARITY.perhapsAPerson) && !reaches(reading, needed);
      return isFaint && !current
        ? inferBody(scene, cropAround(reading.landmarks, framing), settle)
        : settle(reading);
    });
  });
}
