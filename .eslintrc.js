const standIns = {
  group: ['**/dev/**', '**/test/**', '**/scripts/**'],
  message: 'src/ is what ships. Stand-ins are handed to App by an entry point.',
};
const deviceLibraries = {
  group: [
    'react-native-vision-camera*',
    'react-native-fast-tflite',
    'react-native-nitro-*',
    'react-native-sound',
    'react-native-haptic-feedback',
    '@mhpdev/react-native-speech',
    '@sayem314/react-native-keep-awake',
    '@react-native-async-storage/*',
    '**/services/phone/**',
  ],
  message: 'Only src/services/phone touches the device. Go through Services.',
};
const userInterface = {
  group: [
    'react',
    'react-*',
    '@react-*/*',
    '**/components/**',
    '**/screens/**',
    '**/store/**',
  ],
  message: 'vision/, poses/ and practice/ are pure, so that scripts can run them too.',
};
const serviceCode = {
  group: ['**/services/**'],
  allowTypeImports: true,
  message: 'practice/ is handed its services, and may import only their types.',
};
const networkGlobals = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
];
const noNetwork = 'Plumbline makes no network calls.';

const forbidImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

module.exports = {
  root: true,
  extends: [
    'eslint:recommended',
    '@react-native',
    'plugin:@typescript-eslint/recommended',
  ],
  ignorePatterns: ['out/', 'android/', 'ios/', '!.*.js'],
  env: { es2022: true },
  rules: {
    // `void` marks a promise that is deliberately not awaited.
    'no-void': 'off',
    // Metro finds assets by require().
    '@typescript-eslint/no-require-imports': 'off',
  },
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': [
          'error',
          ...networkGlobals.map((name) => ({ name, message: noNetwork })),
        ],
        'no-restricted-properties': [
          'error',
          ...[...networkGlobals, 'openURL', 'prefetch', 'sendRequest'].map(
            (property) => ({
              property,
              message: noNetwork,
            }),
          ),
        ],
        'no-restricted-syntax': [
          'error',
          ...[
            'Literal[value=/^(https?|wss?):/]',
            'TemplateElement[value.raw=/^(https?|wss?):/]',
            'ImportSpecifier[imported.name=/^(Networking|Svg.*Uri|fetchBaseQuery)$/]',
          ].map((selector) => ({ selector, message: noNetwork })),
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['*.test.*'],
      rules: forbidImports(standIns, deviceLibraries),
    },
    {
      files: ['src/services/phone/**'],
      excludedFiles: ['*.test.*'],
      rules: forbidImports(standIns),
    },
    {
      files: ['src/vision/**', 'src/poses/**', 'src/practice/**'],
      excludedFiles: ['*.test.*'],
      rules: forbidImports(standIns, deviceLibraries, userInterface),
    },
    {
      files: ['src/practice/**'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-restricted-imports': [
          'error',
          { patterns: [serviceCode] },
        ],
      },
    },
    { files: ['*.js', 'scripts/**'], env: { node: true } },
    { files: ['test/**', '*.test.*'], env: { jest: true, node: true } },
    { files: ['dev/**', 'test/browser/**'], env: { browser: true } },
  ],
};
