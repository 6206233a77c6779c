export type Limb = [upperDeg: number, lowerDeg: number];

/**
 * Where each bone points in the figure that the user sees, as in a mirror: 0 is up, 90 is
 * right, 180 is down and -90 is left. Side-on figures face right when upright.
 */
export interface Figure {
  trunk: number;
  /** How far the spine turns clockwise on its way from the hips to the shoulders. */
  bend?: number;
  head: number;
  leftArm: Limb;
  rightArm: Limb;
  leftLeg: Limb;
  rightLeg: Limb;
}
