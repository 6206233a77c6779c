import { useEffect } from 'react';
import type { GravitySensorProps } from '../../src/services/gravity';

/** A device at rest feels only gravity. Most computers have no sensor, and send nulls. */
export function MotionSensor({ onReading }: GravitySensorProps) {
  useEffect(() => {
    const report = ({ accelerationIncludingGravity: felt }: DeviceMotionEvent) =>
      onReading({ x: felt?.x ?? 0, y: felt?.y ?? 0, z: felt?.z ?? 0 });
    window.addEventListener('devicemotion', report);
    return () => window.removeEventListener('devicemotion', report);
  }, [onReading]);
  return null;
}
