import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import { name } from '../../app.json';
import { version } from '../../package.json';
import { linkedLibraries } from '../../scripts/release/linkedLibraries';

const APP = 'android/app';
const read = (file) => readFileSync(file, 'utf8');
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  isArray: (tag) => tag.startsWith('uses-permission'),
});
const ourManifest = (variant) => `${APP}/src/${variant}/AndroidManifest.xml`;

/** Some libraries keep a second manifest, for newer Gradle plugins or architectures. */
const libraryManifests = linkedLibraries().flatMap(({ platforms }) => {
  const source = `${platforms.android.sourceDir}/src`;
  return readdirSync(source, { recursive: true })
    .filter((file) => /AndroidManifest\w*\.xml$/.test(file))
    .map((file) => `${source}/${file}`);
});

function permissionsOf(variant) {
  const entries = [
    ourManifest(variant),
    ourManifest('main'),
    'node_modules/react-native/ReactAndroid/src/main/AndroidManifest.xml',
    ...libraryManifests,
  ]
    .map((file) => parser.parse(read(file)).manifest)
    .flatMap((manifest) => [
      manifest['uses-permission'],
      manifest['uses-permission-sdk-23'],
    ])
    .flatMap((found) => found ?? []);
  const nameOf = (entry) => entry['android:name'].replace('android.permission.', '');
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(nameOf);
  const kept = entries.map(nameOf).filter((permission) => !removed.includes(permission));
  return { removed, kept: [...new Set(kept)].sort() };
}

test('the release keeps the camera and vibration, whatever its libraries ask for', () => {
  expect(libraryManifests.join()).toContain('react-native-vision-camera');
  expect(permissionsOf('release').kept).toEqual(['CAMERA', 'VIBRATE']);
});

test('the release also removes what libraries from Maven would add', () => {
  expect(permissionsOf('release').removed).toEqual(
    expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE', 'READ_PHONE_STATE']),
  );
});

test('a debug build still reaches Metro', () => {
  expect(permissionsOf('debug').kept).toContain('INTERNET');
});

describe('the app', () => {
  const { application } = parser.parse(read(ourManifest('main'))).manifest;
  const activity = read(`${APP}/src/main/java/app/plumbline/MainActivity.kt`);

  test('stays out of cloud backup', () => {
    expect(application['android:allowBackup']).toBe('false');
  });

  test('stays out of the app switcher on old and new versions', () => {
    expect(activity).toContain('setRecentsScreenshotEnabled(false)');
    expect(activity).toContain('FLAG_SECURE');
  });

  test('turns with the phone without restarting', () => {
    expect(application.activity['android:screenOrientation']).toBeUndefined();
    expect(application.activity['android:configChanges']).toMatch(
      /orientation.*screenSize/,
    );
  });

  test('starts the component that index.js registers', () => {
    expect(activity).toContain(`getMainComponentName(): String = "${name}"`);
  });
});

test("the release has the package's version and the builder's own key", () => {
  const gradle = read(`${APP}/build.gradle`);
  expect(gradle).toContain(`versionName "${version}"`);
  expect(gradle).toContain('signingConfig signingConfigs.release');
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password ['"]/);
});

test('every XML file is well formed and names only resources that exist', () => {
  const files = readdirSync(`${APP}/src`, { recursive: true });
  const texts = files
    .filter((file) => file.endsWith('.xml'))
    .map((file) => read(`${APP}/src/${file}`));
  texts.forEach((text) => parser.parse(text, true));

  const names = (text, pattern) =>
    [...text.matchAll(pattern)].map(([, kind, id]) => `${kind}/${id}`);
  const defined = [
    ...names(files.join(), /(drawable|mipmap)[\w-]*\W(\w+)\./g),
    ...names(texts.join(), /<(color|string|style) name="(\w+)"/g),
  ];
  // AppCompat's own resources begin with abc_.
  const used = names(texts.join(), /@(\w+)\/(?!abc_)(\w+)/g);
  expect(new Set(used)).toEqual(new Set(defined));
});
