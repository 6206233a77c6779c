import vm from 'node:vm';

/** Marks what lives in C++, and so crosses between runtimes by reference. */
export const NATIVE = Symbol('native');

const remoteFunctions = new WeakMap();
let currentThread = 'react-native';

export const isOnThread = (thread) => currentThread === thread;

/** Moves a value to a runtime as serializable.native.ts and the unpackers do. */
function copyInto(context, value) {
  if (Object(value) !== value || value[NATIVE]) {
    return value;
  }
  const copy = (part) => copyInto(context, part);
  if (value.__workletHash) {
    const worklet = vm.runInContext(`(${value.__initData.code})`, context);
    const self = { __closure: copy(value.__closure) };
    self._recur = worklet.bind(self);
    return self._recur;
  }
  if (typeof value === 'function') {
    const guard = () => {
      throw new Error(`Tried to synchronously call a Remote Function: ${value.name}`);
    };
    remoteFunctions.set(guard, value);
    return guard;
  }
  if (Array.isArray(value) || ArrayBuffer.isView(value)) {
    return value.map(copy);
  }
  if (Object.getPrototypeOf(value) !== Object.prototype) {
    throw new Error(`A ${value.constructor.name} can't be sent to a worklet runtime`);
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, part]) => [key, copy(part)]),
  );
}

/**
 * The parts of react-native-worklets that the camera uses. Its own mock calls a worklet as
 * a plain function. This runs the text that Babel compiled, in a context of its own.
 */
export const worklets = {
  createWorkletRuntime: ({ customQueue }) => ({
    thread: customQueue,
    context: vm.createContext({ performance: { now: () => performance.now() } }),
  }),

  scheduleOnRuntime({ thread, context }, worklet) {
    currentThread = thread;
    try {
      copyInto(context, worklet)();
    } finally {
      currentThread = 'react-native';
    }
  },

  scheduleOnRN: Object.assign(
    (guard, ...args) =>
      (remoteFunctions.get(guard) ?? guard)(...JSON.parse(JSON.stringify(args))),
    { [NATIVE]: true },
  ),

  createSynchronizable: (value) => ({
    [NATIVE]: true,
    getBlocking: () => ({ ...value }),
    setBlocking: (next) => (value = next),
  }),
};
