import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { listSamples } from '../accuracy/listSamples';
import { launchChromium } from '../browser/launchChromium';
import { openApp } from '../browser/openApp';
import { serveApp } from '../browser/serveApp';
import { runScript } from '../runScript';
import { judgeRehearsal } from './judgeRehearsal';
import { practiseWarrior } from './practiseWarrior';

const CLIP = 'warrior-2-dim-room.mp4';
const OUT = path.resolve('out/rehearsal');

/** Plays a clip of a real person as Chromium's camera, and checks how they are coached. */
async function main([folder]: string[]) {
  if (!folder) {
    throw new Error('Usage: npm run rehearse -- SAMPLES_DIR');
  }
  const clip = listSamples(folder).clips.find(({ file }) => file.endsWith(CLIP));
  if (!clip) {
    throw new Error(`${folder} has no labelled clips/${CLIP}`);
  }

  const film = path.join(OUT, 'camera.y4m');
  rmSync(OUT, { recursive: true, force: true });
  mkdirSync(OUT, { recursive: true });
  execFileSync('ffmpeg', ['-v', 'error', '-i', clip.file, '-pix_fmt', 'yuv420p', film]);
  const duration = ['-v', 'error', '-show_entries', 'format=duration', '-of', 'csv=p=0'];
  const clipSec = Number(execFileSync('ffprobe', [...duration, film]));

  const server = await serveApp();
  const browser = await launchChromium(film);
  try {
    const { page, heard, errors } = await openApp(browser, server.url, {
      viewport: { width: 844, height: 390 },
    });
    const glances = await practiseWarrior(page, clipSec, OUT);
    console.log(heard.map((line) => `  ${line}`).join('\n'));
    const checks = judgeRehearsal(clip, glances, heard, errors);
    checks.forEach(([name, passed]) => console.log(passed ? 'ok    ' : 'FAILED', name));
    console.log(`Screenshots are in ${path.relative('.', OUT)}`);
    process.exitCode = checks.every(([, passed]) => passed) ? 0 : 1;
  } finally {
    await browser.close();
    await server.stop();
    rmSync(film);
  }
}

runScript(main);
