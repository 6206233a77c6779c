import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { relative, sep } from 'node:path';
import { reactNative, run } from './run';

export const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

interface BundledModule {
  /** From the project's root. */
  file: string;
  sourceBytes: number;
}

export interface Bundle {
  platform: Platform;
  bytecodeFile: string;
  assetsFolder: string;
  modules: BundledModule[];
}

const COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function listModules(script: string): BundledModule[] {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(`${script}.map`, 'utf8'),
  );
  // Metro's prelude and polyfills come first in both files, and aren't defined by __d.
  const [, ...definitions] = readFileSync(script, 'utf8').split(/^__d\(/m);
  const files = sources.filter((source) => source !== '__prelude__');
  const polyfills = files.length - definitions.length;
  return files.map((file, index) => ({
    file: relative('.', file).replaceAll(sep, '/'),
    sourceBytes: definitions[index - polyfills]?.length ?? 0,
  }));
}

/** Builds the JavaScript half of a release with the flags that Gradle and Xcode use. */
export function buildBundle(platform: Platform): Bundle {
  console.log(`Bundling for ${platform}`);
  const folder = `out/release/${platform}`;
  const script = `${folder}/index.bundle`;
  const bytecodeFile = `${folder}/index.hbc`;
  const assetsFolder = `${folder}/assets`;
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=true',
    `--bundle-output=${script}`,
    `--sourcemap-output=${script}.map`,
    `--assets-dest=${assetsFolder}`,
  );
  run(`node_modules/hermes-compiler/hermesc/${COMPILERS[process.platform]}`, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodeFile}`,
    script,
  ]);
  return { platform, bytecodeFile, assetsFolder, modules: listModules(script) };
}
