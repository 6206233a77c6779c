import sharp, { type Sharp } from 'sharp';
import { rgbaPixels } from '../../dev/litert/rgbaPixels';
import type { Pixels } from '../../src/vision/pixels';

/** The result of a sharp pipeline, for pictures that are drawn or altered first. */
export async function toPixels(image: Sharp): Promise<Pixels> {
  const { data, info } = await image
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return rgbaPixels({ data, width: info.width, height: info.height });
}

export function readPhoto(file: string): Promise<Pixels> {
  return toPixels(sharp(file).autoOrient());
}
