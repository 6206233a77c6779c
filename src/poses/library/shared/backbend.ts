import { neck, trunk } from '../../authoring/angles';
import { depth, tip } from '../../authoring/rules';
import { spine } from '../../cues/spine';

/** Accepted from those who have it, and never asked for. */
export const uprightChest = depth(trunk, 0, 18, spine.lowerChest);

export const longNeck = tip(neck, 162, 30, {
  under: spine.neckLong,
  over: spine.lookAhead,
});
