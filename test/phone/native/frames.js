import sharp from 'sharp';
import { mannequinSvg } from '../../../dev/mannequin';
import { HEIGHT, WIDTH } from '../../model/stances';
import { camera } from './camera';

const PADDING_PIXELS = 16;

/**
 * Returns a maker of frames that show a mannequin, laid out, mirrored and labelled as the
 * running camera would have them.
 */
export async function film(points, { canMirror = true } = {}) {
  const ios = camera.os === 'ios';
  const mirrorAsked = camera.connection.outputs[0].mirrorMode === 'on';
  const mirrored = ios && canMirror && mirrorAsked;
  const bytes = new Uint8Array(
    await sharp(Buffer.from(mannequinSvg(points, WIDTH, HEIGHT)))
      .flop(mirrored)
      .extend({ right: PADDING_PIXELS, background: 'magenta' })
      .ensureAlpha()
      .raw()
      .toBuffer(),
  );
  for (let red = 0; ios && red < bytes.length; red += 4) {
    [bytes[red], bytes[red + 2]] = [bytes[red + 2], bytes[red]];
  }

  return (overrides) => {
    const getPixelBuffer = () => {
      if (frame.timesDisposed > 0) {
        throw new Error('This Frame has already been disposed!');
      }
      return bytes.buffer;
    };
    const frame = {
      width: WIDTH,
      height: HEIGHT,
      bytesPerRow: (WIDTH + PADDING_PIXELS) * 4,
      pixelFormat: ios ? 'rgb-bgra-8-bit' : 'rgb-rgba-8-bit',
      orientation: 'up',
      isMirrored: mirrorAsked !== mirrored,
      getPixelBuffer,
      getPlanes: () => (ios ? [] : [{ getPixelBuffer }]),
      timesDisposed: 0,
      dispose: () => (frame.timesDisposed += 1),
      ...overrides,
    };
    return frame;
  };
}
