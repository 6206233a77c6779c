import sharp, { type Sharp } from 'sharp';
import type { Pixels } from '../../../src/vision/pixels';
import { toPixels } from '../../media/readPhoto';

const TILT_DEG = 5;
const WALL = '#808080';

type Variation = (photo: Pixels, clockwise: boolean) => Promise<Pixels>;

export const imageOf = ({ data, width, height }: Pixels): Sharp =>
  sharp(data, { raw: { width, height, channels: 4 } });

async function tilted(photo: Pixels, clockwise: boolean): Promise<Pixels> {
  const { width, height } = photo;
  const turnDeg = clockwise ? TILT_DEG : -TILT_DEG;
  const turned = await toPixels(imageOf(photo).rotate(turnDeg, { background: WALL }));
  return toPixels(imageOf(turned).resize(width, height, { withoutReduction: true }));
}

function halfSize(photo: Pixels): Promise<Pixels> {
  const x = Math.floor(photo.width / 4);
  const y = Math.floor(photo.height / 4);
  return toPixels(
    imageOf(photo)
      .resize(photo.width - 2 * x, photo.height - 2 * y)
      .extend({ left: x, right: x, top: y, bottom: y, background: WALL }),
  );
}

/** Ways in which a living room differs from a studio. */
export const VARIATIONS = {
  mirrored: (photo) => toPixels(imageOf(photo).flop()),
  tilted,
  halfBrightness: (photo) => toPixels(imageOf(photo).linear(0.5)),
  halfSize,
} satisfies Record<string, Variation>;

export type VariationName = keyof typeof VARIATIONS;
