import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Browser } from 'playwright-core';

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)),
    );
  const found = process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
  if (!found) {
    throw new Error("Chromium isn't on PATH. Install it, or set CHROMIUM_PATH to it.");
  }
  return found;
}

/** Starts headless Chromium. A .y4m file, if given, plays in a loop as its camera. */
export function launchChromium(cameraFile?: string): Promise<Browser> {
  const camera = [
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraFile}`,
  ];
  return chromium.launch({
    executablePath: findChromium(),
    args: cameraFile ? camera : [],
  });
}
