import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { launchChromium } from '../browser/launchChromium';
import { openApp } from '../browser/openApp';
import { serveApp } from '../browser/serveApp';
import { runScript } from '../runScript';
import { judgeRehearsal, type Rehearsal } from './judgeRehearsal';
import { makeFilm } from './makeFilm';
import { practisePose } from './practisePose';
import { scenesIn, type Scene } from './scenes';

const OUT = path.resolve('out/rehearsal');
const LANDSCAPE = { width: 844, height: 390 };

async function rehearse(scene: Scene, url: string, folder: string): Promise<Rehearsal> {
  const film = path.join(folder, 'camera.y4m');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  await makeFilm(scene, film);
  const browser = await launchChromium(film);
  try {
    const app = await openApp(browser, url, { viewport: LANDSCAPE });
    return { ...app, ...(await practisePose(app, scene.pose, folder)) };
  } finally {
    await browser.close();
    rmSync(film);
  }
}

/** Plays clips of real people as Chromium's camera, and checks how they are coached. */
async function main(folders: string[]) {
  if (folders.length === 0) {
    throw new Error('Usage: npm run rehearse -- DIR...');
  }
  const scenes = folders.flatMap(scenesIn);
  const server = await serveApp();
  for (const scene of scenes) {
    const { name } = path.parse(scene.clip.file);
    console.log(`\n${name}`);
    const rehearsal = await rehearse(scene, server.url, path.join(OUT, name));
    rehearsal.heard.forEach((line) => console.log(`  ${line}`));
    for (const [check, passed] of judgeRehearsal(scene, rehearsal)) {
      console.log(passed ? 'ok    ' : 'FAILED', check);
      if (!passed) {
        process.exitCode = 1;
      }
    }
  }
  await server.stop();
  console.log(`\nScreenshots are in ${path.relative('.', OUT)}`);
}

runScript(main);
