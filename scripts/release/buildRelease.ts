import { buildBundle, PLATFORMS } from './buildBundle';
import { linkedLibraries, type LinkedLibrary } from './linkedLibraries';
import { packageOf, type Package } from './packageOf';

export interface Release {
  /** Every source file in either phone's bundle. */
  files: string[];
  linked: LinkedLibrary[];
}

export function buildRelease(): Release {
  const modules = PLATFORMS.flatMap((platform) => buildBundle(platform).modules);
  return {
    files: [...new Set(modules.map(({ file }) => file))],
    linked: linkedLibraries(),
  };
}

/** The packages that reach a phone, as JavaScript or as native code, by name. */
export function shippedPackages({ files, linked }: Release): Package[] {
  const packages = [...files, ...linked.map(({ name }) => `node_modules/${name}`)]
    .sort()
    .flatMap((file) => packageOf(file) ?? []);
  const byName = new Map(packages.map((found) => [found.name, found]));
  return [...byName.values()].sort((a, b) => a.name.localeCompare(b.name, 'en'));
}
