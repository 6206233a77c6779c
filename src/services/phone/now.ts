declare const performance: { now(): number };

/** React Native and the worklet runtimes read the same monotonic clock. */
export function now(): number {
  'worklet';
  return performance.now();
}
