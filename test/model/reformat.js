/** The same picture as another camera would deliver it. */
export function reformat(pixels, { order = 'rgba', mirrored = false, paddingBytes = 0 }) {
  const { width, height } = pixels;
  const bytesPerRow = width * 4 + paddingBytes;
  const channels = order === 'rgba' ? [0, 1, 2, 3] : [2, 1, 0, 3];
  const data = new Uint8Array(bytesPerRow * height).fill(99);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const from = y * pixels.bytesPerRow + (mirrored ? width - 1 - x : x) * 4;
      channels.forEach((channel, place) => {
        data[y * bytesPerRow + x * 4 + place] = pixels.data[from + channel];
      });
    }
  }
  return { data, width, height, bytesPerRow, order, mirrored };
}
