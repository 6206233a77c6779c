import type { Point } from '../../../vision/poseFrame';

interface Size {
  width: number;
  height: number;
}

/** The size at which a whole camera frame shows inside a view. */
export function fitPicture(view: Size, frameAspect: number): Size {
  const width = Math.min(view.width, view.height * frameAspect);
  return { width, height: width / frameAspect };
}

/** Frames are unmirrored, while the front camera's picture is shown as a mirror. */
export function placeOnPicture({ x, y }: Point, picture: Size, mirrored: boolean): Point {
  return { x: (mirrored ? 1 - x : x) * picture.width, y: y * picture.height };
}
