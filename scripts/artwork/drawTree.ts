import sharp from 'sharp';
import { CANVAS, poseStrokes } from '../../src/components/figure/poseStrokes';
import { findPose } from '../../src/poses/library';

interface Drawing {
  pixels: number;
  /** The share of the picture's side that the figure's canvas takes. */
  fill: number;
  ink: string;
  /** With a ground the picture has no alpha channel, as the App Store demands. */
  ground?: string;
}

/** A square PNG of Tree, drawn by the code that draws every pose in the app. */
export function drawTree({ pixels, fill, ink, ground }: Drawing): Promise<Buffer> {
  const tree = findPose('tree-left');
  if (!tree) {
    throw new Error('The icon is Tree, which is no longer in the library');
  }
  const paths = poseStrokes(tree)
    .filter(({ part }) => part !== 'floor')
    .map(
      ({ d, width, opacity, filled }) =>
        `<path d="${d}" stroke-width="${width}" opacity="${opacity}" fill="${filled ? ink : 'none'}"/>`,
    );
  const side = CANVAS / fill;
  const corner = (CANVAS - side) / 2;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${corner} ${corner} ${side} ${side}"
    stroke="${ink}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toBuffer();
}
