import { cropAround, type Placement } from '../crop';
import { inferBody, inferSightings, type Reading, type Step } from '../inference';
import { areOnePerson, type Sighting } from '../reading/readFinder';
import type { Moment } from '../state';
import { matAdvantage } from './mat';
import { promiseOf } from './prominence';
import type { SearchPlan } from './searchPlan';

const PASSED_OVER = { remembered: 4, weight: 0.15 };

interface Search {
  /** `hope` is about the strongest claim that the sighting could prove to have. */
  isWorthReading: (sighting: Sighting, hope: number) => boolean;
  onRead: (reading: Reading, sighting: Sighting) => Step;
  onNobody: () => Step;
}

/** Keeps the plainest face in the room from taking every search. */
export function passOver({ tracker }: Moment, body: Placement): void {
  'worklet';
  const others = tracker.passedOver.filter((known) => !areOnePerson(known, body));
  tracker.passedOver = [body, ...others].slice(0, PASSED_OVER.remembered);
}

/** Runs the finder, and reads the most promising body that it sees. */
export function search(
  moment: Moment,
  { view, framing }: SearchPlan,
  { isWorthReading, onRead, onNobody }: Search,
): Step {
  'worklet';
  const { tracker, pixels } = moment;
  tracker.searchedAtMs = moment.nowMs;

  return inferSightings(moment, view, (sightings) => {
    const best = sightings
      .flatMap((sighting) => {
        const hope = promiseOf(sighting, pixels) * matAdvantage(moment, sighting);
        const isKnown = tracker.passedOver.some((known) => areOnePerson(known, sighting));
        const weight = sighting.score * hope * (isKnown ? PASSED_OVER.weight : 1);
        return isWorthReading(sighting, hope) ? { sighting, weight } : [];
      })
      .sort((one, other) => other.weight - one.weight)[0]?.sighting;
    return best
      ? inferBody(moment, cropAround(best, framing), (reading) => onRead(reading, best))
      : onNobody();
  });
}
