import { mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { CANVAS, poseStrokes } from '../../src/components/figure/poseStrokes';
import type { FormName, PoseDefinition } from '../../src/poses/definition';
import { LIBRARY } from '../../src/poses/library';
import { palettes } from '../../src/theme/palettes';

const SHEET = path.join(__dirname, '../../out/figures.png');
const COLUMNS = 4;
const CELL = { width: 480, height: 240 };
const LARGE_SIZE = 180;
const STEP = LARGE_SIZE + 16;
const LIST_SIZE = 56;
const { page, tint, ink, primary } = palettes.light;

function figure(
  pose: PoseDefinition,
  x: number,
  y: number,
  size: number,
  form?: FormName,
): string {
  const paths = poseStrokes(pose, form).map(
    ({ d, width, opacity, filled }) =>
      `<path d="${d}" stroke-width="${width}" opacity="${opacity}" fill="${filled ? primary : 'none'}"/>`,
  );
  return `<g transform="translate(${x} ${y}) scale(${size / CANVAS})">
    <rect x="-4" y="-4" width="${CANVAS + 8}" height="${CANVAS + 8}" rx="16" fill="${tint}"/>
    <g stroke="${primary}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>
  </g>`;
}

const cells = LIBRARY.map(({ sides: [pose] }, index) => {
  const x = (index % COLUMNS) * CELL.width + 16;
  const y = Math.floor(index / COLUMNS) * CELL.height + 16;
  return `${figure(pose, x, y, LARGE_SIZE)}
    ${pose.gentle ? figure(pose, x + STEP, y, LARGE_SIZE, 'gentle') : ''}
    ${figure(pose, x + 2 * STEP, y + LARGE_SIZE - LIST_SIZE, LIST_SIZE)}
    <text x="${x}" y="${y + LARGE_SIZE + 28}" font-family="sans-serif" font-size="15" fill="${ink}">${pose.name}</text>`;
});
const height = Math.ceil(LIBRARY.length / COLUMNS) * CELL.height;
const sheet = `<svg xmlns="http://www.w3.org/2000/svg" width="${COLUMNS * CELL.width}" height="${height}">${cells.join('')}</svg>`;

mkdirSync(path.dirname(SHEET), { recursive: true });
void sharp(Buffer.from(sheet))
  .flatten({ background: page })
  .toFile(SHEET)
  .then(() => console.log(`Wrote ${path.relative('.', SHEET)}`));
