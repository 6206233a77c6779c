import { readdirSync, readFileSync } from 'node:fs';
import { dependencies, scripts } from '../../package.json';

const read = (file) => readFileSync(file, 'utf8');

test("an install fails if a patch can't be applied", () => {
  expect(scripts.postinstall).toMatch(/^patch-package --error-on-fail &&/);
});

test("Android's model loader opens a release build's raw resource", () => {
  const folder =
    'react-native-fast-tflite/android/src/main/java/com/margelo/nitro/tflite';
  expect(read(`node_modules/${folder}/HybridAssetLoader.kt`)).toContain(
    'openRawResource',
  );
});

describe.each(readdirSync('patches'))('%s', (patch) => {
  const parts = patch.replace(/\.patch$/, '').split('+');
  const version = parts.pop();

  test('was written for the version that we install', () => {
    expect(dependencies[parts.join('/')]).toBe(version);
  });

  test('is applied', () => {
    const [, ...diffs] = read(`patches/${patch}`).split(/^\+\+\+ b\//m);
    for (const diff of diffs) {
      const [file, ...hunks] = diff.split(/\n@@.*/);
      for (const hunk of hunks) {
        expect(read(file)).toContain(hunk.match(/(?<=^[ +]).*/gm).join('\n'));
      }
    }
    expect.hasAssertions();
  });

  test('has its reason in the docs', () => {
    expect(read('docs/phone.md')).toContain(`| \`${parts.join('/')}\``);
  });
});
