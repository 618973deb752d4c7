const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

function createScreenProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    // Metro resolves this module to its source, in which Babel can find the worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  // The first screen test of a cold run also waits for Babel to transform the libraries.
  testTimeout: 120000,
  // A worker's exit time grows with its memory, and Jest allows it 500 ms. With `--expose-gc`,
  // `logHeapUsage` collects garbage after each file. The limit bounds the 10-20 MB that each retains.
  logHeapUsage: true,
  workerIdleMemoryLimit: '250MB',
  projects: [
    {
      displayName: 'unit',
      setupFiles: ['<rootDir>/test/support/setUpPropertyTests.ts'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
