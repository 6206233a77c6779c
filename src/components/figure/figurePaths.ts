import type { Side } from '../../poses/definition';
import { KEYPOINT_INDEX, type KeypointName, type Point } from '../../vision/poseFrame';

/** SVG path data, to be stroked with round caps and joins. A part not seen is ''. */
export interface FigurePaths {
  /** The trunk, and the limbs that aren't on the far side. */
  near: string;
  far: string;
  head: string;
  /** The trunk alone: a closed shape, for a drawing that fills it. */
  trunk: string;
}

// As shares of the trunk's length.
const HEAD_RADIUS = 0.15;
const SIDE_ON_DEPTH = 0.11;
const JOINT_ROUNDING = 0.16;

// As shares of the distance out from the spine to a shoulder or a hip.
const CHEST_WIDTH = 0.72;
const WAIST_PULL = 0.1;

type Seen = Point | null | undefined;

function xy({ x, y }: Point): string {
  'worklet';
  return `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;
}

function along(from: Point, to: Point, share: number): Point {
  'worklet';
  return { x: from.x + (to.x - from.x) * share, y: from.y + (to.y - from.y) * share };
}

function middle(a: Seen, b: Seen): Seen {
  'worklet';
  return a && b ? along(a, b, 0.5) : (a ?? b);
}

/** A line with rounded corners, broken wherever a stop isn't seen. */
function softLine(stops: Seen[], rounding: number): string {
  'worklet';
  const near = (corner: Point, to: Point) =>
    xy(
      along(
        corner,
        to,
        Math.min(0.5, rounding / (Math.hypot(to.x - corner.x, to.y - corner.y) || 1)),
      ),
    );
  return stops
    .map((stop, index) => {
      const before = stops[index - 1];
      const after = stops[index + 1];
      if (!stop || !(before || after)) {
        return '';
      }
      return before && after
        ? `L${near(stop, before)}Q${xy(stop)} ${near(stop, after)}`
        : `${before ? 'L' : 'M'}${xy(stop)}`;
    })
    .join('');
}

export function circle({ x, y }: Point, radius: number): string {
  'worklet';
  const r = Math.round(radius * 10) / 10;
  const arc = `a${r} ${r} 0 1 0`;
  return `M${xy({ x: x - r, y })}${arc} ${2 * r} 0${arc} ${-2 * r} 0Z`;
}

/**
 * Draws the 17 keypoints, given in view pixels with null for any that isn't seen.
 * Keypoints can't show a curved spine, so a drawing that wants one says how far it turns.
 */
export function figurePaths(
  points: readonly (Point | null)[],
  farSide: Side | null = null,
  spineBendDeg = 0,
): FigurePaths {
  'worklet';
  const at = (name: KeypointName): Seen => points[KEYPOINT_INDEX[name]];
  const chest = middle(at('left_shoulder'), at('right_shoulder'));
  const pelvis = middle(at('left_hip'), at('right_hip'));
  const spine =
    chest && pelvis ? { x: chest.x - pelvis.x, y: chest.y - pelvis.y } : { x: 0, y: 0 };
  const length = Math.hypot(spine.x, spine.y);

  let trunk = '';
  if (chest && pelvis) {
    const arch = Math.tan((spineBendDeg * Math.PI) / 360) / 2;
    const flank = (side: Side) => {
      const top = along(chest, at(`${side}_shoulder`) ?? chest, CHEST_WIDTH);
      const hip = at(`${side}_hip`) ?? pelvis;
      const pull = along(along(chest, pelvis, 0.5), along(top, hip, 0.5), WAIST_PULL);
      const bow = arch + (farSide ? SIDE_ON_DEPTH : 0) * (side === 'left' ? 1 : -1);
      const waist = { x: pull.x + spine.y * bow, y: pull.y - spine.x * bow };
      return { top: xy(top), waist: xy(waist), hip: xy(hip) };
    };
    const left = flank('left');
    const right = flank('right');
    trunk = `M${left.top}Q${left.waist} ${left.hip}L${right.hip}Q${right.waist} ${right.top}Z`;
  }

  const limbs = (side: Side) =>
    [
      [chest, at(`${side}_shoulder`), at(`${side}_elbow`), at(`${side}_wrist`)],
      [at(`${side}_hip`), at(`${side}_knee`), at(`${side}_ankle`)],
    ]
      .map((stops) => softLine(stops, JOINT_ROUNDING * length))
      .join('');
  const face = middle(at('left_ear'), at('right_ear')) ?? at('nose');

  return {
    near:
      trunk +
      (farSide === 'left' ? '' : limbs('left')) +
      (farSide === 'right' ? '' : limbs('right')),
    far: farSide ? limbs(farSide) : '',
    head: face && trunk ? circle(face, HEAD_RADIUS * length) : '',
    trunk,
  };
}
