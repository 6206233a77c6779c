import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Bundle } from '../release/buildBundle';
import { packageOf } from '../release/packageOf';

const weigh = (files: string[]) =>
  files.reduce((bytes, file) => bytes + statSync(file).size, 0);

/** Bytecode can't be split by package, so these are shares of the source, from 0 to 1. */
function shareByPackage({ modules }: Bundle): [string, number][] {
  const total = modules.reduce((bytes, { sourceBytes }) => bytes + sourceBytes, 0);
  const shares = new Map<string, number>();
  for (const { file, sourceBytes } of modules) {
    const name = packageOf(file)?.name ?? 'Plumbline';
    shares.set(name, (shares.get(name) ?? 0) + sourceBytes / total);
  }
  return [...shares].sort(([, a], [, b]) => b - a);
}

export function weighBundle(bundle: Bundle) {
  const assets = readdirSync(bundle.assetsFolder, {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => join(entry.parentPath, entry.name));
  const isModel = (file: string) => file.endsWith('.tflite');
  return {
    bytes: {
      bytecode: weigh([bundle.bytecodeFile]),
      models: weigh(assets.filter(isModel)),
      'other assets': weigh(assets.filter((file) => !isModel(file))),
      total: weigh([bundle.bytecodeFile, ...assets]),
    },
    packages: shareByPackage(bundle),
  };
}
