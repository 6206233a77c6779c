import { distance } from '../../../vision/geometry';
import type { SkeletonPoints } from './skeletonPoints';

/** About two thirds of the way is covered in this time, a little under one frame. */
const GLIDE_MS = 50;
/** Half a limb's stroke, which is too little to see. */
const SETTLED_PX = 2;

/**
 * Moves each point part of the way to its target. Unlike a timed animation restarted at
 * every frame, this can't overshoot or stall, however uneven the frames are.
 */
export function glide(
  shown: SkeletonPoints,
  target: SkeletonPoints,
  elapsedMs: number,
): SkeletonPoints {
  'worklet';
  const behind = Math.exp(-elapsedMs / GLIDE_MS);
  return target.map((to, index) => {
    const from = shown[index];
    return to && from
      ? { ...to, x: to.x + (from.x - to.x) * behind, y: to.y + (from.y - to.y) * behind }
      : to;
  });
}

/** Whether drawing the target would look no different. */
export function isSettled(shown: SkeletonPoints, target: SkeletonPoints): boolean {
  'worklet';
  return (
    shown.length === target.length &&
    target.every((to, index) => {
      const from = shown[index];
      return to && from
        ? to.mark === from.mark &&
            to.isRinged === from.isRinged &&
            distance(to, from) < SETTLED_PX
        : to === from;
    })
  );
}
