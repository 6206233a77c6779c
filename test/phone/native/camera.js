import { isOnThread, NATIVE } from './workletRuntime';

/** What VisionCamera's native side holds, for a test to read and set. */
export const camera = {};

export function resetCamera(os) {
  Object.assign(camera, {
    os,
    positions: ['front', 'back'],
    permission: 'authorized',
    userAllows: true,
    running: false,
    connection: undefined,
    timesConfigured: 0,
    threads: 0,
    orientations: { device: 'up', interface: 'up' },
    listeners: new Set(),
  });
}

function listen(event, listener) {
  const entry = { event, listener };
  camera.listeners.add(entry);
  return { remove: () => camera.listeners.delete(entry) };
}

export function emitCameraEvent(event, value) {
  [...camera.listeners]
    .filter((entry) => entry.event === event)
    .forEach(({ listener }) => listener(value));
}

export function turn(source, orientation) {
  camera.orientations[source] = orientation;
  emitCameraEvent(source, orientation);
}

export function deliver(frame) {
  camera.connection.outputs.forEach(({ output }) => output.onFrame?.(frame));
}

const SESSION_EVENTS = ['Started', 'Error', 'InterruptionStarted'];

const createSession = () => ({
  async configure([connection]) {
    if (connection && !camera.positions.includes(connection.input)) {
      throw new Error(`No ${connection.input} camera`);
    }
    camera.connection = connection;
    camera.timesConfigured += 1;
    return connection ? [{ dispose() {} }] : [];
  },
  async start() {
    camera.running = true;
    emitCameraEvent('Started');
  },
  async stop() {
    camera.running = false;
  },
  ...Object.fromEntries(
    SESSION_EVENTS.map((event) => [
      `addOn${event}Listener`,
      (listener) => listen(event, listener),
    ]),
  ),
});

export const CameraFactory = {
  get cameraPermissionStatus() {
    return camera.permission;
  },
  async requestCameraPermission() {
    if (camera.permission === 'not-determined') {
      // Android will ask once more, so a first refusal leaves the status as it was.
      const refused = camera.os === 'android' ? 'not-determined' : 'denied';
      camera.permission = camera.userAllows ? 'authorized' : refused;
    }
    return camera.permission === 'authorized';
  },
  createDeviceFactory: async () => ({ addOnCameraDevicesChangedListener() {} }),
  createCameraSession: async () => createSession(),
  createPreviewOutput: () => ({}),
  // A hybrid object's members are on its prototype, so JSON.stringify sees none of them.
  createFrameOutput: (options) => {
    const members = {
      [NATIVE]: true,
      options,
      thread: { id: `camera ${++camera.threads}` },
      set outputOrientation(orientation) {
        camera.outputOrientation = orientation;
      },
      setOnFrameCallback(onFrame) {
        if (!isOnThread(members.thread)) {
          throw new Error("setOnFrameCallback must be called on the output's thread");
        }
        members.onFrame = onFrame;
      },
    };
    return Object.create(members);
  },
  createOrientationManager(source) {
    let subscription;
    return {
      currentOrientation: undefined,
      startOrientationUpdates(listener) {
        if (source === 'device' && camera.positions.length === 0) {
          throw new Error('The simulator has no accelerometer');
        }
        const report = (orientation) => {
          this.currentOrientation = orientation;
          listener(orientation);
        };
        subscription = listen(source, report);
        report(camera.orientations[source]);
      },
      stopOrientationUpdates: () => subscription.remove(),
    };
  },
};
