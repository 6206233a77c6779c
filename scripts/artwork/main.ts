import { mkdir, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { runScript } from '../runScript';
import { androidArtwork } from './androidArtwork';
import { iosArtwork } from './iosArtwork';
import { makeChime } from './makeChime';

async function write(folder: string, files: Record<string, string | Buffer>) {
  for (const [name, data] of Object.entries(files)) {
    const file = join(folder, name);
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, data);
    console.log(file);
  }
}

async function main() {
  await write('android/app/src/main/res', await androidArtwork());
  await write('ios/Plumbline/Images.xcassets', await iosArtwork());
  await write('assets', { 'chime.wav': makeChime() });
}

runScript(main);
