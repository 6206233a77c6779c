import { cropAround } from '../crop';
import { inferBody, type Reading, type Step } from '../inference';
import type { Sighting } from '../reading/readFinder';
import { CLARITY, isSurelyAPerson, reaches } from '../reading/trust';
import { startTrack, type Track, type Turn } from '../state';
import { isStranger, otherness, type Likeness } from './likeness';
import { isOnTheWall, prominenceOf } from './prominence';
import { passOver, search } from './search';

const CLARITY_PER_FINDER_SCORE = 0.14;
/** How long the place where the user was last seen is watched for them. */
const WAIT_MS = 5000;
/** Under this share of the user's prominence, someone else doesn't take their turn. */
const UNDERSTUDY = 0.7;

type OnFound = (track: Track) => Step;

function mayBeUser(turn: Turn, reading: Reading): boolean {
  'worklet';
  const { user, mat } = turn.tracker;
  const isOnlooker =
    user !== null &&
    prominenceOf(reading.landmarks, turn.pixels) < UNDERSTUDY * mat.prominence &&
    otherness(turn, user, reading) > 1;
  return (
    !isOnlooker &&
    !isOnTheWall(reading.landmarks, turn.pixels) &&
    !isStranger(turn, reading)
  );
}

/** This needs no face, so it finds a user whom the finder would miss. */
function lookWhereLastSeen(turn: Turn, user: Likeness, onFound: OnFound): Step {
  'worklet';
  return inferBody(turn, user.crop, (reading) => {
    if (
      isSurelyAPerson(reading) &&
      otherness(turn, user, reading) < 1 &&
      mayBeUser(turn, reading)
    ) {
      const badCrop = cropAround(reading.landmarks, reading.crop);
      return onFound({ ...startTrack(turn, reading), badCrop });
    }
    return turn.finish();
  });
}

function consider(turn: Turn, first: Reading, sighting: Sighting): Step {
  'worklet';
  const needed = CLARITY.newPerson - CLARITY_PER_FINDER_SCORE * sighting.score;
  const settle = (reading: Reading) => {
    if (reaches(reading, needed)) {
      if (mayBeUser(turn, reading)) {
        turn.tracker.track = startTrack(turn, reading);
      } else {
        passOver(turn, sighting);
      }
    }
    return turn.finish();
  };
  // The finder's crop is rough. A faint body may be clear in a mirror of its own crop.
  const mirrored = { ...first.crop, flipped: !first.crop.flipped };
  return reaches(first, CLARITY.perhapsAPerson) && !reaches(first, needed)
    ? inferBody(turn, cropAround(first.landmarks, mirrored), settle)
    : settle(first);
}

/** Looks for someone to follow, in a frame that has nobody for sure. */
export function findUser(turn: Turn, onFoundAgain: OnFound): Step {
  'worklet';
  const { user, framesLost } = turn.tracker;
  if (user && turn.nowMs - user.atMs < WAIT_MS && framesLost % 2 === 0) {
    return lookWhereLastSeen(turn, user, onFoundAgain);
  }
  return search(turn, {
    isWorthReading: () => true,
    onRead: (reading, sighting) => consider(turn, reading, sighting),
    onNobody: turn.finish,
  });
}
