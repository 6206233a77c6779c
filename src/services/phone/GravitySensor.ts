import {
  SensorType,
  useAnimatedReaction,
  useAnimatedSensor,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { GravitySensorProps } from '../gravity';

const READ_EVERY_MS = 250;

export function GravitySensor({ onReading }: GravitySensorProps) {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, { interval: READ_EVERY_MS });
  useAnimatedReaction(
    () => sensor.get(),
    (gravity, previous) => {
      // The first value is left over from when the sensor last ran.
      if (previous) {
        scheduleOnRN(onReading, gravity);
      }
    },
  );
  return null;
}
