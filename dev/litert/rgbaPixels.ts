import type { Pixels } from '../../src/vision/pixels';

interface RgbaImage {
  data: ArrayBufferView;
  width: number;
  height: number;
}

/** Wraps unpadded, unmirrored RGBA, as a canvas, sharp and ffmpeg give it. */
export function rgbaPixels({ data, width, height }: RgbaImage): Pixels {
  return {
    data: new Uint8Array(data.buffer, data.byteOffset, data.byteLength),
    width,
    height,
    bytesPerRow: width * 4,
    order: 'rgba',
    mirrored: false,
  };
}
