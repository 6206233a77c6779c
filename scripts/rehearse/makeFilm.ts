import { runFfmpeg } from '../media/readClip';
import type { Scene } from './scenes';

/**
 * The clip's own time, in binary along the top left edge. A busy Chromium plays its camera
 * file late, so its clock doesn't tell which picture is showing.
 */
export const TIME_STAMP = { bits: 10, cellPx: 4, ticksPerSec: 10 };

/** Writes the scene as a .y4m file, for Chromium to play as its camera. */
export async function makeFilm({ clip, loopSec, slowedBy }: Scene, film: string) {
  const { bits, cellPx, ticksPerSec } = TIME_STAMP;
  const bit = `mod(floor(T*${ticksPerSec}/2^floor(X/${cellPx})),2)`;
  const filters = [
    `trim=end=${loopSec},split[clip][corner]`,
    `[corner]crop=${bits * cellPx}:${cellPx}:0:0,geq='255*${bit}':128:128[stamp]`,
    `[clip][stamp]overlay,setpts=${slowedBy}*PTS,fps=15,format=yuv420p`,
  ];
  await runFfmpeg(clip.file, ['-vf', filters.join(';'), film]);
}
