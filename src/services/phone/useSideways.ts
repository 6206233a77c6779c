import { useEffect, useState } from 'react';
import { useOrientation } from 'react-native-vision-camera';

/** The screen follows a turn of the phone well within this, unless rotation is locked. */
const TURN_MS = 1500;

/** Whether the phone has been turned and the screen, and so the picture, has not. */
export function useSideways(watching: boolean): boolean {
  const device = useOrientation(watching ? 'device' : undefined);
  // iOS misses a turn made while the app is inactive, so each start reads it afresh.
  const screen = useOrientation(watching ? 'interface' : undefined);
  const apart = device !== undefined && screen !== undefined && device !== screen;
  const [sideways, setSideways] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setSideways(apart), apart ? TURN_MS : 0);
    return () => clearTimeout(timer);
  }, [apart]);

  return sideways;
}
