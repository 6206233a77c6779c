import { createContext, useContext, type ComponentType } from 'react';
import type { Camera } from './camera';
import type { GravitySensorProps } from './gravity';
import type { Unsubscribe } from '../createSignal';

export interface Voice {
  /**
   * Cuts off any line in progress and says this one; a rate of 1 is normal. Resolves
   * true when the line ends or is cut off, and false, promptly, if it can't be spoken.
   * Never rejects.
   */
  speak(text: string, rate: number): Promise<boolean>;
  stop(): void;
  chime(): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Everything the app needs from the device. An entry point hands these to App. */
export interface Services {
  camera: Camera;
  /** Draws nothing, and runs the sensor only while it is mounted. */
  GravitySensor: ComponentType<GravitySensorProps>;
  voice: Voice;
  storage: KeyValueStorage;
  /** Milliseconds on a monotonic clock. */
  now(): number;
  lightTap(): void;
  /** Keeps the screen on until the returned function is called. */
  keepAwake(): () => void;
  /** Reports false when a call, another app or the lock screen takes over; true after. */
  onForegroundChange(listener: (inForeground: boolean) => void): Unsubscribe;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices must be called inside App');
  }
  return services;
}
