import { useEffect, useEffectEvent, useRef } from 'react';
import uuid from 'react-native-uuid';
import type { StackProps } from '../../navigation/routes';
import type { Coach } from '../../practice/createCoach';
import type { Display } from '../../practice/display';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { practiceLogged } from '../../store/slices/logs';

/** Logs a finished practice before Summary opens, so that a killed app loses nothing. */
export function useFinish(
  coach: Coach,
  { state, hasBegun }: Display,
  { navigation, route }: StackProps<'Coach'>,
): void {
  const dispatch = useAppDispatch();
  const speed = useAppSelector(({ settings }) => settings.speed);
  const startedAt = useRef<string>(null);

  useEffect(() => {
    if (hasBegun) {
      startedAt.current ??= new Date().toISOString();
    }
  }, [hasBegun]);

  const finish = useEffectEvent(() => {
    if (!startedAt.current) {
      navigation.goBack();
      return;
    }
    const log = {
      id: uuid.v4(),
      sessionId: route.params.sessionId,
      sessionName: route.params.sessionName,
      startedAt: startedAt.current,
      endedAt: new Date().toISOString(),
      speed,
      results: [...coach.current().results],
    };
    dispatch(practiceLogged(log));
    navigation.replace('Summary', { logId: log.id });
  });

  useEffect(() => {
    if (state === 'finished') {
      finish();
    }
  }, [state]);
}
