import type { Attitude, BodyPoint, Facing, Midline } from './body';
import { bearingDeg, pointOf } from './geometry';
import { trunkLength } from './midlineOf';

const UPRIGHT_WITHIN_DEG = 30;
const LYING_WITHIN_DEG = 35;
// How far the hips are above the lowest knee and ankle, as shares of the trunk's length.
const STANDING_ABOVE = { knee: 0.6, ankle: 1.25 };
const SITTING_BELOW = 0.35;
const LYING_BELOW = 0.95;

/** How the body is placed, in the broadest terms. */
export function attitudeOf(
  points: BodyPoint[],
  midline: Midline,
  facing: Facing | null,
): Attitude | null {
  const { chest, pelvis } = midline;
  const hipsAbove = (part: 'knee' | 'ankle') =>
    Math.max(
      ...[pointOf(points, `left_${part}`), pointOf(points, `right_${part}`)].map(
        ({ y, sight }) => (sight === 'seen' ? y - pelvis.y : -Infinity),
      ),
    ) / trunkLength(midline);
  const knee = hipsAbove('knee');
  const ankle = hipsAbove('ankle');
  if (
    chest.sight !== 'seen' ||
    pelvis.sight !== 'seen' ||
    !Number.isFinite(knee + ankle)
  ) {
    return null;
  }

  const leanDeg = bearingDeg(pelvis, chest);
  const isUpright = Math.abs(leanDeg) < UPRIGHT_WITHIN_DEG;
  if (isUpright && knee > STANDING_ABOVE.knee && ankle > STANDING_ABOVE.ankle) {
    return 'standing';
  }
  // A high Cobra is upright too, but with the legs behind.
  const legsAhead = (pointOf(points, 'left_knee').x - pelvis.x) * (facing ?? 0) >= 0;
  if (isUpright && legsAhead && Math.max(knee, ankle) < SITTING_BELOW) {
    return 'sitting';
  }
  const isLevel = Math.abs(Math.abs(leanDeg) - 90) < LYING_WITHIN_DEG;
  if (facing && isLevel && ankle < LYING_BELOW) {
    return leanDeg * facing > 0 ? 'faceDown' : 'faceUp';
  }
  return null;
}
