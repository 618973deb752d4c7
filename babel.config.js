const { version: babelRuntimeVersion } = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

const JEST_OVERRIDE = {
  exclude: './test',
  presets: [
    [
      PRESET,
      {
        // Loads a module at its first use, as Metro's inline requires do.
        lazyImportExportTransform: () => true,
        // Keeps class syntax, whose ES5 form is slow to construct.
        unstable_transformProfile: 'hermes-stable',
      },
    ],
  ],
};

module.exports = api => ({
  // Without the version, Babel assumes 7.0 and copies every newer helper into each module.
  presets: [[PRESET, { enableBabelRuntime: babelRuntimeVersion }]],
  plugins: ['react-native-worklets/plugin'],
  overrides: api.env('test') ? [JEST_OVERRIDE] : [],
});
