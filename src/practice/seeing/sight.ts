import type { Judgement } from '../../poses/judging/judgement';
import { OUT_OF_VIEW_MS, SETTLED_MS, TIP_MS } from '../timing';
import { hasHeld, latest } from './evidence';
import type { Look } from './look';

/** What the camera has shown of the current pose, and for how long. */
export interface Sight {
  /** The latest frame's. Null while no frames arrive. */
  judgement: Judgement | null;
  /** The last few seconds, latest first. */
  looks: readonly Look[];
  /** When the body was given up as out of view; null once it is steadily back. */
  lostAt: number | null;
  /** Since when the room has looked empty or dark. */
  emptySince: number | null;
  /** How often frames have stopped since they last came steadily. */
  stalls: number;
}

export const FRESH_SIGHT: Sight = {
  judgement: null,
  looks: [],
  lostAt: null,
  emptySince: null,
  stalls: 0,
};

const hasSomebody = ({ framing }: Look) => framing?.fault !== 'nobody';
const isInView = ({ framing }: Look) => !framing || framing.fault === 'behindBody';

export function observe(sight: Sight, look: Look): Sight {
  const looks = latest([look].concat(sight.looks), TIP_MS);
  let { lostAt, emptySince, stalls } = sight;

  if (hasHeld(looks, (each) => !isInView(each), OUT_OF_VIEW_MS)) {
    lostAt ??= look.at;
  } else if (lostAt !== null && hasHeld(looks, isInView)) {
    lostAt = null;
  }
  if (!hasSomebody(look)) {
    emptySince ??= look.at;
  } else if (emptySince !== null && hasHeld(looks, hasSomebody)) {
    emptySince = null;
  }
  if (stalls > 0 && hasHeld(looks, () => true, SETTLED_MS)) {
    stalls = 0;
  }
  return { judgement: look.judgement, looks, lostAt, emptySince, stalls };
}

/** Once frames stop, nothing that they showed of the pose is taken to be still true. */
export const expire = (sight: Sight): Sight => ({
  ...sight,
  judgement: null,
  looks: [],
  stalls: sight.stalls + 1,
});

/** How long the room has looked empty or dark, if it still does. */
export const msEmpty = ({ looks: [look], emptySince }: Sight): number =>
  look && emptySince !== null && !hasSomebody(look) ? look.at - emptySince : 0;
