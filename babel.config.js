// Given this version, Babel imports its helpers instead of copying them into each file.
const enableBabelRuntime = require('@babel/runtime/package.json').version;

module.exports = {
  presets: [['module:@react-native/babel-preset', { enableBabelRuntime }]],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
  },
};
