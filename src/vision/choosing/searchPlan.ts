import { MARGIN, type Crop, type Framing } from '../crop';
import type { Size } from '../pixels';

/** A close-up's share of the picture's longer side. */
const CLOSE_UP = 0.6;
/** People stand on the floor, so a close-up looks a little below the middle. */
const CLOSE_UP_HEIGHT = 0.56;
const QUARTER_TURN = Math.PI / 2;

/**
 * The finder goes by faces, so it misses people who are small or whose head is down,
 * and the landmark model can misread a body whose mirror image it reads well.
 * So searches take turns among these.
 */
const SEARCHES = [
  { scale: 1, across: 0.5, turn: 0, flipped: false, margin: MARGIN.usual },
  { scale: CLOSE_UP, across: 0.5, turn: 0, flipped: true, margin: MARGIN.usual },
  { scale: 1, across: 0.5, turn: -QUARTER_TURN, flipped: false, margin: MARGIN.wide },
  { scale: 1, across: 0.5, turn: QUARTER_TURN, flipped: true, margin: MARGIN.usual },
  { scale: 1, across: 0.5, turn: 0, flipped: true, margin: MARGIN.wide },
  { scale: CLOSE_UP, across: 0.3, turn: 0, flipped: false, margin: MARGIN.wide },
  { scale: CLOSE_UP, across: 0.7, turn: 0, flipped: false, margin: MARGIN.usual },
];

/** A rival is large or central, so these few of them are enough to find one. */
const LOOKOUTS = [0, 1, 2, 0, 1, 3];

export interface SearchPlan {
  /** The part of the picture to show to the finder. */
  view: Crop;
  /** How to show whoever it finds to the landmark model. */
  framing: Framing;
}

export function searchPlan(turnsTaken: number, { width, height }: Size): SearchPlan {
  'worklet';
  const { scale, across, turn, flipped, margin } =
    SEARCHES[turnsTaken % SEARCHES.length]!;
  const y = height * (scale === CLOSE_UP ? CLOSE_UP_HEIGHT : 0.5);
  return {
    view: { x: width * across, y, side: scale * Math.max(width, height), turn, flipped },
    framing: { margin, flipped },
  };
}

export function lookoutPlan(turnsTaken: number, picture: Size): SearchPlan {
  'worklet';
  return searchPlan(LOOKOUTS[turnsTaken % LOOKOUTS.length]!, picture);
}
