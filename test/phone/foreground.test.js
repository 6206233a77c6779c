import { setAppState, switchOnPhone, SYSTEMS } from './native';
import { DeviceEventEmitter } from 'react-native';
import { onForegroundChange } from '../../src/services/phone/onForegroundChange';

const setInCall = (inCall) => DeviceEventEmitter.emit('phoneCallChange', inCall);
const setFocused = (focused) => DeviceEventEmitter.emit('appStateFocusChange', focused);

function watch(os) {
  switchOnPhone(os);
  const reports = [];
  const stop = onForegroundChange((inForeground) => reports.push(inForeground));
  return { reports, stop };
}

describe.each(SYSTEMS)('on %s', (os) => {
  test('leaving and returning are each reported once, until unsubscribed', () => {
    const { reports, stop } = watch(os);
    ['inactive', 'background', 'active'].forEach(setAppState);
    stop();
    setAppState('background');
    setInCall(true);
    expect(reports).toEqual([false, true]);
  });

  test('a call shown as a banner takes the foreground until it ends', () => {
    const { reports } = watch(os);
    setInCall(true);
    ['background', 'active'].forEach(setAppState);
    expect(reports).toEqual([false]);
    setInCall(false);
    expect(reports).toEqual([false, true]);
  });
});

test("Android's notification shade takes the foreground", () => {
  const { reports } = watch('android');
  [false, true].forEach(setFocused);
  expect(reports).toEqual([false, true]);
});
