import { cropAround, offCentre, steadyCrop, type Crop, type Framing } from './crop';
import type { Sighting } from './readFinder';
import type { Body } from './readLandmarks';

const MIN_FINDER_SCORE = 0.3;
const MIN_PRESENCE = 0.5;

const CLARITY = {
  /** Below this, another try often reads the body better. */
  wellRead: 0.62,
  /** Furniture falls short of this, even with what the finder's score adds. */
  newPerson: 0.58,
  perFinderScore: 0.1,
  /** Someone already followed gets the benefit of the doubt. */
  stillAPerson: 0.47,
  nobody: 0.33,
  /** A smaller gain isn't worth a jump in the skeleton. */
  worthChanging: 0.02,
};

/** Rides out a blurred move, and ends well before the second that "Ready" takes. */
const MAX_DOUBT_MS = 600;
/** Hips further than this share of the crop from its middle are someone else's. */
const SAME_BODY_REACH = 0.25;

/** The person being followed, as last read. */
export interface Track {
  body: Body;
  crop: Crop;
  framing: Framing;
  lastSureMs: number;
}

export type Reading = Omit<Track, 'lastSureMs'>;

function reaches({ body }: Reading, clarity: number): boolean {
  'worklet';
  return body.presence >= MIN_PRESENCE && body.clarity >= clarity;
}

export function nextCrop({ body, crop, framing }: Track): Crop {
  'worklet';
  return steadyCrop(crop, cropAround(body, framing));
}

/** The track after its next reading, or null if the person is lost. */
export function continueTrack(
  track: Track,
  reading: Reading,
  nowMs: number,
): Track | null {
  'worklet';
  const lastSureMs = reaches(reading, CLARITY.stillAPerson) ? nowMs : track.lastSureMs;
  const holds = reaches(reading, CLARITY.nobody) && nowMs - lastSureMs <= MAX_DOUBT_MS;
  return holds ? { ...reading, lastSureMs } : null;
}

export function isWellRead(track: Track): boolean {
  'worklet';
  return reaches(track, CLARITY.wellRead);
}

/** Nobody else in the room can take the track from someone who is surely there. */
export function isWorthReading(sighting: Sighting, track: Track | null): boolean {
  'worklet';
  const isSomeoneElse =
    track !== null &&
    reaches(track, CLARITY.stillAPerson) &&
    offCentre(track.crop, sighting.hips) > SAME_BODY_REACH;
  return sighting.score >= MIN_FINDER_SCORE && !isSomeoneElse;
}

/** Whether the reading of a sighting is a person, and clearer than any being followed. */
export function startsTrack(
  reading: Reading,
  sighting: Sighting,
  track: Track | null,
): boolean {
  'worklet';
  const toBelieve = CLARITY.newPerson - CLARITY.perFinderScore * sighting.score;
  const toBeat = track ? track.body.clarity + CLARITY.worthChanging : 0;
  return reaches(reading, Math.max(toBelieve, toBeat));
}
