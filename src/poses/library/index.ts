import type { LibraryEntry, PoseDefinition } from '../definition';
import { chair } from './chair';
import { downwardDog } from './downwardDog';
import { forearmPlank } from './forearmPlank';
import { mountain } from './mountain';
import { tree } from './tree';
import { warrior2 } from './warrior2';

/** In the order of a class: standing poses, balances, then down to the floor. */
export const LIBRARY: LibraryEntry[] = [
  mountain,
  chair,
  tree,
  warrior2,
  downwardDog,
  forearmPlank,
];

export const POSES: PoseDefinition[] = LIBRARY.flatMap((entry) => entry.variants);

const POSES_BY_ID = new Map(POSES.map((pose) => [pose.id, pose]));

export const findPose = (id: string): PoseDefinition | undefined => POSES_BY_ID.get(id);
