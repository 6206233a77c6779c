import type { LibraryEntry, PoseDefinition } from '../definition';
import { boat } from './boat';
import { bridge } from './bridge';
import { catCow } from './catCow';
import { chair } from './chair';
import { child } from './child';
import { cobra } from './cobra';
import { corpse } from './corpse';
import { dancer } from './dancer';
import { downwardDog } from './downwardDog';
import { easySeat } from './easySeat';
import { extendedSideAngle } from './extendedSideAngle';
import { forearmPlank } from './forearmPlank';
import { goddess } from './goddess';
import { halfLift } from './halfLift';
import { halfMoon } from './halfMoon';
import { lowLunge } from './lowLunge';
import { lowPlank } from './lowPlank';
import { mountain } from './mountain';
import { plank } from './plank';
import { reverseWarrior } from './reverseWarrior';
import { seatedForwardFold } from './seatedForwardFold';
import { sidePlank } from './sidePlank';
import { staff } from './staff';
import { standingForwardFold } from './standingForwardFold';
import { tree } from './tree';
import { triangle } from './triangle';
import { upwardDog } from './upwardDog';
import { upwardSalute } from './upwardSalute';
import { warrior1 } from './warrior1';
import { warrior2 } from './warrior2';
import { warrior3 } from './warrior3';

/** In the order of a class: standing poses, balances, then down to the floor. */
export const LIBRARY: LibraryEntry[] = [
  mountain,
  upwardSalute,
  standingForwardFold,
  halfLift,
  chair,
  goddess,
  warrior1,
  warrior2,
  reverseWarrior,
  extendedSideAngle,
  triangle,
  tree,
  warrior3,
  halfMoon,
  dancer,
  lowLunge,
  catCow,
  downwardDog,
  plank,
  lowPlank,
  forearmPlank,
  sidePlank,
  cobra,
  upwardDog,
  bridge,
  boat,
  easySeat,
  staff,
  seatedForwardFold,
  child,
  corpse,
];

export const POSES: PoseDefinition[] = LIBRARY.flatMap((entry) => entry.sides);

const POSES_BY_ID = new Map(POSES.map((pose) => [pose.id, pose]));

export const findPose = (id: string): PoseDefinition | undefined => POSES_BY_ID.get(id);
