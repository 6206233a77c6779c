import type { Side } from '../../poses/definition';
import { KEYPOINT_INDEX, type KeypointName, type Point } from '../../vision/poseFrame';

/** SVG path data, to be stroked with round caps and joins. A part not seen is ''. */
export interface FigurePaths {
  /** The trunk, and the limbs that aren't on the far side. */
  near: string;
  far: string;
  head: string;
}

/** As a share of the trunk's length. */
const HEAD_RADIUS = 0.17;

type Seen = Point | null | undefined;

/** Draws the 17 keypoints, given in view pixels with null for any that isn't seen. */
export function figurePaths(
  points: readonly (Point | null)[],
  farSide?: Side | null,
): FigurePaths {
  'worklet';
  const at = (name: KeypointName): Seen => points[KEYPOINT_INDEX[name]];
  const round = (value: number) => Math.round(value * 10) / 10;
  const between = (a: Seen, b: Seen): Seen =>
    a && b ? { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 } : (a ?? b);
  const line = (stops: Seen[]) =>
    stops
      .map((stop, index) =>
        stop && (stops[index - 1] || stops[index + 1])
          ? `${stops[index - 1] ? 'L' : 'M'}${round(stop.x)} ${round(stop.y)}`
          : '',
      )
      .join('');
  const limbs = (side: Side) =>
    line([at(`${side}_shoulder`), at(`${side}_elbow`), at(`${side}_wrist`)]) +
    line([at(`${side}_hip`), at(`${side}_knee`), at(`${side}_ankle`)]);

  const chest = between(at('left_shoulder'), at('right_shoulder'));
  const pelvis = between(at('left_hip'), at('right_hip'));
  const trunk =
    line([at('left_shoulder'), at('right_shoulder')]) +
    line([chest, pelvis]) +
    line([at('left_hip'), at('right_hip')]);

  let head = '';
  const centre = between(at('left_ear'), at('right_ear')) ?? at('nose');
  if (centre && chest && pelvis) {
    const radius = round(
      HEAD_RADIUS * Math.hypot(chest.x - pelvis.x, chest.y - pelvis.y),
    );
    const arc = `a${radius} ${radius} 0 1 0`;
    head = `M${round(centre.x - radius)} ${round(centre.y)}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
  }

  return {
    near:
      trunk +
      (farSide === 'left' ? '' : limbs('left')) +
      (farSide === 'right' ? '' : limbs('right')),
    far: farSide ? limbs(farSide) : '',
    head,
  };
}
