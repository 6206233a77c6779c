import { ESLint } from 'eslint';

const eslint = new ESLint();

async function isRefused(filePath, code) {
  const [{ messages, fatalErrorCount }] = await eslint.lintText(code, { filePath });
  expect(fatalErrorCount).toBe(0);
  return messages.some(({ ruleId }) => /no-(restricted|console)/.test(ruleId));
}

describe.each(['index.js', 'src/screens/Some.tsx', 'src/services/phone/some.ts'])(
  '%s',
  (file) => {
    test.each([
      'fetch(address);',
      'globalThis.fetch(address);',
      "global['fetch'](address);",
      'const { fetch: get } = globalThis;',
      'new XMLHttpRequest();',
      'new WebSocket(address);',
      'new EventSource(address);',
      'navigator.sendBeacon(address);',
      'Linking.openURL(address);',
      'Image.prefetch(address);',
      "const source = { uri: 'https://example.com/a.png' };",
      'const source = { uri: `http://${host}/a.png` };',
      "import { SvgUri } from 'react-native-svg';",
      "import { fetchBaseQuery } from '@reduxjs/toolkit/query';",
    ])('may not reach the network with %s', async (code) => {
      expect(await isRefused(file, code)).toBe(true);
    });

    test('may not log', async () => {
      expect(await isRefused(file, 'console.log(frame.keypoints);')).toBe(true);
    });
  },
);

test.each([
  ['src/App.tsx', '../dev/demo/demoCamera', true],
  ['src/services/phone/some.ts', '../../../test/fakes/voice', true],
  ['src/screens/Some.tsx', 'react-native-vision-camera', true],
  ['src/screens/Some.tsx', '../services/phone/createCamera', true],
  ['src/store/some.ts', '@react-native-async-storage/async-storage', true],
  ['src/vision/some.ts', 'react-native', true],
  ['src/poses/some.ts', 'react', true],
  ['src/practice/some.ts', '../store/hooks', true],
  ['src/services/phone/some.ts', 'react-native-vision-camera', false],
  ['src/screens/Some.tsx', 'react-native', false],
  ['src/practice/some.ts', '../poses/library', false],
])('%s importing %s is refused: %s', async (file, module, refused) => {
  expect(await isRefused(file, `import { some } from '${module}';`)).toBe(refused);
});

test.each([
  ["import { useServices } from '../services/services';", true],
  ["import { useServices, type Services } from '../../services/services';", true],
  ["import '../services/services';", true],
  ["export * from '../services/services';", true],
  ["import type { Services } from '../services/services';", false],
])('in practice/, %s is refused: %s', async (code, refused) => {
  expect(await isRefused('src/practice/some.ts', code)).toBe(refused);
});
