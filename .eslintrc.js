/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  types: [],
  utils: ['types'],
  api: ['utils', 'types'],
  store: ['api', 'utils', 'types'],
  component: ['utils', 'types'],
  screens: ['component', 'store', 'utils', 'types'],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./src/${directory}`,
  from: './src',
  except: [directory, ...allowedDirectories].map(name => `./${name}`),
}));

const REDUX_PACKAGES = ['react-redux', '@reduxjs/*'];
const REACT_PACKAGES = ['react', 'react-native*', '@react-native*/*', '@react-navigation/*'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['android/', 'ios/', 'build/', 'coverage/'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    // A memoized component repeats its name in its function expression, for React's developer tools.
    '@typescript-eslint/no-shadow': 'off',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...importZones,
          { target: ['./src', './index.js'], from: ['./dev', './test'] },
          { target: './test', from: './dev' },
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-non-null-assertion': 'error',
        // A string outside a text component is an error on a phone, but not in Jest.
        'react-native/no-raw-text': ['error', { skip: ['AppText'] }],
      },
    },
    {
      files: ['src/types/**', 'src/utils/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [...REACT_PACKAGES, ...REDUX_PACKAGES] }],
      },
    },
    {
      files: ['src/component/**'],
      rules: { 'no-restricted-imports': ['error', { patterns: REDUX_PACKAGES }] },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['dev/**', 'test/browser/**'], env: { browser: true, node: true, es2022: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  ],
};
