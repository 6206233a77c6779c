/** What the smaller libraries' native sides hold, for a test to read and set. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    awake: false,
    taps: [],
    canLoadSound: true,
    players: new Map(),
    played: [],
    holdsAudio: false,
    stored: {},
  });
}

const eventSource = { addListener() {}, removeListeners() {} };

export const deviceModules = {
  AppState: {
    ...eventSource,
    getConstants: () => ({ initialAppState: 'active' }),
    getCurrentAppState() {},
  },
  PhoneCalls: eventSource,
  ReactNativeKCKeepAwake: {
    activate: () => (device.awake = true),
    deactivate: () => (device.awake = false),
  },
  RNHapticFeedback: { trigger: (type) => device.taps.push(type) },
  // It lacks setCategory and enable on purpose: they stop the user's music.
  RNSound: {
    ...eventSource,
    getDirectories: () => ({}),
    async prepare(file, key, _options, done) {
      if (await device.canLoadSound) {
        device.players.set(key, file);
        done(null, { duration: 0.8 });
      } else {
        done({ message: 'resource not found' }, null);
      }
    },
    // Like a sound that a call interrupts, it never reports its end.
    play(key) {
      device.holdsAudio = true;
      device.played.push(device.players.get(key));
    },
    setActive: (active) => (device.holdsAudio = active),
    release: (key) => device.players.delete(key),
  },
  RNCAsyncStorage: {
    getAllKeys: (done) => done(null, Object.keys(device.stored)),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, device.stored[key] ?? null]),
      ),
    multiSet(pairs, done) {
      Object.assign(device.stored, Object.fromEntries(pairs));
      done();
    },
    multiRemove(keys, done) {
      keys.forEach((key) => delete device.stored[key]);
      done();
    },
  },
};
