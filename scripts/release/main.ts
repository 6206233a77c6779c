import { readFileSync } from 'node:fs';
import { NOTICES_FILE, writeUpNotices } from '../notices/writeUpNotices';
import { buildRelease, shippedPackages } from './buildRelease';
import { findProblems } from './findProblems';
import { readManifest } from './readManifest';
import reviewed from './reviewedPackages.json';
import { run } from './run';

console.log('Generating the native bindings');
run(process.execPath, [
  'node_modules/react-native/scripts/generate-codegen-artifacts.js',
  '--path=.',
  '--targetPlatform=all',
  '--outputPath=out/release/codegen',
]);

const release = buildRelease();
const packages = shippedPackages(release);
const dependencies = Object.fromEntries(
  Object.keys(readManifest('.').dependencies ?? {}).map((name) => [
    name,
    Object.keys(readManifest(`node_modules/${name}`).peerDependencies ?? {}),
  ]),
);

const problems = findProblems(release, { reviewed, dependencies });
if (readFileSync(NOTICES_FILE, 'utf8') !== writeUpNotices(packages)) {
  problems.push(`${NOTICES_FILE} is out of date: run npm run notices`);
}

if (problems.length > 0) {
  console.error(problems.join('\n'));
  process.exit(1);
}
console.log(
  `Both releases hold only our own code and ${packages.length} reviewed packages, ${release.linked.length} of them with native code`,
);
