import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { trigger } from 'react-native-haptic-feedback';
import type { Services } from '../services';
import { createCamera } from './createCamera';
import { createVoice } from './createVoice';
import { GravitySensor } from './GravitySensor';
import { now } from './now';
import { onForegroundChange } from './onForegroundChange';

export function createPhoneServices(): Services {
  return {
    voice: createVoice(),
    camera: createCamera(),
    GravitySensor,
    storage: AsyncStorage,
    now,
    lightTap: () => trigger('impactLight'),
    keepAwake: () => {
      activateKeepAwake();
      return deactivateKeepAwake;
    },
    onForegroundChange,
  };
}
