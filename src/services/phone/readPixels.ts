import type { Frame, MirrorMode, PixelFormat } from 'react-native-vision-camera';
import type { Pixels } from '../../vision/pixels';

const CHANNEL_ORDERS: Partial<Record<PixelFormat, Pixels['order']>> = {
  'rgb-bgra-8-bit': 'bgra',
  'rgb-rgba-8-bit': 'rgba',
  // Android gives this name to four-byte RGBX too.
  'rgb-rgb-8-bit': 'rgba',
};

/** Views the frame's own memory, so the result is good only until it is disposed. */
export function readPixels(frame: Frame, mirrorMode: MirrorMode): Pixels {
  'worklet';
  const { width, height, bytesPerRow, pixelFormat, orientation } = frame;
  const order = CHANNEL_ORDERS[pixelFormat];
  if (orientation !== 'up' || !order || bytesPerRow < width * 4) {
    throw new Error(`Can't read a ${pixelFormat} frame that points ${orientation}`);
  }
  // iOS has no planes for RGB. Android has one, and asking the frame itself there would
  // keep the camera's hardware buffer locked until the next garbage collection.
  const source = frame.getPlanes()[0] ?? frame;
  return {
    data: new Uint8Array(source.getPixelBuffer()),
    width,
    height,
    bytesPerRow,
    order,
    // isMirrored says how the pixels differ from the mode that was asked for.
    mirrored: (mirrorMode === 'on') !== frame.isMirrored,
  };
}
