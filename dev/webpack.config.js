const path = require('node:path');
const webpack = require('webpack');

const fromRoot = (...parts) => path.resolve(__dirname, '..', ...parts);

/** These ship JSX or worklets, which are left for the app's Babel to compile. */
const uncompiledPackages = [
  'react-native-circular-progress',
  'react-native-gesture-handler',
  'react-native-reanimated',
  'react-native-sortables',
  'react-native-worklets',
];

module.exports = (_env, { mode = 'development' }) => ({
  mode,
  context: fromRoot(),
  entry: './dev/index.tsx',
  output: { path: fromRoot('out/web'), filename: 'app.js', publicPath: '/' },
  devtool: mode === 'development' && 'cheap-module-source-map',
  cache: { type: 'filesystem', buildDependencies: { config: [__filename] } },
  stats: 'errors-warnings',
  performance: false,
  // Paper looks for an icon font that we leave out on purpose.
  ignoreWarnings: [{ module: /MaterialCommunityIcon/ }],
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // `.web.js` is for the libraries' own files: we have no such twins.
    extensions: ['.web.js', '.tsx', '.ts', '.js'],
  },
  module: {
    rules: [
      {
        test: /\.(tsx?|js)$/,
        include: [
          fromRoot('src'),
          fromRoot('dev'),
          ...uncompiledPackages.map((name) => fromRoot('node_modules', name)),
        ],
        loader: 'babel-loader',
        options: {
          configFile: false,
          sourceType: 'unambiguous',
          presets: [
            ['module:@react-native/babel-preset', { disableImportExportTransform: true }],
          ],
          plugins: ['react-native-worklets/plugin'],
        },
      },
      { test: /\.js$/, type: 'javascript/auto', resolve: { fullySpecified: false } },
      { test: /\.(png|wav)$/, type: 'asset/inline' },
      { test: /\.tflite$/, type: 'asset/resource' },
    ],
  },
  plugins: [
    new webpack.DefinePlugin({
      __DEV__: mode === 'development',
      'process.env.JEST_WORKER_ID': undefined,
    }),
  ],
  devServer: {
    host: '127.0.0.1',
    hot: false,
    client: { overlay: { errors: true, warnings: false } },
    static: [
      { directory: fromRoot('dev/page') },
      {
        directory: fromRoot('node_modules/@litertjs/core/wasm'),
        watch: false,
      },
    ],
  },
});
