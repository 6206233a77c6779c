import { chooseFit } from '../../src/poses/judging/chooseFit';
import type { LibraryEntry } from '../../src/poses/definition';
import { failures, type Fit } from '../../src/poses/judging/fitRules';
import { measureBody } from '../../src/poses/body/measureBody';
import { judgePose } from '../../src/poses/judging/judgePose';
import { LIBRARY } from '../../src/poses/library';
import type { PoseFrame } from '../../src/vision/poseFrame';
import { share, sum, type Share } from './counting';
import type { Photo } from './listSamples';

export interface SeenPhoto extends Photo {
  frame: PoseFrame;
}

export interface Miss extends SeenPhoto {
  reason: string;
}

export interface PoseScore {
  id: string;
  photoCount: number;
  accepted: Share;
  wronglyAccepted: Share;
  misses: Miss[];
  /** The label of each other photo that matched. */
  confusedWith: string[];
}

const matches = ({ sides }: LibraryEntry, { frame }: SeenPhoto) =>
  sides.some((pose) => judgePose(pose, measureBody(frame), null).matched);

/** The worst rule on the side that came closer. */
function reasonForMiss({ sides }: LibraryEntry, { frame }: SeenPhoto): string {
  const strain = (fit: Fit) => sum(fit.checks.map((check) => check.strain));
  const closer = sides
    .map((pose) => chooseFit(pose, measureBody(frame)))
    .reduce((a, b) => (strain(b) < strain(a) ? b : a));
  const rule = failures(closer)[0]?.rule;
  if (rule) {
    return `${rule.from} > ${rule.joint} > ${rule.to}`;
  }
  return closer.checks.length > 0 ? 'a joint not seen' : 'body not seen';
}

function scorePose(entry: LibraryEntry, photos: SeenPhoto[]): PoseScore {
  const own = photos.filter(({ label }) => label === entry.id);
  const others = photos.filter(({ label }) => label !== entry.id);
  const misses = own.filter((photo) => !matches(entry, photo));
  const confused = others.filter((photo) => matches(entry, photo));
  return {
    id: entry.id,
    photoCount: own.length,
    accepted: share(own.length - misses.length, own.length),
    wronglyAccepted: share(confused.length, others.length),
    misses: misses.map((photo) => ({ ...photo, reason: reasonForMiss(entry, photo) })),
    confusedWith: confused.map(({ label }) => label),
  };
}

/** Each pose weighs the same, however many photos it has. */
export function scorePhotos(photos: SeenPhoto[]) {
  const poses = LIBRARY.map((entry) => scorePose(entry, photos));
  const accepted = poses.flatMap((pose) => pose.accepted ?? []);
  const wrong = poses.flatMap((pose) => pose.wronglyAccepted ?? []);
  return {
    poses,
    accepted: share(sum(accepted), accepted.length),
    worstPose: accepted.length > 0 ? Math.min(...accepted) : null,
    wronglyAccepted: share(sum(wrong), wrong.length),
  };
}
