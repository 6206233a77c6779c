import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { mannequinSvg } from '../../dev/mannequin';
import { HEIGHT, WIDTH } from '../model/stances';

/** BT.601: the offset and the weights of red, green and blue, and the sampling step. */
const PLANES = [
  [16, 0.257, 0.504, 0.098, 1],
  [128, -0.148, -0.291, 0.439, 2],
  [128, 0.439, -0.368, -0.071, 2],
];

/** Writes a still of the mannequin as a .y4m film, for Chromium to play as its camera. */
export async function cameraFile(points) {
  const svg = Buffer.from(mannequinSvg(points, WIDTH, HEIGHT));
  const rgb = await sharp(svg).removeAlpha().raw().toBuffer();
  const samples = [];
  for (const [offset, red, green, blue, step] of PLANES) {
    for (let y = 0; y < HEIGHT; y += step) {
      for (let x = 0; x < WIDTH; x += step) {
        const at = 3 * (y * WIDTH + x);
        samples.push(offset + red * rgb[at] + green * rgb[at + 1] + blue * rgb[at + 2]);
      }
    }
  }

  const file = path.resolve('out/mannequin.y4m');
  const header = `YUV4MPEG2 W${WIDTH} H${HEIGHT} F30:1 Ip A1:1 C420jpeg\nFRAME\n`;
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, Buffer.concat([Buffer.from(header), Buffer.from(samples)]));
  return file;
}
