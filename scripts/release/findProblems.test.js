import { findProblems } from './findProblems';

const onBoth = { android: {}, ios: {} };

function problemsWith({ files = [], linked = [], dependencies }) {
  return findProblems(
    {
      files: ['index.js', 'src/App.tsx', 'node_modules/camera/index.js', ...files],
      linked: [{ name: '@camera/native', platforms: onBoth }, ...linked],
    },
    {
      reviewed: ['camera', '@camera/native'],
      dependencies: { camera: ['@camera/native'], '@camera/native': [], ...dependencies },
    },
  );
}

test('accepts reviewed packages, and a native peer that no JavaScript imports', () => {
  expect(problemsWith({})).toEqual([]);
});

test.each(['dev/demo.ts', 'test/fakes/voice.js', 'scripts/a.ts', 'src/App.test.js'])(
  'refuses %s in a bundle',
  (file) => {
    expect(problemsWith({ files: [file] })).toEqual([`${file} must not be in a release`]);
  },
);

test.each([
  { files: ['node_modules/camera/node_modules/@ads/tracker/index.js'] },
  { linked: [{ name: '@ads/tracker', platforms: onBoth }] },
])('refuses a package that nobody has reviewed: %j', (release) => {
  expect(problemsWith(release)).toEqual([expect.stringMatching(/^@ads\/tracker ships/)]);
});

test('refuses an unused dependency', () => {
  expect(problemsWith({ dependencies: { spare: [] } })).toEqual([
    'spare is a dependency that nothing uses',
  ]);
});

test('refuses a library that links on one phone only', () => {
  const linked = [{ name: 'camera', platforms: { android: {}, ios: null } }];
  expect(problemsWith({ linked })).toEqual(['camera is not linked on both phones']);
});
