const untranspiledPackages = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'react-redux',
  '@reduxjs',
  'immer',
  '@litertjs',
  '@mhpdev',
  '@sayem314',
];

const shared = {
  transformIgnorePatterns: [`node_modules/(?!(${untranspiledPackages.join('|')})/)`],
  modulePathIgnorePatterns: ['<rootDir>/out/'],
};

module.exports = {
  // A cold Babel cache takes over a minute to fill on two cores.
  testTimeout: 180_000,
  projects: [
    {
      ...shared,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
      transform: {
        '\\.(tflite|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
      },
      testMatch: [
        '<rootDir>/src/!(vision|poses|practice)/**/*.test.*',
        '<rootDir>/test/(acceptance|app|phone)/**/*.test.*',
      ],
    },
    {
      ...shared,
      displayName: 'node',
      testMatch: [
        '<rootDir>/src/(vision|poses|practice)/**/*.test.*',
        '<rootDir>/(dev|scripts)/**/*.test.*',
        '<rootDir>/test/(model|project|teaching)/**/*.test.*',
      ],
    },
    {
      ...shared,
      displayName: 'browser',
      globalSetup: '<rootDir>/test/browser/startServer.js',
      globalTeardown: '<rootDir>/test/browser/stopServer.js',
      testMatch: ['<rootDir>/test/browser/**/*.test.*'],
    },
  ],
};
