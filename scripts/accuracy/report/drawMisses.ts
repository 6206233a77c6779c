import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { figurePaths } from '../../../src/components/figure/figurePaths';
import { measureBody } from '../../../src/poses/body/measureBody';
import { stage } from '../../../src/theme/palettes';
import { readPhoto } from '../../media/readPhoto';
import { imageOf } from '../keypoints/variations';
import type { JudgedPhoto } from '../scoring/scorePhotos';

const FOLDER = path.join(__dirname, '../../../out/misses');

function overlay({ frame, reason }: JudgedPhoto): string {
  const points = measureBody(frame).points.map((point) =>
    point.sight === 'seen' ? point : null,
  );
  const { near, far, head } = figurePaths(points, 'right');
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${frame.width}" height="${frame.height}">
    <g fill="none" stroke-width="3" stroke-linecap="round" stroke-linejoin="round">
      <path d="${near}${far}${head}" stroke="${stage.underStroke}" stroke-width="7"/>
      <path d="${far}" stroke="${stage.off}"/>
      <path d="${near}${head}" stroke="${stage.good}"/>
    </g>
    <rect width="100%" height="30" fill="${stage.scrim}"/>
    <text x="8" y="22" font-family="sans-serif" font-size="20" fill="${stage.limb}">${reason}</text>
  </svg>`;
}

/** Writes each missed photo with the body that the model saw, right limbs in orange. */
export async function drawMisses(misses: JudgedPhoto[]): Promise<void> {
  rmSync(FOLDER, { recursive: true, force: true });
  mkdirSync(FOLDER, { recursive: true });
  for (const miss of misses) {
    await imageOf(await readPhoto(miss.file))
      .composite([{ input: Buffer.from(overlay(miss)) }])
      .toFile(path.join(FOLDER, `${miss.label}-${path.basename(miss.file)}`));
  }
  console.log(`\nThe misses are drawn in ${FOLDER}`);
}
