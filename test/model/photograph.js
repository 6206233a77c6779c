import sharp from 'sharp';
import { mannequinSvg } from '../../dev/mannequin';
import { toPixels } from '../../scripts/media/readPhoto';
import { HEIGHT, WIDTH } from './stances';

/** The mannequin's room, with the SVG in `extras` drawn in front. */
export function photograph(points, extras = '') {
  const svg = mannequinSvg(points, WIDTH, HEIGHT).replace('</svg>', `${extras}</svg>`);
  return toPixels(sharp(Buffer.from(svg)));
}
