/** The sensor. Set its x, y and z, and call `onReading`. */
export const gravity = {
  addEventListener: (_event, listener) => (gravity.onReading = listener),
  start: () => (gravity.isOn = true),
  stop: () => (gravity.isOn = false),
};

/** Under Jest, Reanimated reads a browser's sensor in place of the phone's. */
export function fitGravitySensor() {
  global.navigator ??= {};
  global.GravitySensor = function (options) {
    return Object.assign(gravity, options);
  };
}
