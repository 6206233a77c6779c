import { useEffect } from 'react';

const G = 9.81;

/** What a phone reads when tipped back and rolled from upright portrait. */
export function gravityOn({ leanDeg = 0, rollDeg = 0 }) {
  const [lean, roll] = [leanDeg, rollDeg].map((degrees) => (degrees * Math.PI) / 180);
  return {
    x: G * Math.cos(lean) * Math.sin(roll),
    y: -G * Math.cos(lean) * Math.cos(roll),
    z: -G * Math.sin(lean),
  };
}

/** `report` sends a reading, and is null while the sensor is off. */
export function createFakeGravitySensor() {
  function FakeGravitySensor({ onReading }) {
    useEffect(() => {
      FakeGravitySensor.report = onReading;
      return () => {
        FakeGravitySensor.report = null;
      };
    }, [onReading]);
    return null;
  }
  return Object.assign(FakeGravitySensor, { report: null });
}
