import { useEffect, useEffectEvent, useRef } from 'react';

/** Takes a picture at most `perSec` times a second, skipping turns while one is in hand. */
export function useFrameLoop(
  active: boolean,
  perSec: number,
  takePicture: () => Promise<void> | void,
) {
  const busy = useRef(false);
  const turn = useEffectEvent(async () => {
    if (!busy.current) {
      busy.current = true;
      await takePicture();
      busy.current = false;
    }
  });

  useEffect(() => {
    if (active) {
      const timer = setInterval(() => turn(), Math.ceil(1000 / perSec));
      return () => clearInterval(timer);
    }
  }, [active, perSec]);
}
