const PRESET = 'module:@react-native/babel-preset';

/** Metro loads a module at its first use. With this, a test likewise loads only its own screens. */
const LAZY_IMPORTS_OVERRIDE = {
  test: './src',
  presets: [[PRESET, { lazyImportExportTransform: () => true }]],
};

module.exports = api => ({
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  overrides: api.env('test') ? [LAZY_IMPORTS_OVERRIDE] : [],
});
