import type { Body, BodyPoint } from '../../poses/body/body';
import { RADIANS_PER_DEGREE } from '../../poses/body/geometry';

/** How far the phone is from upright and from level. Neither has a sign. */
export interface Tilt {
  leanDeg: number;
  rollDeg: number;
}

/** From here, a phone on the floor looks over the feet. */
const STEEP_LEAN_DEG = 20;
const PLAIN_ROLL_DEG = 5;

export const isLeaning = (tilt: Tilt | null): boolean =>
  tilt !== null && tilt.leanDeg >= STEEP_LEAN_DEG;

export const isRolled = (tilt: Tilt | null): boolean =>
  tilt !== null && tilt.rollDeg >= PLAIN_ROLL_DEG;

function turned(body: Body, deg: number): Body {
  const cos = Math.cos(deg * RADIANS_PER_DEGREE);
  const sin = Math.sin(deg * RADIANS_PER_DEGREE);
  const turn = (point: BodyPoint) => ({
    ...point,
    x: point.x * cos - point.y * sin,
    y: point.x * sin + point.y * cos,
  });
  const { head, chest, pelvis } = body.midline;
  const midline = { head: turn(head), chest: turn(chest), pelvis: turn(pelvis) };
  return { ...body, points: body.points.map(turn), midline };
}

/**
 * How a level phone would see the body, for each way that this one may be rolled.
 * These only cast doubt on a cue. They never make a match.
 */
export const ifLevelled = (body: Body, tilt: Tilt | null): Body[] =>
  tilt && isRolled(tilt) ? [turned(body, tilt.rollDeg), turned(body, -tilt.rollDeg)] : [];
