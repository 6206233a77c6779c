import { cropAround } from '../crop';
import { inferBody, type Reading, type Step } from '../inference';
import type { Sighting } from '../reading/readFinder';
import { CLARITY, isSurelyAPerson, reaches } from '../reading/trust';
import { startTrack, type Moment, type Track } from '../state';
import { isStranger, otherness, userLately, type Likeness } from './likeness';
import { claimOf } from './mat';
import { isOnTheWall } from './prominence';
import { passOver, search } from './search';
import { searchPlan } from './searchPlan';

const CLARITY_PER_FINDER_SCORE = 0.14;
/** How long the place where the user was last seen is watched for them. */
const WAIT_MS = 5000;
/** With less than this share of the user's prominence, nobody stands in for them. */
const ONLOOKER = 0.7;

type OnFound = (track: Track) => Step;

function mayBeUser(moment: Moment, reading: Reading): boolean {
  'worklet';
  const { user, mat } = moment.tracker;
  const isOnlooker =
    user !== null &&
    claimOf(moment, reading) < ONLOOKER * mat.prominence &&
    otherness(moment, user, reading) > 1;
  return (
    !isOnlooker &&
    !isOnTheWall(reading.landmarks, moment.pixels) &&
    !isStranger(moment, reading)
  );
}

/** This needs no face, so it finds a user whom the finder would miss. */
function lookWhereLastSeen(moment: Moment, user: Likeness, onFound: OnFound): Step {
  'worklet';
  return inferBody(moment, user.crop, (reading) => {
    if (
      isSurelyAPerson(reading) &&
      otherness(moment, user, reading) < 1 &&
      mayBeUser(moment, reading)
    ) {
      const badCrop = cropAround(reading.landmarks, reading.crop);
      return onFound({ ...startTrack(moment, reading), badCrop });
    }
    return moment.finish();
  });
}

function consider(moment: Moment, first: Reading, sighting: Sighting): Step {
  'worklet';
  const needed = CLARITY.newPerson - CLARITY_PER_FINDER_SCORE * sighting.score;
  const settle = (reading: Reading) => {
    if (reaches(reading, needed)) {
      if (mayBeUser(moment, reading)) {
        moment.tracker.track = startTrack(moment, reading);
      } else {
        passOver(moment, sighting);
      }
    }
    return moment.finish();
  };
  // The finder's crop is rough. A faint body may be clear in a mirror of its own crop.
  const mirrored = { ...first.crop, flipped: !first.crop.flipped };
  return reaches(first, CLARITY.perhapsAPerson) && !reaches(first, needed)
    ? inferBody(moment, cropAround(first.landmarks, mirrored), settle)
    : settle(first);
}

/** Looks for someone to follow, in a frame that has nobody for sure. */
export function findUser(moment: Moment, onFoundAgain: OnFound): Step {
  'worklet';
  const { user, framesLost } = moment.tracker;
  if (user && moment.nowMs - user.atMs < WAIT_MS && framesLost % 2 === 0) {
    return lookWhereLastSeen(
      moment,
      framesLost % 4 === 0 ? user : userLately(moment),
      onFoundAgain,
    );
  }
  return search(moment, searchPlan(moment.tracker.searches++, moment.pixels), {
    isWorthReading: () => true,
    onRead: (reading, sighting) => consider(moment, reading, sighting),
    onNobody: moment.finish,
  });
}
