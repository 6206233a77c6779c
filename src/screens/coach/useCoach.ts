import { useEffect, useState } from 'react';
import { shallowEqual, useStore } from 'react-redux';
import uuid from 'react-native-uuid';
import type { StackProps } from '../../navigation/routes';
import { createCoach } from '../../practice/createCoach';
import { displayOf } from '../../practice/display';
import { makePlan } from '../../practice/plan';
import { isWatching } from '../../practice/state';
import { useServices } from '../../services/services';
import type { AppState } from '../../store/rootReducer';
import { practiceLogged } from '../../store/slices/logs';

/** Lets the engine notice time passing when no frames arrive. */
const TICK_MS = 250;

/** Runs a practice of these items whenever the camera is ready and the app is in front. */
export function useCoach(
  { items, sessionId, sessionName }: StackProps<'Coach'>['route']['params'],
  cameraIsReady: boolean,
) {
  const services = useServices();
  const { camera, keepAwake, onForegroundChange } = services;
  const store = useStore<AppState>();
  const [logId] = useState(() => uuid.v4());
  const [coach] = useState(() => {
    const { settings, logs } = store.getState();
    const { speed } = settings;
    return createCoach(makePlan(items, speed, logs), services, settings, {
      heading: { id: logId, sessionId, sessionName, speed },
      save: (log) => store.dispatch(practiceLogged(log)),
    });
  });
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
    const allowSleep = keepAwake();
    return () => {
      stopFrames();
      allowSleep();
    };
  }, [camera, coach, keepAwake, watching]);

  const ticking = watching || (display.state === 'finished' && !display.isOver);
  useEffect(() => {
    if (ticking) {
      const ticker = setInterval(() => coach.send({ type: 'tick' }), TICK_MS);
      return () => clearInterval(ticker);
    }
  }, [coach, ticking]);

  return { coach, display, logId };
}
