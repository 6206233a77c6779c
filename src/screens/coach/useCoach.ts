import { useEffect, useState } from 'react';
import { shallowEqual } from 'react-redux';
import { createCoach } from '../../practice/createCoach';
import { displayOf } from '../../practice/display';
import { makePlan, type PlanItem } from '../../practice/plan';
import { isWatching } from '../../practice/state';
import { useServices } from '../../services/services';
import { useAppSelector } from '../../store/hooks';

/** Lets the engine notice time passing when no frames arrive. */
const TICK_MS = 250;

/** Runs a practice of these items whenever the camera is ready and the app is in front. */
export function useCoach(items: PlanItem[], cameraIsReady: boolean) {
  const services = useServices();
  const { camera, keepAwake, onForegroundChange } = services;
  const settings = useAppSelector((state) => state.settings);
  const [coach] = useState(() =>
    createCoach(makePlan(items, settings.speed), services, settings),
  );
  const [display, setDisplay] = useState(() => displayOf(coach.current()));
  const [inForeground, setInForeground] = useState(true);

  useEffect(() => {
    let shown = displayOf(coach.current());
    return coach.subscribe((practice) => {
      const next = displayOf(practice);
      if (!shallowEqual(shown, next)) {
        shown = next;
        setDisplay(next);
      }
    });
  }, [coach]);

  useEffect(() => onForegroundChange(setInForeground), [onForegroundChange]);

  useEffect(() => {
    if (cameraIsReady && inForeground) {
      coach.send({ type: 'start' });
      return () => coach.send({ type: 'pause' });
    }
  }, [cameraIsReady, coach, inForeground]);

  const watching = isWatching(display.state);
  useEffect(() => {
    if (!watching) {
      return;
    }
    const stopFrames = camera.detector.onFrame((frame) =>
      coach.send({ type: 'frame', frame }),
    );
    const ticker = setInterval(() => coach.send({ type: 'tick' }), TICK_MS);
    const allowSleep = keepAwake();
    return () => {
      stopFrames();
      clearInterval(ticker);
      allowSleep();
    };
  }, [camera, coach, keepAwake, watching]);

  return { coach, display };
}
