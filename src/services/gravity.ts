import type { Tilt } from '../practice/seeing/tilt';

/** Along the device's own axes, with z through the screen. Unit and signs don't matter. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

export interface GravitySensorProps {
  onReading: (gravity: Gravity) => void;
}

const degrees = (opposite: number, adjacent: number) =>
  Math.round((Math.atan2(opposite, adjacent) * 180) / Math.PI);

/** The same on whichever edge the phone stands. All zeros means that there is no sensor. */
export function tiltOf({ x, y, z }: Gravity): Tilt | null {
  const edges = [Math.abs(x), Math.abs(y)];
  return Math.hypot(x, y, z) > 0
    ? {
        leanDeg: degrees(Math.abs(z), Math.hypot(x, y)),
        rollDeg: degrees(Math.min(...edges), Math.max(...edges)),
      }
    : null;
}
