import type { Photo } from '../listSamples';
import { counted, mean, share, shareOf, type Share } from './counting';
import type { Verdict } from './judgePhoto';

/** Each pair overlaps in real practice, so one passing as the other is no confusion. */
const OVERLAPPING = [
  ['cobra', 'upward-dog'],
  ['half-lift', 'standing-forward-fold'],
];

export type JudgedPhoto = Photo & Verdict;

export interface PoseScore {
  id: string;
  photoCount: number;
  accepted: number;
  fullForm: number;
  tipped: Share;
  misses: JudgedPhoto[];
  /** The cue's id, for each photo that would earn a tip. */
  tips: string[];
}

export const wrongPasses = ({ label, passes }: JudgedPhoto) =>
  passes.filter(
    ({ id }) =>
      id !== label &&
      !OVERLAPPING.some((pair) => pair.includes(id) && pair.includes(label)),
  );

const inFullForm = (photos: JudgedPhoto[]) =>
  photos.flatMap(({ label, passes }) =>
    passes.filter(({ id, form }) => id === label && form === 'full'),
  );

function scorePose(id: string, photos: JudgedPhoto[]): PoseScore {
  const own = photos.filter(({ label }) => label === id);
  const misses = own.filter(({ passes }) => !passes.some((pass) => pass.id === id));
  const full = inFullForm(own);
  const tips = full.flatMap(({ tip }) => tip ?? []);
  return {
    id,
    photoCount: own.length,
    accepted: (own.length - misses.length) / own.length,
    fullForm: full.length / own.length,
    tipped: share(tips.length, full.length),
    misses,
    tips,
  };
}

/** In `accepted` and `fullForm`, each pose weighs the same, however many photos it has. */
export function scorePhotos(photos: JudgedPhoto[]) {
  const ofPoses = photos.filter(({ label }) => label !== 'other');
  const others = photos.filter(({ label }) => label === 'other');
  const ids = new Set(ofPoses.map(({ label }) => label));
  const poses = [...ids].map((id) => scorePose(id, photos));
  const [worst] = poses.toSorted((a, b) => a.accepted - b.accepted);
  const basis = `${counted(ofPoses.length, 'photo')} of ${counted(poses.length, 'pose')}`;
  const isMistaken = (photo: JudgedPhoto) => wrongPasses(photo).length > 0;
  return {
    poses,
    figures: {
      accepted: { value: mean(poses.map((pose) => pose.accepted)), basis },
      fullForm: { value: mean(poses.map((pose) => pose.fullForm)), basis },
      worstPose: {
        value: worst?.accepted ?? null,
        basis: worst ? `${counted(worst.photoCount, 'photo')} of ${worst.id}` : basis,
      },
      wrongPose: shareOf(photos, 'photo', isMistaken),
      otherAccepted: shareOf(others, 'photo', isMistaken),
      tipped: shareOf(inFullForm(photos), 'photo', ({ tip }) => tip !== null),
    },
  };
}
