// Import this first. It puts a double where each library meets its Kotlin, Swift or C++,
// written from that source, so the libraries' own JavaScript runs in these tests too.
import { DeviceEventEmitter, Image, NativeModules, Platform } from 'react-native';
import { resetCamera } from './camera';
import { deviceModules, resetDevice } from './device';
import { fitGravitySensor } from './gravity';
import { resetSpeech, RNSpeech } from './speech';
import { resetTflite } from './tflite';

jest.unmock('react-native/Libraries/AppState/AppState');

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...require('./workletRuntime').worklets,
}));

jest.mock('react-native-nitro-modules', () => {
  const hybridObjects = {
    CameraFactory: require('./camera').CameraFactory,
    WorkletQueueFactory: { wrapThreadInQueue: (thread) => thread },
  };
  return {
    NitroModules: { createHybridObject: (name) => hybridObjects[name] },
    getHostComponent: (name) => name,
    callback: (f) => ({ f }),
  };
});

// Its JavaScript takes only Metro's asset numbers, which Jest doesn't make.
jest.mock('react-native-fast-tflite', () => require('./tflite'));

Object.assign(NativeModules, deviceModules, { RNSpeech });
fitGravitySensor();

export const SYSTEMS = ['android', 'ios'];

/** A freshly started phone that runs a release build. */
export function switchOnPhone(os) {
  jest.useFakeTimers();
  Platform.OS = os;
  NativeModules.PhoneCalls = os === 'ios' ? deviceModules.PhoneCalls : null;
  Image.resolveAssetSource = () => ({
    uri: os === 'ios' ? 'file:///Plumbline.app/assets/assets/chime.wav' : 'assets_chime',
  });
  resetCamera(os);
  resetDevice();
  resetSpeech(os);
  resetTflite();
}

export const setAppState = (state) =>
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
