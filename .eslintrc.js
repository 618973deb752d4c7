const { readdirSync } = require('node:fs');
const path = require('node:path');

/** For each directory of src/, the other directories that it may import. */
const ALLOWED_IMPORTS = {
  types: [],
  utils: ['types'],
  api: ['utils', 'types'],
  store: ['api', 'utils', 'types'],
  component: ['utils', 'types'],
  screens: ['component', 'store', 'utils', 'types'],
};

/** The layers of src/utils. A directory imports only those before it, so no cycle can form. */
const UTILS_ORDER = [
  ['math', 'text'],
  ['optics'],
  ['forms', 'materials', 'scene'],
  ['instruments'],
  ['simulations'],
  ['formulas'],
  ['practical', 'practice', 'lessons', 'records', 'sharing'],
].flat();

/** The directories of src/utils/simulations that other simulations build on, likewise in order. */
const SHARED_SIMULATIONS_ORDER = ['definition', 'bench', 'boundary', 'images'];

function listDirectories(parentPath) {
  return readdirSync(path.join(__dirname, parentPath), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(entry => entry.name);
}

/** Forbids `directory` to import from `parentPath`, except itself and `allowedDirectories`. */
function createZone(parentPath, directory, allowedDirectories) {
  const exceptions = [directory, ...allowedDirectories];
  return {
    target: `./${parentPath}/${directory}`,
    from: `./${parentPath}`,
    except: exceptions.map(name => `./${name}`),
    message: `In ${parentPath}, ${directory} may import only: ${exceptions.join(', ')}.`,
  };
}

function createOrderedZones(parentPath, order) {
  return order.map((directory, index) => createZone(parentPath, directory, order.slice(0, index)));
}

/** Lets the directories of `parentPath` import only `sharedOrder`. `rootDirectory` imports any. */
function createSiblingZones(parentPath, sharedOrder, rootDirectory) {
  const siblingZones = listDirectories(parentPath)
    .filter(directory => directory !== rootDirectory && !sharedOrder.includes(directory))
    .map(directory => createZone(parentPath, directory, sharedOrder));
  return [...createOrderedZones(parentPath, sharedOrder), ...siblingZones];
}

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) =>
    createZone('src', directory, allowedDirectories),
  ),
  ...createOrderedZones('src/utils', UTILS_ORDER),
  ...createSiblingZones('src/utils/simulations', SHARED_SIMULATIONS_ORDER, 'registry'),
  ...createSiblingZones('src/screens', ['shared'], 'navigation'),
];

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
    {
      // No import zone covers these files.
      files: [
        'src/{utils,utils/simulations,screens}/*.{ts,tsx}',
        `src/utils/!(${UTILS_ORDER.join('|')})/**`,
      ],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Program',
            message: 'Move this file to a subdirectory. Those of src/utils must be in UTILS_ORDER.',
          },
        ],
      },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['dev/**', 'test/browser/**'], env: { browser: true, node: true, es2022: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
  ],
};
