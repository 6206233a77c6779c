import {
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { glide, isSettled } from './glide';
import type { SkeletonPoints } from './skeletonPoints';

/** A little under a thirtieth of a second, which 60, 90 and 120 Hz all round up to. */
const REDRAW_MS = 30;

/**
 * Follows the target on the UI thread. Android redraws the whole picture's bitmap in
 * software at each change, so there are 30 a second at most, and none once settled.
 */
export function useGlide(target: SharedValue<SkeletonPoints>) {
  const shown = useSharedValue<SkeletonPoints>([]);
  const waitedMs = useSharedValue(0);
  const reducedMotion = useReducedMotion();

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = waitedMs.get() + (timeSincePreviousFrame ?? 0);
    const isDue = elapsedMs >= REDRAW_MS;
    waitedMs.set(isDue ? 0 : elapsedMs);
    if (isDue && !isSettled(shown.get(), target.get())) {
      shown.set(glide(shown.get(), target.get(), reducedMotion ? Infinity : elapsedMs));
    }
  });

  return shown;
}
