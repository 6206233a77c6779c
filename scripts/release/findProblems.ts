import { shippedPackages, type Release } from './buildRelease';
import { packageOf } from './packageOf';

const OUR_SHIPPED_FILES = /^(index\.js$|app\.json$|assets\/|src\/(?!.*\.test\.))/;

interface Expected {
  reviewed: string[];
  /** Each of our dependencies, with the packages that it needs us to install. */
  dependencies: Record<string, string[]>;
}

export function findProblems(release: Release, { reviewed, dependencies }: Expected) {
  const { files, linked } = release;
  const shipped = shippedPackages(release).map(({ name }) => name);
  const bundled = files.flatMap((file) => packageOf(file)?.name ?? []);
  const used = new Set(bundled.flatMap((name) => [name, ...(dependencies[name] ?? [])]));
  return [
    ...files
      .filter((file) => !packageOf(file) && !OUR_SHIPPED_FILES.test(file))
      .map((file) => `${file} must not be in a release`),
    ...shipped
      .filter((name) => !reviewed.includes(name))
      .map((name) => `${name} ships but has not been reviewed (see docs/privacy.md)`),
    ...Object.keys(dependencies)
      .filter((name) => !used.has(name))
      .map((name) => `${name} is a dependency that nothing uses`),
    ...linked
      .filter(({ platforms }) => !platforms.android || !platforms.ios)
      .map(({ name }) => `${name} is not linked on both phones`),
  ];
}
