/** A running average, moved towards a new value after `lags` of its time constant. */
export function lagged(average: number, value: number, lags: number): number {
  'worklet';
  return value + (average - value) * Math.exp(-lags);
}

/** 0 up to `from`, rising evenly to 1 at `to`. */
export function ramp(value: number, from: number, to: number): number {
  'worklet';
  return Math.min(Math.max((value - from) / (to - from), 0), 1);
}
