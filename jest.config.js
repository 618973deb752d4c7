const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'immer',
  'standard-navigation',
];

/** Access to a global is slow inside Jest's sandbox, and React and the tracer use these most. */
const sandboxInjectedGlobals = ['Array', 'Math', 'Object'];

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
    sandboxInjectedGlobals,
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.ts'],
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx'],
    transformIgnorePatterns: [
      `node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/lib/commonjs/.+\\.js$',
    ],
  };
}

module.exports = {
  // The first screen test of a cold run also waits for Babel to transform the libraries.
  testTimeout: 120000,
  // By default Jest reserves one core for its main process, which is idle.
  maxWorkers: '100%',
  // V8 retains finished files' contexts. Freeing a larger heap outlasts a worker's 500 ms to exit.
  workerIdleMemoryLimit: '400MB',
  projects: [
    {
      displayName: 'unit',
      sandboxInjectedGlobals,
      setupFiles: ['<rootDir>/test/support/setUpPropertyTests.ts'],
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
