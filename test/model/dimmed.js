/** The same picture in poor light. `noise` is a standard deviation, in levels. */
export function dimmed(pixels, { brightness = 1, noise }) {
  let seed = 1;
  const random = () => (seed = (seed * 48_271) % (2 ** 31 - 1)) / 2 ** 30 - 1;
  const levels = Uint8ClampedArray.from(
    pixels.data,
    (level) => level * brightness + (random() + random() + random()) * noise,
  );
  return { ...pixels, data: new Uint8Array(levels.buffer) };
}
