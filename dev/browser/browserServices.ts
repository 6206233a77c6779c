import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Services } from '../../src/services/services';
import { MotionSensor } from './MotionSensor';
import { webcam } from './webcam';
import { webVoice } from './webVoice';

export const browserServices: Services = {
  camera: webcam,
  GravitySensor: MotionSensor,
  voice: webVoice,
  storage: AsyncStorage,
  now: () => performance.now(),
  // A computer has nothing to tap with.
  lightTap: () => {},
  keepAwake: () => {
    // The browser may refuse, on a low battery for one, and practice goes on without it.
    const lock = navigator.wakeLock.request().catch(() => null);
    return () => void lock.then((held) => held?.release());
  },
  onForegroundChange: (listener) => {
    const report = () => listener(!document.hidden);
    document.addEventListener('visibilitychange', report);
    return () => document.removeEventListener('visibilitychange', report);
  },
};
