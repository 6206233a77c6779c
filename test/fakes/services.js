import { createSignal } from '../../src/createSignal';
import { createFakeCamera } from './camera';
import { createFakeGravitySensor } from './gravity';
import { createFakeStorage } from './storage';
import { createFakeVoice } from './voice';

/** The clock is Jest's, so these go with fake timers. */
export function createFakeServices(overrides) {
  const foreground = createSignal();
  const services = {
    camera: createFakeCamera(),
    GravitySensor: createFakeGravitySensor(),
    voice: createFakeVoice(),
    storage: createFakeStorage(),
    now: () => jest.now(),
    lightTap: jest.fn(),
    isAwake: false,
    keepAwake: () => {
      services.isAwake = true;
      return () => {
        services.isAwake = false;
      };
    },
    setForeground: foreground.emit,
    onForegroundChange: foreground.subscribe,
    ...overrides,
  };
  return services;
}
