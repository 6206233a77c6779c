import { AppState, NativeEventEmitter, NativeModules, Platform } from 'react-native';
import type { Unsubscribe } from '../../createSignal';

type Cause = 'background' | 'covered' | 'call';

export function onForegroundChange(
  listener: (inForeground: boolean) => void,
): Unsubscribe {
  const causes = new Set<Cause>();
  let reported: boolean | undefined;

  function note(cause: Cause, applies: boolean) {
    causes[applies ? 'add' : 'delete'](cause);
    const inForeground = causes.size === 0;
    if (inForeground !== reported) {
      reported = inForeground;
      listener(inForeground);
    }
  }

  // A call shown as a banner leaves the app active. PhoneCalls.m and MainApplication.kt
  // send this event; only iOS needs a module to do so.
  const calls = new NativeEventEmitter(NativeModules.PhoneCalls);
  const subscriptions = [
    AppState.addEventListener('change', (state) =>
      note('background', state !== 'active'),
    ),
    calls.addListener('phoneCallChange', (inCall: boolean) => note('call', inCall)),
  ];
  if (Platform.OS === 'android') {
    subscriptions.push(
      AppState.addEventListener('blur', () => note('covered', true)),
      AppState.addEventListener('focus', () => note('covered', false)),
    );
  }
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
